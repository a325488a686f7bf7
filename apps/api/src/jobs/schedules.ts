import type { Jobs } from './jobs.js';
import type { Schedule } from './scheduler.js';

export function listSchedules(jobs: Jobs): Schedule[] {
  const { ingestAir, ingestAirForecast, ingestPollen, checkAlerts, deleteExpiredAlertData } = jobs;
  return [
    // The portal publishes an hour about 90 minutes after its end.
    { name: 'air', cron: '35 * * * *', run: () => ingestAir('all').then(checkAlerts) },
    { name: 'late-air', cron: '5 * * * *', run: () => ingestAir('late').then(checkAlerts) },
    { name: 'air-forecast', cron: '50 7,10,13,16 * * *', run: ingestAirForecast },
    { name: 'pollen', cron: '30 6,10,13,18 * * *', run: () => ingestPollen().then(checkAlerts) },
    { name: 'alert-check', cron: '0 * * * *', run: checkAlerts },
    { name: 'alert-cleanup', cron: '20 4 * * *', run: deleteExpiredAlertData },
  ];
}

/** Runs each ingest once and then the alert check. */
export async function runStartupJobs(jobs: Jobs): Promise<void> {
  await Promise.all([jobs.ingestAir('all'), jobs.ingestAirForecast(), jobs.ingestPollen()]);
  await jobs.checkAlerts();
}
