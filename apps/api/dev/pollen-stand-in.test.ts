import express from 'express';
import { expect, it } from 'vitest';
import { createFeedClient } from '../src/feeds/feed-client.js';
import { createPollenFeed } from '../src/feeds/pollen-feed.js';
import { ingestPollen } from '../src/pollen/ingest.js';
import { listPollenLevels } from '../src/pollen/repository.js';
import { startStubServer } from '../test/stub-server.js';
import { setUpTestContext } from '../test/test-context.js';
import {
  createPollenPageHandler,
  seedPollenHistory,
  type PollenScenario,
} from './pollen-stand-in.js';

const context = await setUpTestContext();
const TODAY = '2027-01-15';

async function ingestScenario(scenario: PollenScenario) {
  const url = await startStubServer(
    express().use(createPollenPageHandler(() => scenario, context.getNow)),
  );
  await ingestPollen(context, createPollenFeed(url, createFeedClient({ requestIntervalMs: 0 })));
}

async function listCentralMeasurements(startDate = '2026-01-01') {
  const levels = await listPollenLevels(context.database, {
    startDate,
    endDate: TODAY,
    regionId: 'central',
  });
  return levels.filter(({ measured }) => measured);
}

it('serves a ragweed season in January', async () => {
  await ingestScenario('season');
  expect(await listCentralMeasurements(TODAY)).toContainEqual(
    expect.objectContaining({ allergenId: 'ragweed', level: 3 }),
  );
});

it('seeds 35 days on which ragweed varies from low to high', async () => {
  await seedPollenHistory(context, 'season');
  const ragweedLevels = (await listCentralMeasurements()).filter(
    ({ allergenId }) => allergenId === 'ragweed',
  );
  expect(ragweedLevels).toHaveLength(35);
  expect(new Set(ragweedLevels.map(({ level }) => level))).toEqual(new Set([1, 2, 3]));
});

it.each([
  ['forecast-only', '2027-01-14'],
  ['stale', '2027-01-12'],
] as const)(
  'after a switch to %s, the newest measurement is of %s',
  async (scenario, expectedDate) => {
    await ingestScenario('season');
    await seedPollenHistory(context, scenario);
    await ingestScenario(scenario);
    expect((await listCentralMeasurements()).at(-1)?.date).toBe(expectedDate);
  },
);

it('fails the ingest when unavailable', async () => {
  await expect(ingestScenario('unavailable')).rejects.toThrow('status 503');
});
