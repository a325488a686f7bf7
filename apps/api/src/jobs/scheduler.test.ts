import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy.js';
import { setUpTestContext } from '../../test/test-context.js';
import { waitUntil } from '../../test/wait-until.js';
import { closeDatabase, openDatabase } from '../db/database.js';
import { startScheduler } from './scheduler.js';

const context = await setUpTestContext();

/** Half a year from any date on which the test runs, so that the schedule itself adds no job. */
const DISTANT_CRON = `0 0 1 ${((new Date().getMonth() + 6) % 12) + 1} *`;

async function connectToQueues() {
  const boss = new PgBoss({
    connectionString: context.databaseUrl,
    schedule: false,
    supervise: false,
  });
  onTestFinished(() => boss.stop());
  return boss.start();
}

async function startInstance(name: string, run: () => Promise<void>, url = context.databaseUrl) {
  const database = openDatabase(url, context.logger);
  const scheduler = await startScheduler({ ...context, database }, [
    { name, cron: DISTANT_CRON, run },
  ]);
  onTestFinished(async () => {
    await scheduler.stop();
    await closeDatabase(database);
  });
}

async function enqueueJob(name: string) {
  const boss = await connectToQueues();
  await boss.createQueue(name);
  const jobId = String(await boss.send(name, {}));
  return {
    waitForCompletion: () =>
      waitUntil(async () =>
        expect(await boss.getJobById(name, jobId)).toMatchObject({ state: 'completed' }),
      ),
  };
}

it('registers a schedule in Zagreb time', async () => {
  await startInstance('registered', vi.fn());
  const boss = await connectToQueues();
  expect(await boss.getSchedules()).toContainEqual(
    expect.objectContaining({ name: 'registered', cron: DISTANT_CRON, timezone: 'Europe/Zagreb' }),
  );
});

it('runs a due job on one of two instances', async () => {
  const run = vi.fn(() => Promise.resolve());
  const job = await enqueueJob('shared');
  await Promise.all([startInstance('shared', run), startInstance('shared', run)]);
  await job.waitForCompletion();
  expect(run).toHaveBeenCalledOnce();
});

it('completes a job that ends while PostgreSQL is down, without an unhandled rejection', async () => {
  const proxy = await startDatabaseProxy(context.databaseUrl);
  const job = await enqueueJob('interrupted');
  await startInstance('interrupted', () => Promise.resolve(proxy.setAvailable(false)), proxy.url);
  await waitUntil(() => expect(context.logLines.join()).toContain('Database connection lost'));

  proxy.setAvailable(true);

  await job.waitForCompletion();
});
