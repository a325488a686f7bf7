import { sql } from 'drizzle-orm';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startFeedStandIn } from '../dev/feed-stand-in.js';
import { DEFAULT_SCENARIO } from '../dev/scenario.js';
import { openDatabase, runTransaction } from '../src/db/database.js';
import { createRuntime } from '../src/runtime.js';
import { loadSponsors } from '../src/sponsors/load-sponsors.js';
import { ZAGREB_1 } from './air-fixtures.js';
import { startDatabaseProxy } from './database-proxy.js';
import { createTestConfig, setUpTestContext } from './test-context.js';
import { waitUntil } from './wait-until.js';

const { databaseUrl, logger, getNow } = await setUpTestContext();

async function startInstance(getValue = () => 30) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const series = [{ station: ZAGREB_1, pollutant: 'NO2' as const }];
  const feeds = await startFeedStandIn({ series, getValue }, DEFAULT_SCENARIO, getNow);
  onTestFinished(feeds.close);
  const config = createTestConfig({ ...feeds.urls, DATABASE_URL: proxy.url });
  const runtime = createRuntime({
    config,
    logger,
    getNow,
    sponsors: loadSponsors(),
    pushSender: null,
  });
  const client = request(`http://127.0.0.1:${await runtime.listen()}`);
  onTestFinished(runtime.stop);
  return { ...runtime, proxy, client };
}

it.each(['/health', '/air/current'])(
  'answers %s with 503 only while PostgreSQL is down',
  async (path) => {
    const { proxy, client } = await startInstance();
    proxy.setAvailable(false);
    await client.get(path).expect(503, /The database is unavailable/);
    proxy.setAvailable(true);
    await waitUntil(() => client.get(path).expect(200));
  },
);

it('answers 200 or 503 under load through ten restarts, and recovers after each', async () => {
  const { proxy, client } = await startInstance();
  const statuses: number[] = [];
  let isRunning = true;
  async function sendRequests() {
    while (isRunning) statuses.push((await client.get('/health')).status);
  }
  const load = Promise.all(Array.from({ length: 10 }, sendRequests));

  for (let restartIndex = 0; restartIndex < 10; restartIndex++) {
    proxy.setAvailable(false);
    await waitUntil(() => expect(statuses.at(-1)).toBe(503));
    proxy.setAvailable(true);
    await waitUntil(() => expect(statuses.at(-1)).toBe(200));
  }
  isRunning = false;
  await load;

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});

it('completes at the next run an ingest that a restart interrupted', async () => {
  let isFirstRun = true;
  const { proxy, client, jobs } = await startInstance(() => {
    if (isFirstRun) proxy.setAvailable(false);
    return 30;
  });
  await jobs.ingestAir('all');
  isFirstRun = false;
  proxy.setAvailable(true);
  await waitUntil(() => client.get('/air/current').expect(200, []));

  // A run is skipped until PostgreSQL has released the lost connection's lock.
  await waitUntil(async () => {
    await jobs.ingestAir('all');
    await client.get('/air/current').expect(200, /"cityId":"zagreb"/);
  });
});

it('leaks no connection when a restart fails the start of a transaction', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = openDatabase(proxy.url, logger);
  await database.execute(sql`select 1`);

  proxy.setAvailable(false);
  await expect(runTransaction(database, () => Promise.resolve())).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
