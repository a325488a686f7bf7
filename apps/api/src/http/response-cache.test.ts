import { Router } from 'express';
import request from 'supertest';
import { expect, it, vi } from 'vitest';
import { buildTestServer } from '../../test/test-context.js';
import { waitUntil } from '../../test/wait-until.js';
import { createResponseCache } from './response-cache.js';

/** The route's body counts the calls of `load`. */
function setUpRoute(ttlMs?: number) {
  const cache = createResponseCache(ttlMs);
  let loadCount = 0;
  const load = vi.fn(() => Promise.resolve({ loadCount: ++loadCount }));
  const send = vi.fn(cache.send);
  const app = buildTestServer([
    Router().get('/', (_request, response) => send(response, 'key', load)),
  ]);
  return { cache, load, send, getBody: () => request(app).get('/') };
}

function createPendingLoad() {
  let resolveLoad = () => {};
  const result = new Promise<{ loadCount: number }>((resolve) => {
    resolveLoad = () => resolve({ loadCount: 0 });
  });
  return { result, resolveLoad };
}

it.each([
  ['gzip, br', 'gzip'],
  ['identity', undefined],
  ['gzip;q=0', undefined],
])('answers Accept-Encoding %j with the encoding %s', async (header, encoding) => {
  const response = await setUpRoute()
    .getBody()
    .set('Accept-Encoding', header)
    .expect({ loadCount: 1 });
  expect(response.get('Content-Encoding')).toBe(encoding);
});

it('answers a matching ETag with 304', async () => {
  const { getBody } = setUpRoute();
  const etag = String((await getBody()).get('ETag'));
  await getBody().set('If-None-Match', etag).expect(304);
});

it('answers an old ETag with the new body after a clear', async () => {
  const { getBody, cache } = setUpRoute();
  const etag = String((await getBody()).get('ETag'));
  cache.clear();
  await getBody().set('If-None-Match', etag).expect(200, { loadCount: 2 });
});

it('loads again after the TTL', async () => {
  const { getBody } = setUpRoute(1);
  await waitUntil(() => getBody().expect({ loadCount: 2 }));
});

it('does not cache a failure', async () => {
  const { getBody, load } = setUpRoute();
  load.mockRejectedValueOnce(new Error('query failed'));
  await getBody().expect(500);
  await getBody().expect(200);
});

it('shares one load among concurrent requests', async () => {
  const { getBody, load, send } = setUpRoute();
  const { result, resolveLoad } = createPendingLoad();
  load.mockReturnValueOnce(result);

  const responses = Promise.all([getBody().expect(200), getBody().expect(200)]);
  await waitUntil(() => expect(send).toHaveBeenCalledTimes(2));
  resolveLoad();
  await responses;

  expect(load).toHaveBeenCalledOnce();
});

it('does not keep a load that was in progress during a clear', async () => {
  const { getBody, load, cache } = setUpRoute();
  load.mockImplementationOnce(async () => {
    await Promise.resolve();
    cache.clear();
    return { loadCount: 0 };
  });
  await getBody().expect({ loadCount: 0 });
  await getBody().expect({ loadCount: 1 });
});
