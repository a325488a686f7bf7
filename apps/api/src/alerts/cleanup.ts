import type { ServerContext } from '../context.js';
import { DAY_MS } from '../time/zagreb-time.js';
import { deleteAlertLogsBefore } from './alert-log-repository.js';
import { deleteSubscriptionsUnseenSince } from './subscription-repository.js';

const ALERT_LOG_RETENTION_MS = 7 * DAY_MS;
const SUBSCRIPTION_RETENTION_MS = 365 * DAY_MS;

export async function deleteExpiredAlertData({ database, getNow }: ServerContext): Promise<void> {
  const nowMs = getNow().getTime();
  await deleteAlertLogsBefore(database, new Date(nowMs - ALERT_LOG_RETENTION_MS));
  await deleteSubscriptionsUnseenSince(database, new Date(nowMs - SUBSCRIPTION_RETENTION_MS));
}
