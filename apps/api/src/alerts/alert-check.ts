import { listReadingsSince } from '../air/reading-repository.js';
import { MONITORED_CITY_IDS } from '../air/stations.js';
import type { ServerContext } from '../context.js';
import { listPollenLevels } from '../pollen/repository.js';
import { DAY_MS, formatZagrebDate } from '../time/zagreb-time.js';
import { claimAlerts, releaseAlerts } from './alert-log-repository.js';
import { planAlerts, type Alert, type Conditions } from './alert-plan.js';
import type { PushSender, SendResult } from './push-sender.js';
import {
  deleteSubscriptionsByToken,
  listSubscriptionPage,
  updateSubscriptions,
} from './subscription-repository.js';
import type { StoredSubscription } from './tables.js';

/** Bounds the memory of a check, and the subscriptions whose alerts a crash can lose. */
export const SUBSCRIPTION_PAGE_SIZE = 500;

/** How far back a check looks for the end of an air episode and for the episode's pollutants. */
const READING_HISTORY_MS = 7 * DAY_MS;

type AlertsByResult = Record<SendResult, Alert[]>;

async function loadConditions({ database, getNow }: ServerContext): Promise<Conditions> {
  const today = formatZagrebDate(getNow());
  const readings = await listReadingsSince(
    database,
    new Date(getNow().getTime() - READING_HISTORY_MS),
  );
  return {
    readingsByCityId: new Map(
      MONITORED_CITY_IDS.map((id) => [id, readings.filter(({ cityId }) => cityId === id)]),
    ),
    pollenLevels: await listPollenLevels(database, { startDate: today, endDate: today }),
  };
}

async function sendAlerts(sender: PushSender, alerts: readonly Alert[]): Promise<AlertsByResult> {
  const alertsByResult: AlertsByResult = { delivered: [], failed: [], unregistered: [] };
  await Promise.all(
    alerts.map(async (alert) => {
      const { pushToken, title, body, kind, expiresAt } = alert;
      const result = await sender.send(pushToken, title, body, { kind, expiresAt });
      alertsByResult[result].push(alert);
    }),
  );
  return alertsByResult;
}

async function checkSubscriptionPage(
  { database, getNow }: ServerContext,
  sender: PushSender,
  conditions: Conditions,
  page: readonly StoredSubscription[],
): Promise<AlertsByResult> {
  const now = getNow();
  const plan = planAlerts(page, conditions, now);
  await updateSubscriptions(database, plan.endedEpisodeInstallIds, { airEpisode: null });
  const claimedAlerts = await claimAlerts(database, plan.alerts, now);

  const alertsByResult = await sendAlerts(sender, claimedAlerts);
  const { delivered, failed, unregistered } = alertsByResult;
  const unregisteredTokens = unregistered.map(({ pushToken }) => pushToken);
  const seenInstallIds = delivered.map(({ installId }) => installId);
  await releaseAlerts(database, [...failed, ...unregistered]);
  await deleteSubscriptionsByToken(database, unregisteredTokens);
  await updateSubscriptions(database, seenInstallIds, { lastSeenAt: now });
  return alertsByResult;
}

/**
 * Sends every air and pollen alert that is due. Run it as a job: the job runner's lock keeps two
 * instances from overwriting each other's air episodes.
 * After `signal` aborts, the check ends with the current page, so a shutdown loses no alert.
 */
export async function runAlertCheck(
  context: ServerContext,
  sender: PushSender,
  signal?: AbortSignal,
): Promise<void> {
  const { database, logger } = context;
  const conditions = await loadConditions(context);
  const totals = { deliveredCount: 0, failedCount: 0, unregisteredCount: 0 };
  let page = await listSubscriptionPage(database, SUBSCRIPTION_PAGE_SIZE);
  while (page.length > 0 && !signal?.aborted) {
    const { delivered, failed, unregistered } = await checkSubscriptionPage(
      context,
      sender,
      conditions,
      page,
    );
    totals.deliveredCount += delivered.length;
    totals.failedCount += failed.length;
    totals.unregisteredCount += unregistered.length;
    page = await listSubscriptionPage(database, SUBSCRIPTION_PAGE_SIZE, page.at(-1)?.installId);
  }
  logger.info(totals, 'Alert check finished');
}
