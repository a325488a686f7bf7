import { createRelaySender } from './alerts/relay-sender.js';
import { runCommand } from './commands/run-command.js';
import { readConfig } from './config.js';
import { assertMigrated } from './db/migrations.js';
import { runStartupJobs } from './jobs/schedules.js';
import { createLogger } from './logger.js';
import { createRuntime } from './runtime.js';
import { installShutdownHandler } from './shutdown.js';
import { loadSponsors } from './sponsors/load-sponsors.js';

await runCommand(async () => {
  const config = readConfig();
  const logger = createLogger(config.LOG_LEVEL);
  const runtime = createRuntime({
    config,
    logger,
    getNow: () => new Date(),
    sponsors: loadSponsors(),
    pushSender: config.PUSH_RELAY_URL ? createRelaySender(config.PUSH_RELAY_URL, logger) : null,
  });
  await assertMigrated(runtime.context.database);
  await runtime.startSchedules();
  await runtime.listen();
  installShutdownHandler(runtime);
  await runStartupJobs(runtime.jobs);
});
