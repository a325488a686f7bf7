import { readConfig } from '../config.js';
import { closeDatabase, openDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrations.js';
import { createLogger } from '../logger.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = readConfig();
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  await closeDatabase(database);
  logger.info('Database migrated');
});
