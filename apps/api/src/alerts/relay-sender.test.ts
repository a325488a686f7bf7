import type { RequestListener } from 'node:http';
import { afterEach, expect, it, vi } from 'vitest';
import { createRelayStandIn, type RelayStandIn } from '../../dev/relay-stand-in.js';
import { startStubServer } from '../../test/stub-server.js';
import { waitUntil } from '../../test/wait-until.js';
import { createLogger } from '../logger.js';
import { SUBSCRIPTION_PAGE_SIZE } from './alert-check.js';
import { createRelaySender, MAX_CONCURRENT_REQUEST_COUNT } from './relay-sender.js';

const expiresAt = new Date('2027-01-15T11:00:00Z');
const commonFields = {
  notif_id: '0',
  title: 'Title',
  message: 'Body',
  priority: 'high',
  sound: 'default',
  data: { body: { kind: 'air' } },
};

async function sendToRelay(handler: RequestListener, tokens: string[], timeoutMs?: number) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const sender = createRelaySender(await startStubServer(handler), logger, timeoutMs);
  const results = await Promise.all(
    tokens.map((token) => sender.send(token, 'Title', 'Body', { kind: 'air', expiresAt })),
  );
  return { results, logText: logLines.join() };
}

function buildTokens(count: number) {
  return Array.from({ length: count }, (_, index) => `android:token-${index}`);
}

afterEach(() => vi.useRealTimers());

it('posts an iOS notification with the bundle id and an expiration', async () => {
  const relay = createRelayStandIn();
  await sendToRelay(relay.handler, ['ios:abc']);
  expect(relay.notifications).toEqual([
    {
      ...commonFields,
      tokens: ['abc'],
      platform: 1,
      topic: 'hr.lahor.app',
      push_type: 'alert',
      collapse_id: 'air',
      expiration: 1_800_010_800,
    },
  ]);
});

it('posts an Android notification with a time to live and without a topic', async () => {
  vi.setSystemTime('2027-01-15T10:00:00Z');
  const relay = createRelayStandIn();
  await sendToRelay(relay.handler, ['android:abc:def']);
  const android = {
    ttl: '3600s',
    collapse_key: 'air',
    notification: { channel_id: 'air', tag: 'air' },
  };
  expect(relay.notifications).toEqual([
    { ...commonFields, tokens: ['abc:def'], platform: 2, android },
  ]);
});

it('splits 250 concurrent sends into 3 requests', async () => {
  const onRequest = vi.fn();
  const { results } = await sendToRelay(
    createRelayStandIn({ onRequest }).handler,
    buildTokens(250),
  );
  expect(new Set(results)).toEqual(new Set(['delivered']));
  expect(onRequest).toHaveBeenCalledTimes(3);
});

it('bounds the number of concurrent requests', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  async function onRequest() {
    pendingCount += 1;
    maxPendingCount = Math.max(maxPendingCount, pendingCount);
    await waitUntil(() =>
      expect(maxPendingCount).toBeGreaterThanOrEqual(MAX_CONCURRENT_REQUEST_COUNT),
    );
    pendingCount -= 1;
  }
  await sendToRelay(createRelayStandIn({ onRequest }).handler, buildTokens(2000));
  expect(maxPendingCount).toBe(MAX_CONCURRENT_REQUEST_COUNT);
});

it('posts both alerts of a full subscription page before the first response', async () => {
  const tokens = ['ios:abc', ...buildTokens(2 * SUBSCRIPTION_PAGE_SIZE - 1)];
  const relay: RelayStandIn = createRelayStandIn({
    onRequest: () => waitUntil(() => expect(relay.notifications.length).toBe(tokens.length)),
  });
  const { results } = await sendToRelay(relay.handler, tokens);
  expect(new Set(results)).toEqual(new Set(['delivered']));
});

it.each([
  ['Unregistered', 'unregistered'],
  ['ExpiredToken', 'unregistered'],
  ['NotRegistered', 'unregistered'],
  ['Requested entity was not found.', 'unregistered'],
  ['BadDeviceToken', 'failed'],
  ['ExpiredProviderToken', 'failed'],
  ['max capacity reached', 'failed'],
])('reports the error "%s" in a 200 response as %s', async (error, expectedResult) => {
  const relay = createRelayStandIn({ errorsByToken: { second: error } });
  const { results } = await sendToRelay(relay.handler, ['ios:first', 'ios:second']);
  expect(results).toEqual(['delivered', expectedResult]);
});

it.each(['{"counts":1,"logs":null}', '{"counts":1}'])(
  'counts the response %s as a delivery, so that the alert is not repeated',
  async (body) => {
    const { results } = await sendToRelay((_request, response) => response.end(body), ['ios:abc']);
    expect(results).toEqual(['delivered']);
  },
);

it('fails only the sends of a platform that the relay has disabled', async () => {
  const relay = createRelayStandIn({ disabledPlatform: 1 });
  const { results } = await sendToRelay(relay.handler, ['ios:first', 'android:second']);
  expect(results).toEqual(['failed', 'delivered']);
});

it.each<[string, RequestListener]>([
  ['answers 503', (_request, response) => response.writeHead(503).end()],
  ['answers with HTML', (_request, response) => response.end('<h1>OK</h1>')],
  ['resets the connection', (request) => request.socket.destroy()],
  ['never answers', () => undefined],
])('fails the send when the relay %s', async (_description, handler) => {
  const { results } = await sendToRelay(handler, ['ios:abc'], 200);
  expect(results).toEqual(['failed']);
});

it('removes the token from a logged error', async () => {
  const relay = createRelayStandIn({ errorsByToken: { secret: 'Post /3/device/secret: timeout' } });
  const { logText } = await sendToRelay(relay.handler, ['ios:secret']);
  expect(logText).toContain('/3/device/<token>: timeout');
});
