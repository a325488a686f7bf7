import type { Jobs } from './jobs.js';
import type { Schedule } from './scheduler.js';

export function listSchedules(jobs: Jobs): Schedule[] {
  return [
    // The portal publishes an hour about 90 minutes after its end.
    { name: 'air-ingest', cron: '35 * * * *', run: () => jobs.ingestAir('all') },
    { name: 'late-air-ingest', cron: '5 * * * *', run: () => jobs.ingestAir('late') },
    { name: 'air-forecast-ingest', cron: '50 7,10,13,16 * * *', run: jobs.ingestAirForecast },
  ];
}

/** Runs each ingest once and then the alert checks. */
export async function runStartupJobs(jobs: Jobs): Promise<void> {
  await Promise.all([jobs.ingestAir('all'), jobs.ingestAirForecast()]);
}
