import { randomBytes } from 'node:crypto';
import { closeDatabase, openDatabase, type Database } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/logger.js';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from './database-admin.js';

export interface TemporaryDatabase {
  url: string;
  database: Database;
  drop: () => Promise<void>;
}

/** Creates an empty, migrated database with a unique name, for a test file or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(DEV_DATABASE_URL, `lahor_tmp_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  const database = openDatabase(url, createLogger('silent'));
  await migrateDatabase(database);
  return {
    url,
    database,
    async drop() {
      await closeDatabase(database);
      await dropDatabase(url);
    },
  };
}
