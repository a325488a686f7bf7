import type { FeedConfig } from '../config.js';
import type { AirPortal } from './air-portal.js';
import { createFeedClient } from './feed-client.js';
import { createPollenFeed, type PollenFeed } from './pollen-feed.js';

export interface FeedSources {
  airPortal: AirPortal;
  pollenFeed: PollenFeed;
}

/** Creates one paced client per upstream host. `signal` aborts the requests of both. */
export function createFeedSources(config: FeedConfig, signal?: AbortSignal): FeedSources {
  const options = {
    requestIntervalMs: config.FEED_REQUEST_INTERVAL_MS,
    timeoutMs: config.FEED_TIMEOUT_MS,
    signal,
  };
  return {
    airPortal: { client: createFeedClient(options), baseUrl: config.AIR_FEED_URL },
    pollenFeed: createPollenFeed(config.POLLEN_FEED_URL, createFeedClient(options)),
  };
}
