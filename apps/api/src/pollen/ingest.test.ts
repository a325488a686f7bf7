import express from 'express';
import { expect, it } from 'vitest';
import { renderPollenPage, type PageDay, type PageStation } from '../../dev/pollen-page.js';
import { startStubServer } from '../../test/stub-server.js';
import { setUpTestContext } from '../../test/test-context.js';
import { createFeedClient } from '../feeds/feed-client.js';
import { createPollenFeed } from '../feeds/pollen-feed.js';
import { REGIONS } from './catalog.js';
import { ingestPollen } from './ingest.js';
import { listPollenLevels } from './repository.js';

const context = await setUpTestContext();
const TODAY = '2027-01-15';
const highMeasurement = { date: TODAY, word: 'visoka', indexText: '8.0' };
const lowMeasurement = { date: TODAY, word: 'niska', indexText: '1.0' };
const lowForecast = { date: TODAY, word: 'niska' };

function buildStation(name: string, day: PageDay): PageStation {
  return { name, plants: [{ title: 'Lijeska (Corylus sp.)', days: [day] }] };
}

function buildStations(day: PageDay) {
  return REGIONS.map(({ stationName }) => buildStation(stationName, day));
}

async function ingestPages(renderPage: (stationId: unknown) => string) {
  const url = await startStubServer(
    express().use((request, response) => response.send(renderPage(request.query.title))),
  );
  await ingestPollen(context, createPollenFeed(url, createFeedClient({ requestIntervalMs: 0 })));
}

function ingestStations(stations: PageStation[]) {
  return ingestPages((stationId) => renderPollenPage(stations, stationId));
}

function listTodayLevels(regionId?: string) {
  return listPollenLevels(context.database, { startDate: TODAY, endDate: TODAY, regionId });
}

it('stores the levels of all 7 regions', async () => {
  await ingestStations(buildStations(highMeasurement));
  expect(await listTodayLevels()).toHaveLength(7);
});

it('follows the station ids when a city is added', async () => {
  await ingestStations(buildStations(lowForecast));
  await ingestStations([
    buildStation('Bjelovar', highMeasurement),
    ...buildStations(lowMeasurement),
  ]);
  expect(await listTodayLevels('central')).toMatchObject([{ level: 1, measured: true }]);
});

it.each([
  ['replaces a forecast with a measurement', lowForecast, highMeasurement, 3],
  ['never replaces a measurement with a forecast', highMeasurement, lowForecast, 3],
  ['replaces a measurement with its correction', highMeasurement, lowMeasurement, 1],
])('%s', async (_title, firstDay, secondDay, level) => {
  await ingestStations(buildStations(firstDay));
  await ingestStations(buildStations(secondDay));
  expect(await listTodayLevels('central')).toMatchObject([{ level, measured: true }]);
});

it('stores the other stations and logs the one that is missing', async () => {
  await ingestStations(buildStations(highMeasurement).slice(1));
  expect(await listTodayLevels()).toHaveLength(6);
  expect(context.logLines.join()).toContain('has no option Zagreb');
});

it("fails when every id returns one station's page, and stores only that station", async () => {
  const ingest = ingestPages(() => renderPollenPage(buildStations(highMeasurement), 1));
  await expect(ingest).rejects.toThrow('6 of 7 stations failed');
  expect(await listTodayLevels()).toMatchObject([{ regionId: 'central' }]);
});

const emptyStations = REGIONS.map(({ stationName }) => ({ name: stationName, plants: [] }));

it.each([
  ['a redesigned page', () => '<main>Peludna prognoza</main>'],
  ['an empty response', () => ''],
  ['stations without plants', (stationId: unknown) => renderPollenPage(emptyStations, stationId)],
])('fails on %s and keeps the stored levels', async (_description, renderPage) => {
  await ingestStations(buildStations(highMeasurement));
  await expect(ingestPages(renderPage)).rejects.toThrow(/^Pollen/);
  expect(await listTodayLevels()).toHaveLength(7);
});
