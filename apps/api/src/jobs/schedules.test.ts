import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestContext } from '../../test/test-context.js';
import { waitUntil } from '../../test/wait-until.js';
import type { Jobs } from './jobs.js';
import { startScheduler } from './scheduler.js';
import { listSchedules, runStartupJobs } from './schedules.js';

const context = await setUpTestContext();

function createRecordingJobs() {
  const completedJobs: string[] = [];
  async function recordJob(name: string) {
    await Promise.resolve();
    completedJobs.push(name);
  }
  const jobs: Jobs = {
    ingestAir: (selection) => recordJob(`${selection} air`),
    ingestAirForecast: () => recordJob('forecast'),
    ingestPollen: () => recordJob('pollen'),
    checkAlerts: () => recordJob('alerts'),
    deleteExpiredAlertData: () => recordJob('cleanup'),
  };
  return { jobs, completedJobs };
}

async function connectToQueues() {
  const boss = new PgBoss({
    connectionString: context.databaseUrl,
    schedule: false,
    supervise: false,
  });
  onTestFinished(() => boss.stop());
  return boss.start();
}

it('checks alerts after every ingest at start', async () => {
  const { jobs, completedJobs } = createRecordingJobs();
  await runStartupJobs(jobs);
  expect(completedJobs).toEqual(['all air', 'forecast', 'pollen', 'alerts']);
});

it.each([
  ['35 * * * *', ['all air', 'alerts']],
  ['5 * * * *', ['late air', 'alerts']],
  ['30 6,10,13,18 * * *', ['pollen', 'alerts']],
  ['0 * * * *', ['alerts']],
])('runs at %j the jobs %j', async (cron, expected) => {
  const { jobs, completedJobs } = createRecordingJobs();
  await listSchedules(jobs)
    .find((schedule) => schedule.cron === cron)
    ?.run();
  expect(completedJobs).toEqual(expected);
});

it('registers a schedule in Zagreb time', async () => {
  const scheduler = await startScheduler(context, [
    { name: 'daily', cron: '0 7 * * *', run: vi.fn() },
  ]);
  await scheduler.stop();
  const boss = await connectToQueues();
  expect(await boss.getSchedules()).toMatchObject([
    { cron: '0 7 * * *', timezone: 'Europe/Zagreb' },
  ]);
});

it('runs a due job on one of two instances', async () => {
  const run = vi.fn(() => Promise.resolve());
  const boss = await connectToQueues();
  await boss.createQueue('yearly');
  const jobId = await boss.send('yearly', {});
  // Half a year away, so that the schedule itself adds no job during the test.
  const cron = `0 0 1 ${((new Date().getMonth() + 6) % 12) + 1} *`;

  const schedulers = await Promise.all(
    [1, 2].map(() => startScheduler(context, [{ name: 'yearly', cron, run }])),
  );
  await waitUntil(async () =>
    expect(await boss.getJobById('yearly', String(jobId))).toMatchObject({ state: 'completed' }),
  );
  await Promise.all(schedulers.map(({ stop }) => stop()));

  expect(run).toHaveBeenCalledOnce();
});
