import axios, { isAxiosError } from 'axios';
import PQueue from 'p-queue';
import pRetry from 'p-retry';

const USER_AGENT = 'Lahor/1.0 (air quality and pollen app for Croatia)';
export const DEFAULT_FEED_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 5_000_000;
const RETRY_COUNT = 3;
/** The air portal can send its rate-limit text with status 200. */
const RATE_LIMIT_BODY_PATTERN = /^\s*(429 )?too many requests/i;

export interface FeedClient {
  fetchBytes: (url: URL | string) => Promise<Buffer>;
  fetchText: (url: URL | string) => Promise<string>;
}

interface FeedClientOptions {
  /** The minimum time between the starts of two requests, and the unit of the retry backoff. */
  requestIntervalMs: number;
  /** The limit for one attempt, from connecting to the last byte. */
  timeoutMs?: number;
  /** Rejects pending and later requests with the signal's reason. */
  signal?: AbortSignal;
}

/** Rate limiting, a 5xx status, a timeout or a network error: the failures that are retried. */
class TransientFeedError extends Error {}

async function requestOnce(url: string, options: FeedClientOptions): Promise<Buffer> {
  const { timeoutMs = DEFAULT_FEED_TIMEOUT_MS, signal } = options;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const { status, data } = await axios
    .get<Buffer>(url, {
      headers: { 'User-Agent': USER_AGENT, Accept: '*/*' },
      responseType: 'arraybuffer',
      maxContentLength: MAX_RESPONSE_BYTES,
      validateStatus: null,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    })
    .catch((error: unknown) => {
      signal?.throwIfAborted();
      if (!isAxiosError(error)) throw error;
      if (error.message.startsWith('maxContentLength')) {
        throw new Error(`GET ${url}: response exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      const reason = timeoutSignal.aborted ? `timeout after ${timeoutMs} ms` : error.message;
      throw new TransientFeedError(`GET ${url}: ${reason}`);
    });

  if (status === 429 || RATE_LIMIT_BODY_PATTERN.test(data.toString('utf8', 0, 64))) {
    throw new TransientFeedError(`GET ${url}: rate limited`);
  }
  if (status >= 500) throw new TransientFeedError(`GET ${url}: status ${status}`);
  if (status !== 200) throw new Error(`GET ${url}: status ${status}`);
  return data;
}

/** Returns a client for one upstream host. Its requests, retries included, form one serial queue. */
export function createFeedClient(options: FeedClientOptions): FeedClient {
  const { requestIntervalMs, signal } = options;
  const queue = new PQueue({
    concurrency: 1,
    intervalCap: 1,
    interval: requestIntervalMs,
    strict: requestIntervalMs > 0,
  });

  function fetchBytes(url: URL | string): Promise<Buffer> {
    return pRetry(() => queue.add(() => requestOnce(String(url), options), { signal }), {
      retries: RETRY_COUNT,
      minTimeout: 2 * requestIntervalMs,
      shouldRetry: ({ error }) => error instanceof TransientFeedError,
      signal,
    });
  }

  return { fetchBytes, fetchText: async (url) => new TextDecoder().decode(await fetchBytes(url)) };
}

/** Returns whether a request was rejected by the client's `signal`, which is not a feed failure. */
export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}
