import type { FeedConfig } from '../config.js';
import type { AirPortal } from './air-portal.js';
import { createFeedClient, type FeedClient } from './feed-client.js';

export interface FeedSources {
  airPortal: AirPortal;
  pollenClient: FeedClient;
  pollenUrl: string;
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
    pollenClient: createFeedClient(options),
    pollenUrl: config.POLLEN_FEED_URL,
  };
}
