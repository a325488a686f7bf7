import { expect, it } from 'vitest';
import type { Jobs } from './jobs.js';
import { listSchedules, runStartupJobs } from './schedules.js';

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
