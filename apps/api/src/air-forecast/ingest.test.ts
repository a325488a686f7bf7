import type { RequestHandler } from 'express';
import type { BBox } from 'geojson';
import request from 'supertest';
import { expect, it } from 'vitest';
import { buildKmz, renderPlacemark, renderRectangle } from '../../dev/air/kmz.js';
import { failRequests, startAirPortal } from '../../test/air-portal.js';
import { buildTestServer, setUpTestContext } from '../../test/test-context.js';
import { airForecastDaySchema } from '../air/schemas.js';
import { ingestAirForecast } from './ingest.js';
import { createAirForecastRouter } from './router.js';
import { airForecasts } from './tables.js';

const CROATIA: BBox = [13, 42, 20, 47];
const DALMATIA: BBox = [15, 42, 19, 44.5];

const context = await setUpTestContext();
const app = buildTestServer([createAirForecastRouter(context)]);

function serveLayer(urlPart: string, value: number, bounds = CROATIA): RequestHandler {
  const kmz = buildKmz([renderPlacemark(`Dobro<br/>${value} µg/m³`, renderRectangle(bounds))]);
  return ({ url }, response, next) => (url.includes(urlPart) ? response.send(kmz) : next());
}

/** Every file that `handlers` do not answer has 5 µg/m³ for all of Croatia. */
async function runIngest(...handlers: RequestHandler[]) {
  await ingestAirForecast(
    context,
    await startAirPortal(...handlers, serveLayer('/prog_data.kmz', 5)),
  );
}

async function getForecast(cityId = 'zagreb') {
  const response = await request(app).get('/air/forecast').query({ cityId });
  return airForecastDaySchema.array().parse(response.body);
}

it('stores four pollutants on three days for all 134 cities', async () => {
  await runIngest();
  expect(await context.database.$count(airForecasts)).toBe(4 * 3 * 134);
});

it("bands each day's worst concentration with our table, whatever its label", async () => {
  await runIngest(serveLayer('t=pm10&d=1&v=15.01.2027', 60));
  expect(await getForecast()).toMatchObject([
    { date: '2027-01-15', eaqiBand: 'good' },
    { cityId: 'zagreb', date: '2027-01-16', eaqiBand: 'poor', maxEaqi: 4, mainPollutant: 'PM10' },
    { date: '2027-01-17', eaqiBand: 'good' },
  ]);
});

it('leaves out a good day that lacks a pollutant, and serves the other days', async () => {
  await expect(runIngest(failRequests('t=o3&d=1'))).rejects.toThrow('1 of 12');
  expect(await getForecast()).toMatchObject([{ date: '2027-01-15' }, { date: '2027-01-17' }]);
});

it('serves a day that lacks a pollutant if another is already poor', async () => {
  await expect(runIngest(failRequests('t=o3'), serveLayer('t=pm10&d=1', 60))).rejects.toThrow();
  expect(await getForecast()).toMatchObject([{ date: '2027-01-16', eaqiBand: 'poor' }]);
});

it("updates the other pollutants when one pollutant's file fails", async () => {
  await runIngest();
  await expect(runIngest(failRequests('t=o3'), serveLayer('t=pm10', 45))).rejects.toThrow();
  expect((await getForecast()).map(({ maxEaqi }) => maxEaqi)).toEqual([3, 3, 3]);
});

it('fails on a grid that covers no city', async () => {
  await expect(runIngest(serveLayer('t=o3', 5, [0, 0, 1, 1]))).rejects.toThrow('3 of 12');
});

it("keeps a pollutant's stored values when its file fails later", async () => {
  await runIngest(serveLayer('t=o3', 110));
  await expect(runIngest(failRequests('t=o3'))).rejects.toThrow('3 of 12');
  expect((await getForecast()).map(({ maxEaqi }) => maxEaqi)).toEqual([3, 3, 3]);
});

it("replaces yesterday's forecast with today's", async () => {
  await runIngest(serveLayer('t=pm25', 60));
  context.setNow('2027-01-16T09:00:00Z');
  await runIngest();
  expect((await getForecast()).map(({ maxEaqi }) => maxEaqi)).toEqual([1, 1, 1]);
});

it("has no forecast for a city outside one pollutant's grid", async () => {
  await runIngest(serveLayer('t=pm25', 5, DALMATIA));
  expect(await getForecast('split')).toHaveLength(3);
  expect(await getForecast('zagreb')).toEqual([]);
});

it('hides a day from midnight in Zagreb', async () => {
  await runIngest();
  context.setNow('2027-01-17T00:00:00+01:00');
  expect(await getForecast()).toMatchObject([{ date: '2027-01-17' }]);
});

it('answers an unknown city with 404', async () => {
  await request(app).get('/air/forecast?cityId=atlantis').expect(404);
});
