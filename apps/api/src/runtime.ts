import type { Router } from 'express';
import { buildServer } from './app.js';
import type { Config } from './config.js';
import type { ServerContext } from './context.js';
import { closeDatabase, openDatabase } from './db/database.js';
import { createFeedSources } from './feeds/feed-sources.js';
import { startListening, type HttpListener } from './http/listen.js';
import { createResponseCache } from './http/response-cache.js';
import { createJobRunner } from './jobs/job-runner.js';
import { createJobs, type Jobs } from './jobs/jobs.js';
import { startScheduler, type Scheduler } from './jobs/scheduler.js';
import { listSchedules } from './jobs/schedules.js';
import type { Logger } from './logger.js';
import { createApiRouters, type Adapters } from './routers.js';

interface RuntimeOptions extends Adapters {
  config: Config;
  logger: Logger;
  getNow: () => Date;
}

/** One server instance: its database pool, HTTP listener and jobs. */
export interface Runtime {
  context: ServerContext;
  jobs: Jobs;
  startSchedules: () => Promise<void>;
  /** Serves `leadingRouters` and then the API, and returns the port. */
  listen: (leadingRouters?: Router[]) => Promise<number>;
  /** Aborts feed requests, lets the requests and jobs in progress end, and closes the pool. */
  stop: () => Promise<void>;
}

export function createRuntime({ config, logger, getNow, ...adapters }: RuntimeOptions): Runtime {
  const shutdown = new AbortController();
  const database = openDatabase(config.DATABASE_URL, logger);
  const context: ServerContext = { database, logger, getNow, responseCache: createResponseCache() };
  const apiRouters = createApiRouters(context, adapters);
  const jobRunner = createJobRunner(context, shutdown.signal);
  const feedSources = createFeedSources(config, shutdown.signal);
  const jobs = createJobs(context, jobRunner, feedSources, adapters.pushSender);
  let scheduler: Scheduler | undefined;
  let listener: HttpListener | undefined;

  return {
    context,
    jobs,
    async startSchedules() {
      scheduler = await startScheduler(context, listSchedules(jobs));
    },
    async listen(leadingRouters = []) {
      const app = buildServer(config, logger, [...leadingRouters, ...apiRouters]);
      listener = await startListening(app, config.PORT);
      logger.info({ port: listener.port }, 'Server listening');
      return listener.port;
    },
    async stop() {
      shutdown.abort();
      await Promise.all([listener?.close(), scheduler?.stop(), jobRunner.waitUntilIdle()]);
      await closeDatabase(database);
    },
  };
}
