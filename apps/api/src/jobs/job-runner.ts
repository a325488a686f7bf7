import type { ServerContext } from '../context.js';
import { runWithAdvisoryLock } from '../db/advisory-lock.js';
import { saveFeedStatus } from '../status/repository.js';
import type { FeedName } from '../status/schemas.js';

type Task = (shutdownSignal: AbortSignal) => Promise<unknown>;

export interface JobRunner {
  /**
   * Runs `task` after this instance's earlier jobs of the same name, and skips it while another
   * instance runs one. Logs a failure instead of rejecting.
   */
  runJob: (jobName: string, task: Task) => Promise<void>;
  /** Runs `task` as a job and records for /status whether it threw. */
  runIngest: (feed: FeedName, task: Task) => Promise<void>;
  waitUntilIdle: () => Promise<unknown>;
}

/** No job starts after `shutdownSignal` is aborted. */
export function createJobRunner(context: ServerContext, shutdownSignal: AbortSignal): JobRunner {
  const { database, logger, responseCache, getNow } = context;
  const latestRuns = new Map<string, Promise<void>>();

  async function executeJob(jobName: string, task: Task): Promise<void> {
    if (shutdownSignal.aborted) return;
    const startTime = performance.now();
    const hasRun = await runWithAdvisoryLock(database, jobName, () => task(shutdownSignal));
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ jobName, durationMs }, hasRun ? 'Job completed' : 'Job runs on another instance');
  }

  function runJob(jobName: string, task: Task): Promise<void> {
    const run = Promise.resolve(latestRuns.get(jobName))
      .then(() => executeJob(jobName, task))
      .catch((error: unknown) => {
        if (shutdownSignal.aborted) logger.info({ jobName }, 'Job interrupted by shutdown');
        else logger.error({ jobName, err: error }, 'Job failed');
      });
    latestRuns.set(jobName, run);
    return run;
  }

  async function recordIngest(feed: FeedName, task: Task): Promise<void> {
    try {
      await task(shutdownSignal);
      await saveFeedStatus(database, { feed, failing: false, lastSuccessAt: getNow() });
    } catch (error) {
      if (!shutdownSignal.aborted) await saveFeedStatus(database, { feed, failing: true });
      throw error;
    } finally {
      responseCache.clear();
    }
  }

  return {
    runJob,
    runIngest: (feed, task) => runJob(`${feed}Ingest`, () => recordIngest(feed, task)),
    waitUntilIdle: () => Promise.all(latestRuns.values()),
  };
}
