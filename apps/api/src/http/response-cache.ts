import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import calculateEtag from 'etag';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';

/** Bounds how long an instance serves old data after another instance's ingest. */
const DEFAULT_TTL_MS = 30_000;
const MAX_ENTRY_COUNT = 1000;

const compress = promisify(gzip);

interface EncodedBody {
  json: Buffer;
  gzipped: Buffer;
  etag: string;
}

export interface ResponseCache {
  /**
   * Sends the result of `load` as JSON. Concurrent requests for one `key` share one call, and a
   * rejection is not cached. `key` must be built from validated values only.
   */
  send: (response: Response, key: string, load: () => object | Promise<object>) => Promise<void>;
  clear: () => void;
}

export async function encodeBody(value: object | Promise<object>): Promise<EncodedBody> {
  const json = Buffer.from(JSON.stringify(await value));
  const gzipped = await compress(json, { level: constants.Z_BEST_COMPRESSION });
  // The ETag is weak because both encodings share it.
  return { json, gzipped, etag: calculateEtag(json, { weak: true }) };
}

/** Express turns the response into a 304 when If-None-Match equals the ETag. */
export function sendEncodedBody(response: Response, body: EncodedBody): void {
  response.vary('Accept-Encoding');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('ETag', body.etag);
  const acceptsGzip = response.req.acceptsEncodings('gzip') === 'gzip';
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.send(acceptsGzip ? body.gzipped : body.json);
}

export function createResponseCache(ttlMs = DEFAULT_TTL_MS): ResponseCache {
  const bodies = new LRUCache<string, Promise<EncodedBody>>({ max: MAX_ENTRY_COUNT, ttl: ttlMs });
  return {
    async send(response, key, load) {
      let body = bodies.get(key);
      if (!body) {
        body = encodeBody(load());
        bodies.set(key, body);
        body.catch(() => bodies.delete(key));
      }
      sendEncodedBody(response, await body);
    },
    clear: () => bodies.clear(),
  };
}
