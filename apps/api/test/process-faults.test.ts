import express from 'express';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createMeasurementStandIn } from '../dev/air/measurement-stand-in.js';
import { startServerProcess, type ServerProcess } from '../dev/server-process.js';
import { getNewestPublishedTime } from '../src/air/measurement.js';
import { airMeasurements, airReadings } from '../src/air/tables.js';
import { DAY_MS } from '../src/time/zagreb-time.js';
import { RIJEKA_2, ZAGREB_1 } from './air-fixtures.js';
import { startStubServer } from './stub-server.js';
import { setUpTestContext } from './test-context.js';
import { waitUntil } from './wait-until.js';

const PRODUCTION_ENTRY = new URL('../src/index.ts', import.meta.url);
const HOUR_COUNT = 24;

const { database, databaseUrl } = await setUpTestContext();

/** Serves 24 hours for Zagreb and then Rijeka. While `isBlocking`, Rijeka's request hangs. */
async function startPortal(isBlocking: boolean) {
  const newestTime = getNewestPublishedTime(new Date());
  const state = { isBlocking, blockedRequestCount: 0 };
  const app = express().use(
    ({ query }, _response, next) => {
      if (state.isBlocking && Number(query.postaja) === RIJEKA_2.id) state.blockedRequestCount++;
      else next();
    },
    createMeasurementStandIn({
      series: [ZAGREB_1, RIJEKA_2].map((station) => ({ station, pollutant: 'NO2' })),
      getValue: (_series, time) =>
        time <= newestTime && time > newestTime - DAY_MS ? 30 : undefined,
    }),
  );
  return { state, url: await startStubServer(app) };
}

async function startServer(feedUrl: string) {
  const server = await startServerProcess(PRODUCTION_ENTRY, {
    DATABASE_URL: databaseUrl,
    AIR_FEED_URL: feedUrl,
    POLLEN_FEED_URL: feedUrl,
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}

/** Returns a server whose ingest has stored Zagreb and waits for Rijeka. */
async function startBlockedServer() {
  const portal = await startPortal(true);
  const server = await startServer(portal.url);
  await waitUntil(() => expect(portal.state.blockedRequestCount).toBeGreaterThan(0));
  return { portal, server };
}

function waitForAirIngest(server: ServerProcess) {
  return server.waitForLog('"jobName":"airIngest"');
}

function countAirRows() {
  return Promise.all([database.$count(airMeasurements), database.$count(airReadings)]);
}

async function countAdvisoryLocks() {
  const { rowCount } = await database.execute(`
    select from pg_locks join pg_database on pg_database.oid = pg_locks.database
    where locktype = 'advisory' and datname = current_database()`);
  return rowCount;
}

it('stores each value once and serves it from both of two instances that start at once', async () => {
  const { url } = await startPortal(false);
  const servers = await Promise.all([startServer(url), startServer(url)]);
  await Promise.all(servers.map(waitForAirIngest));

  expect(await countAirRows()).toEqual([2 * HOUR_COUNT, 2 * HOUR_COUNT]);
  for (const server of servers) {
    await request(server.url)
      .get('/air/current')
      .expect(200, /rijeka.*zagreb/);
  }
});

it('keeps the stored cities when killed during an ingest, and completes it at restart', async () => {
  const { portal, server } = await startBlockedServer();
  await server.stop('SIGKILL');
  expect(await countAirRows()).toEqual([HOUR_COUNT, HOUR_COUNT]);

  portal.state.isBlocking = false;
  await waitUntil(async () => expect(await countAdvisoryLocks()).toBe(0));
  await waitForAirIngest(await startServer(portal.url));

  expect(await countAirRows()).toEqual([2 * HOUR_COUNT, 2 * HOUR_COUNT]);
});

it('serves requests and exits cleanly on SIGTERM while a feed hangs', async () => {
  const { server } = await startBlockedServer();
  await request(server.url)
    .get('/air/current')
    .expect(200, /zagreb/);
  expect(await server.stop('SIGTERM')).toBe(0);
});
