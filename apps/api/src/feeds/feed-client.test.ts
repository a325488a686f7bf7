import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startStubServer } from '../../test/stub-server.js';
import { createFeedClient, isAbortError } from './feed-client.js';

type Responder = (response: ServerResponse) => unknown;

const client = createFeedClient({ requestIntervalMs: 0 });

/** Starts a feed that answers its first request with `respond` and later ones with "retried". */
function startFaultyFeed(respond: Responder) {
  let requestCount = 0;
  return startStubServer((_request, response) => {
    if (++requestCount === 1) respond(response);
    else response.end('retried');
  });
}

it('sends a User-Agent that names Lahor', async () => {
  const url = await startStubServer(({ headers }, response) => response.end(headers['user-agent']));
  expect(await client.fetchText(url)).toMatch(/^Lahor\//);
});

it.each<[string, Responder]>([
  ['status 429', (response) => response.writeHead(429).end()],
  ['the rate-limit text with status 200', (response) => response.end('Too many requests')],
  ['status 503', (response) => response.writeHead(503).end()],
  ['a reset connection', (response) => response.destroy()],
  [
    'a truncated body',
    (response) =>
      response.writeHead(200, { 'Content-Length': 99 }).write('[', () => response.destroy()),
  ],
])('retries after %s', async (_name, respond) => {
  expect(await client.fetchText(await startFaultyFeed(respond))).toBe('retried');
});

it.each<[string, Responder, string]>([
  ['status 404', (response) => response.writeHead(404).end(), 'status 404'],
  ['an empty 204', (response) => response.writeHead(204).end(), 'status 204'],
  ['50 MB', (response) => response.end(Buffer.alloc(50_000_000)), 'exceeds 5000000 bytes'],
  [
    '50 MB in gzip',
    (response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(50_000_000))),
    'exceeds 5000000 bytes',
  ],
])('rejects %s without a retry', async (_name, respond, message) => {
  await expect(client.fetchText(await startFaultyFeed(respond))).rejects.toThrow(message);
});

it.each<[string, Responder]>([
  ['before its headers', () => undefined],
  ['within its body', (response) => response.write('[')],
])('times out on a feed that hangs %s', async (_name, respond) => {
  const url = await startStubServer((_request, response) => respond(response));
  const result = createFeedClient({ requestIntervalMs: 0, timeoutMs: 30 }).fetchText(url);
  await expect(result).rejects.toThrow('timeout after 30 ms');
});

it('rejects a request in progress when its signal is aborted', async () => {
  const controller = new AbortController();
  const url = await startStubServer(() => controller.abort());
  const result = createFeedClient({ requestIntervalMs: 0, signal: controller.signal }).fetchText(
    url,
  );
  await expect(result).rejects.toSatisfy(isAbortError);
});

describe('with fake timers', () => {
  beforeEach(() => {
    vi.useFakeTimers({ now: 0 });
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  async function recordRequestTimes(status: number, fetchCount: number) {
    const requestTimes: number[] = [];
    vi.spyOn(axios, 'get').mockImplementation(() => {
      requestTimes.push(Date.now());
      return Promise.resolve({ status, data: Buffer.alloc(0) });
    });
    const { fetchText } = createFeedClient({ requestIntervalMs: 2000 });
    const fetches = Array.from({ length: fetchCount }, () => fetchText('http://feed.invalid'));
    await Promise.all([Promise.allSettled(fetches), vi.runAllTimersAsync()]);
    return requestTimes;
  }

  it('starts concurrent requests one interval apart', async () => {
    expect(await recordRequestTimes(200, 3)).toEqual([0, 2000, 4000]);
  });

  it('retries three times, after 2, 4 and 8 intervals', async () => {
    expect(await recordRequestTimes(429, 1)).toEqual([0, 4000, 12_000, 28_000]);
  });
});
