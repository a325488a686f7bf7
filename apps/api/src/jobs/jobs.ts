import { ingestAirForecast } from '../air-forecast/ingest.js';
import { ingestAir, type SeriesSelection } from '../air/ingest.js';
import { runAlertCheck } from '../alerts/alert-check.js';
import { deleteExpiredAlertData } from '../alerts/cleanup.js';
import type { PushSender } from '../alerts/push-sender.js';
import type { ServerContext } from '../context.js';
import type { FeedSources } from '../feeds/feed-sources.js';
import { ingestPollen } from '../pollen/ingest.js';
import type { JobRunner } from './job-runner.js';

/** A job logs its failure and never rejects. */
export interface Jobs {
  ingestAir: (selection: SeriesSelection) => Promise<void>;
  ingestAirForecast: () => Promise<void>;
  ingestPollen: () => Promise<void>;
  checkAlerts: () => Promise<void>;
  deleteExpiredAlertData: () => Promise<void>;
}

export function createJobs(
  context: ServerContext,
  { runIngest, runJob }: JobRunner,
  { airPortal, pollenFeed }: FeedSources,
  pushSender: PushSender | null,
): Jobs {
  return {
    ingestAir: (selection) => runIngest('air', () => ingestAir(context, airPortal, selection)),
    ingestAirForecast: () => runIngest('airForecast', () => ingestAirForecast(context, airPortal)),
    ingestPollen: () => runIngest('pollen', () => ingestPollen(context, pollenFeed)),
    async checkAlerts() {
      if (!pushSender) return;
      await runJob('alertCheck', (signal) => runAlertCheck(context, pushSender, signal));
    },
    deleteExpiredAlertData: () => runJob('alertCleanup', () => deleteExpiredAlertData(context)),
  };
}
