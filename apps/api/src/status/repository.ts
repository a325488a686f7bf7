import type { Database } from '../db/database.js';
import type { FeedName, FeedStatus, ServerStatus } from './schemas.js';
import { feedStatuses } from './tables.js';

/** Without `lastSuccessAt` in `status`, the stored time stays. */
export async function saveFeedStatus(
  database: Database,
  status: typeof feedStatuses.$inferInsert,
): Promise<void> {
  await database
    .insert(feedStatuses)
    .values(status)
    .onConflictDoUpdate({ target: feedStatuses.feed, set: status });
}

export async function readFeedStatuses(database: Database): Promise<ServerStatus['feeds']> {
  const rows = await database.select().from(feedStatuses);
  function getStatus(feed: FeedName): FeedStatus {
    const row = rows.find((candidate) => candidate.feed === feed);
    return {
      lastSuccessAt: row?.lastSuccessAt?.toISOString() ?? null,
      failing: row?.failing ?? false,
    };
  }
  return {
    air: getStatus('air'),
    airForecast: getStatus('airForecast'),
    pollen: getStatus('pollen'),
  };
}
