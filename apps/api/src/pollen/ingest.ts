import type { ServerContext } from '../context.js';
import type { PollenFeed } from '../feeds/pollen-feed.js';
import { formatZagrebDate } from '../time/zagreb-time.js';
import { savePollenLevels } from './repository.js';

/**
 * Stores the levels of every readable station. Afterwards it throws, which marks the feed as
 * failing, if most stations failed or none had a row. A single failed region only turns stale.
 */
export async function ingestPollen(
  { database, logger, getNow }: ServerContext,
  feed: PollenFeed,
): Promise<void> {
  const results = await feed.fetchStations(formatZagrebDate(getNow()));
  let rowCount = 0;
  let failureCount = 0;
  for (const result of results) {
    const { regionId } = result;
    if ('error' in result) {
      failureCount += 1;
      logger.warn({ err: result.error, regionId }, 'Pollen station failed');
      continue;
    }
    const { rows, warnings } = result;
    if (warnings.length > 0) logger.warn({ regionId, warnings }, 'Pollen rows skipped');
    await savePollenLevels(
      database,
      rows.map((row) => ({ regionId, ...row })),
    );
    rowCount += rows.length;
  }
  if (rowCount === 0 || failureCount > results.length / 2) {
    throw new Error(
      `Pollen ingest: ${failureCount} of ${results.length} stations failed, ${rowCount} rows stored`,
    );
  }
  logger.info({ rowCount, failureCount }, 'Pollen levels stored');
}
