import { inArray, lt, sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../db/database.js';
import type { Alert } from './alert-plan.js';
import { saveAirEpisodes, updateSubscriptions } from './subscription-repository.js';
import { alertLogs } from './tables.js';

/**
 * Records `alerts` as sent, with their air episodes, and returns those whose key was free. It runs
 * before the send, so a crash in between loses an alert and never duplicates one.
 */
export function claimAlerts(
  database: Database,
  alerts: readonly Alert[],
  now: Date,
): Promise<Alert[]> {
  const claims = JSON.stringify(alerts.map(({ key, kind }) => ({ key, kind })));
  return runTransaction(database, async (transaction) => {
    const { rows } = await transaction.execute<{ key: string }>(sql`
      insert into ${alertLogs} (key, kind, sent_at)
      select key, kind, ${now} from json_to_recordset(${claims}) as claim(key text, kind text)
      on conflict (key) do nothing
      returning key`);
    const claimedKeys = new Set(rows.map(({ key }) => key));
    const claimedAlerts = alerts.filter(({ key }) => claimedKeys.has(key));
    const episodes = claimedAlerts.flatMap(({ installId, airEpisode }) =>
      airEpisode ? [[installId, airEpisode] as const] : [],
    );
    await saveAirEpisodes(transaction, Object.fromEntries(episodes));
    return claimedAlerts;
  });
}

/** Reverts `claimAlerts`, so that the next check sends `alerts` if their conditions still hold. */
export async function releaseAlerts(database: Database, alerts: readonly Alert[]): Promise<void> {
  if (alerts.length === 0) return;
  const keys = alerts.map(({ key }) => key);
  const airInstallIds = alerts
    .filter(({ kind }) => kind === 'air')
    .map(({ installId }) => installId);
  await runTransaction(database, async (transaction) => {
    await transaction.delete(alertLogs).where(inArray(alertLogs.key, keys));
    await updateSubscriptions(transaction, airInstallIds, { airEpisode: null });
  });
}

export async function deleteAlertLogsBefore(database: Database, time: Date): Promise<void> {
  await database.delete(alertLogs).where(lt(alertLogs.sentAt, time));
}
