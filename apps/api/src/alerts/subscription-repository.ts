import { and, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import { runTransaction, type Database, type QueryExecutor } from '../db/database.js';
import type { Language } from '../http/language.js';
import type { AirEpisode } from './air-rules.js';
import type { Subscription } from './schemas.js';
import { subscriptions, type StoredSubscription } from './tables.js';

/** Creates or replaces the installation's subscription, and removes any other with its token. */
export async function saveSubscription(
  database: Database,
  { thresholds, ...subscription }: Subscription,
  language: Language,
  now: Date,
): Promise<void> {
  const { installId, pushToken } = subscription;
  const row = {
    ...subscription,
    ...thresholds,
    followedAllergenIds: thresholds.pollenLevel === null ? [] : subscription.followedAllergenIds,
    // A renewal keeps the episode; otherwise every launch of the app would repeat its alert.
    ...(thresholds.airBand === null && { airEpisode: null }),
    language,
    lastSeenAt: now,
  };
  await runTransaction(database, async (transaction) => {
    // Serializes concurrent saves of one token, which would violate its unique constraint.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`);
    await transaction
      .delete(subscriptions)
      .where(and(eq(subscriptions.pushToken, pushToken), ne(subscriptions.installId, installId)));
    await transaction
      .insert(subscriptions)
      .values(row)
      .onConflictDoUpdate({ target: subscriptions.installId, set: row });
  });
}

export async function deleteSubscription(
  executor: QueryExecutor,
  installId: string,
): Promise<void> {
  await executor.delete(subscriptions).where(eq(subscriptions.installId, installId));
}

export async function deleteSubscriptionsByToken(
  executor: QueryExecutor,
  pushTokens: string[],
): Promise<void> {
  await executor.delete(subscriptions).where(inArray(subscriptions.pushToken, pushTokens));
}

export async function deleteSubscriptionsUnseenSince(
  executor: QueryExecutor,
  time: Date,
): Promise<void> {
  await executor.delete(subscriptions).where(lt(subscriptions.lastSeenAt, time));
}

/** Returns up to `pageSize` subscriptions that follow `afterInstallId` in install id order. */
export function listSubscriptionPage(
  executor: QueryExecutor,
  pageSize: number,
  afterInstallId?: string,
): Promise<StoredSubscription[]> {
  return executor
    .select()
    .from(subscriptions)
    .where(afterInstallId ? gt(subscriptions.installId, afterInstallId) : undefined)
    .orderBy(subscriptions.installId)
    .limit(pageSize);
}

export async function updateSubscriptions(
  executor: QueryExecutor,
  installIds: string[],
  values: { airEpisode: null } | { lastSeenAt: Date },
): Promise<void> {
  await executor
    .update(subscriptions)
    .set(values)
    .where(inArray(subscriptions.installId, installIds));
}

export async function saveAirEpisodes(
  executor: QueryExecutor,
  episodesByInstallId: Record<string, AirEpisode>,
): Promise<void> {
  await executor
    .update(subscriptions)
    .set({
      airEpisode: sql`${JSON.stringify(episodesByInstallId)}::jsonb -> ${subscriptions.installId}::text`,
    })
    .where(inArray(subscriptions.installId, Object.keys(episodesByInstallId)));
}
