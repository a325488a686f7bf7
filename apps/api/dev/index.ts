import { parseArgs } from 'node:util';
import pretty from 'pino-pretty';
import { runCommand } from '../src/commands/run-command.js';
import { readConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL, dropDatabase } from './database-admin.js';
import { startDevServer } from './dev-server.js';

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const config = readConfig({ ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  if (flags.reset) await dropDatabase(config.DATABASE_URL);
  await createDatabaseIfMissing(config.DATABASE_URL);

  const logger = createLogger(
    config.LOG_LEVEL,
    pretty({ ignore: 'pid,hostname', singleLine: true }),
  );
  const server = await startDevServer(config, logger, () => new Date());
  await server.startSchedules();
});
