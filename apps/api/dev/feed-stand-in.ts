import express from 'express';
import type { FeedConfig } from '../src/config.js';
import { startListening } from '../src/http/listen.js';
import type { MeasurementSource } from './air/measurement-stand-in.js';
import { createAirPortalStandIn } from './air/portal-stand-in.js';
import { createPollenPageHandler } from './pollen-stand-in.js';
import type { Scenario } from './scenario.js';

const AIR_PATH = '/iskzl';
const POLLEN_PATH = '/hr/peludna-prognoza';

export interface FeedStandIn {
  urls: Pick<FeedConfig, 'AIR_FEED_URL' | 'POLLEN_FEED_URL'>;
  close: () => Promise<void>;
}

/** Serves both feeds on a free loopback port. It reads `scenario` anew at each request. */
export async function startFeedStandIn(
  source: MeasurementSource,
  scenario: Scenario,
  getNow: () => Date,
): Promise<FeedStandIn> {
  const airPortal = createAirPortalStandIn(source, () => scenario.airFeed, getNow);
  const pollenPage = createPollenPageHandler(() => scenario.pollenFeed, getNow);
  const app = express().use(AIR_PATH, airPortal).get(POLLEN_PATH, pollenPage);
  const { port, close } = await startListening(app, 0, '127.0.0.1');
  const origin = `http://127.0.0.1:${port}`;
  return {
    urls: { AIR_FEED_URL: origin + AIR_PATH, POLLEN_FEED_URL: origin + POLLEN_PATH },
    close,
  };
}
