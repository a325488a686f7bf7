import request from 'supertest';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import {
  airForecastDaySchema,
  airReadingSchema,
  airTrendDaySchema,
  pollutantScaleSchema,
} from '../src/air/schemas.js';
import { citySchema } from '../src/cities/schemas.js';
import { createLogger } from '../src/logger.js';
import { allergenSchema, pollenLevelSchema } from '../src/pollen/schemas.js';
import { sponsorCardSchema } from '../src/sponsors/schemas.js';
import { serverStatusSchema } from '../src/status/schemas.js';
import { buildSubscription } from '../test/alert-fixtures.js';
import { createTestConfig } from '../test/test-context.js';
import { startDevServer } from './dev-server.js';
import { DEFAULT_SCENARIO, type Scenario } from './scenario.js';
import { createTemporaryDatabase } from './temporary-database.js';

/** The lists that the app requests at launch, each with the schema of its items. */
const LAUNCH_LISTS = {
  '/cities': citySchema,
  '/air/current': airReadingSchema,
  '/air/history?cityId=zagreb&hours=24': airReadingSchema,
  '/air/history?cityId=zagreb&days=30': airTrendDaySchema,
  '/air/forecast?cityId=zagreb': airForecastDaySchema,
  '/air/scale': pollutantScaleSchema,
  '/sponsors?screen=air': sponsorCardSchema,
  '/allergens': allergenSchema,
  '/pollen/levels?regionId=central': pollenLevelSchema,
};

const { url, drop } = await createTemporaryDatabase();
const server = await startDevServer(
  createTestConfig({ DATABASE_URL: url }),
  createLogger('silent'),
  () => new Date('2027-01-15T10:35:00Z'),
);
const client = request(`http://127.0.0.1:${server.port}`);

afterAll(async () => {
  await server.stop();
  await drop();
});

async function switchScenario(change: Partial<Scenario>) {
  await client
    .patch('/dev/scenario')
    .send(change)
    .expect(200, { ...DEFAULT_SCENARIO, ...change });
  onTestFinished(async () => {
    await client.patch('/dev/scenario').send(DEFAULT_SCENARIO);
  });
}

it.each(Object.entries(LAUNCH_LISTS))(
  'serves a non-empty %s that matches its schema',
  async (path, itemSchema) => {
    const response = await client.get(path).expect(200);
    expect(itemSchema.array().nonempty().parse(response.body)).toEqual(response.body);
  },
);

it('sends everything that the app requests at launch in under 12 kB of gzip', async () => {
  let byteCount = 0;
  for (const path of [...Object.keys(LAUNCH_LISTS), '/status']) {
    const response = await client.get(path).expect('Content-Encoding', 'gzip');
    byteCount += Number(response.get('Content-Length'));
  }
  expect(byteCount).toBeLessThan(12_000);
});

it('answers 503 while the API scenario is unavailable', async () => {
  await switchScenario({ api: 'unavailable' });
  await client.get('/air/current').expect(503);
});

it('answers an empty list while the API scenario is empty', async () => {
  await switchScenario({ api: 'empty' });
  await client.get('/air/current').expect(200, []);
});

it('keeps the readings and reports the outage while the feeds are unavailable', async () => {
  const expected = await client.get('/air/current');
  await switchScenario({ airFeed: 'unavailable', pollenFeed: 'unavailable' });
  await client.get('/air/current').expect(expected.text);
  const { feeds } = serverStatusSchema.parse((await client.get('/status')).body);
  expect(Object.values(feeds).map(({ failing }) => failing)).toEqual([true, true, true]);
});

it('acceptance 9: raising a city to Poor twice in a day records one notification', async () => {
  const subscription = buildSubscription({ thresholds: { pollenLevel: null } });
  await client.post('/subscriptions').send(subscription).expect(204);
  for (const poor of [true, false, true]) {
    await client.post('/dev/air-level').send({ cityId: 'zagreb', poor }).expect(204);
  }
  const response = await client.get('/dev/notifications').query({ token: subscription.pushToken });
  expect(response.body).toHaveLength(1);
  expect(response.text).toContain('Zagreb');
});
