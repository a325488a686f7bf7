import axios from 'axios';
import DataLoader from 'dataloader';
import PQueue from 'p-queue';
import type { Logger } from '../logger.js';
import type { PushSender, SendResult } from './push-sender.js';
import { buildRelayRequest, parseRelayResponse, type PushMessage } from './relay-format.js';

/** Gorush's default `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
/** Enough for all alerts of one subscription page, so that a page takes one timeout at most. */
export const MAX_CONCURRENT_REQUEST_COUNT = 11;
export const RELAY_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 1_000_000;

/** Returns a sender that posts to the Gorush server at `relayUrl`. Concurrent sends share requests. */
export function createRelaySender(
  relayUrl: string,
  logger: Logger,
  timeoutMs = RELAY_TIMEOUT_MS,
): PushSender {
  const client = axios.create({
    baseURL: relayUrl,
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });

  async function postBatch(messages: readonly PushMessage[]): Promise<SendResult[]> {
    const platform = messages[0]?.platform;
    try {
      const response = await client.post('/api/push', buildRelayRequest(messages, new Date()), {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { results, errors } = parseRelayResponse(response.data, messages);
      if (errors.length > 0) logger.warn({ platform, errors }, 'Push relay refused notifications');
      return results;
    } catch (error) {
      logger.error(
        { err: error, platform, messageCount: messages.length },
        'Push relay request failed',
      );
      return messages.map(() => 'failed');
    }
  }

  function createBatcher(): DataLoader<PushMessage, SendResult> {
    return new DataLoader((messages) => queue.add(() => postBatch(messages)), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
    });
  }

  // A request holds one platform, so that its `counts` reveals a platform that the relay disables.
  const batchers = { ios: createBatcher(), android: createBatcher() };

  return {
    send(token, title, body, options) {
      const platform = token.startsWith('ios:') ? 'ios' : 'android';
      const deviceToken = token.slice(`${platform}:`.length);
      return batchers[platform].load({ platform, deviceToken, title, body, ...options });
    },
  };
}
