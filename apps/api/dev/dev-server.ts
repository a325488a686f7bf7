import { fileURLToPath } from 'node:url';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { runStartupJobs } from '../src/jobs/schedules.js';
import type { Logger } from '../src/logger.js';
import { createRuntime, type Runtime } from '../src/runtime.js';
import { loadSponsors } from '../src/sponsors/load-sponsors.js';
import { createSampleNetwork } from './air/sample-network.js';
import { createApiFaultRouter } from './api-faults.js';
import { createControlRouter } from './control-router.js';
import { createFakePushSender } from './fake-push-sender.js';
import { startFeedStandIn } from './feed-stand-in.js';
import { createNotificationsRouter } from './notifications-router.js';
import { seedPollenHistory } from './pollen-stand-in.js';
import { DEFAULT_SCENARIO } from './scenario.js';

const STAND_IN_TIMEOUT_MS = 2000;

interface DevServer extends Pick<Runtime, 'startSchedules' | 'stop'> {
  port: number;
}

/**
 * Runs the production ingest, database and routes against the stand-ins. It listens only after
 * the first ingest, so the first response already has data.
 */
export async function startDevServer(
  config: Config,
  logger: Logger,
  getNow: () => Date,
): Promise<DevServer> {
  const scenario = { ...DEFAULT_SCENARIO };
  const network = createSampleNetwork(getNow);
  const feeds = await startFeedStandIn(network, scenario, getNow);
  const pushSender = createFakePushSender();

  const runtime = createRuntime({
    config: {
      ...config,
      ...feeds.urls,
      FEED_REQUEST_INTERVAL_MS: 0,
      FEED_TIMEOUT_MS: STAND_IN_TIMEOUT_MS,
    },
    logger,
    getNow,
    pushSender,
    sponsors: loadSponsors(fileURLToPath(new URL('./sponsors', import.meta.url))),
  });
  await migrateDatabase(runtime.context.database);
  await seedPollenHistory(runtime.context, scenario.pollenFeed);
  await runStartupJobs(runtime.jobs);
  const port = await runtime.listen([
    createControlRouter(runtime, scenario, network),
    createNotificationsRouter(pushSender),
    createApiFaultRouter(() => scenario.api),
  ]);

  return {
    port,
    startSchedules: runtime.startSchedules,
    async stop() {
      await runtime.stop();
      await feeds.close();
    },
  };
}
