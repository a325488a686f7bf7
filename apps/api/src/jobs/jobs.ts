import { ingestAirForecast } from '../air-forecast/ingest.js';
import { ingestAir, type SeriesSelection } from '../air/ingest.js';
import type { ServerContext } from '../context.js';
import type { FeedSources } from '../feeds/feed-sources.js';
import type { JobRunner } from './job-runner.js';

/** A job logs its failure and never rejects. */
export interface Jobs {
  ingestAir: (selection: SeriesSelection) => Promise<void>;
  ingestAirForecast: () => Promise<void>;
}

export function createJobs(
  context: ServerContext,
  { runIngest }: JobRunner,
  { airPortal }: FeedSources,
): Jobs {
  return {
    ingestAir: (selection) => runIngest('air', () => ingestAir(context, airPortal, selection)),
    ingestAirForecast: () => runIngest('airForecast', () => ingestAirForecast(context, airPortal)),
  };
}
