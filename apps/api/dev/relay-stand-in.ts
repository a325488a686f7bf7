import express, { type Express } from 'express';
import { z } from 'zod';

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.tuple([z.string()]),
  platform: z.int(),
});

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

type RelayNotification = z.infer<typeof notificationSchema>;

interface RelayBehavior {
  /** The response waits for this promise. */
  onRequest?: () => Promise<unknown>;
  /** The error text of each token that the platform refuses. */
  errorsByToken?: Record<string, string>;
  /** Gorush drops this platform's notifications without a log entry. */
  disabledPlatform?: number;
}

export interface RelayStandIn {
  handler: Express;
  /** Every accepted notification, in order of arrival. */
  notifications: RelayNotification[];
}

/** Returns a stand-in for Gorush's POST /api/push with `core.sync: true`. */
export function createRelayStandIn({
  onRequest,
  errorsByToken = {},
  disabledPlatform,
}: RelayBehavior = {}): RelayStandIn {
  const notifications: RelayNotification[] = [];
  const handler = express();
  handler.post('/api/push', express.json(), async (request, response) => {
    const batch = requestSchema
      .parse(request.body)
      .notifications.filter(({ platform }) => platform !== disabledPlatform);
    notifications.push(...batch);
    await onRequest?.();
    const logs = batch.flatMap(({ notif_id, tokens: [token] }) => {
      const error = errorsByToken[token];
      return error ? [{ type: 'failed-push', notif_id, token: '**********', error }] : [];
    });
    response.json({ success: 'ok', counts: batch.length, logs });
  });
  return { handler, notifications };
}

export function countDistinctTokens(notifications: readonly RelayNotification[]): number {
  return new Set(notifications.map(({ tokens: [token] }) => token)).size;
}
