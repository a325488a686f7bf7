import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database.js';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../drizzle', import.meta.url)),
  migrationsSchema: 'drizzle',
  migrationsTable: '__drizzle_migrations',
};
const JOURNAL_TABLE = `${MIGRATION_CONFIG.migrationsSchema}.${MIGRATION_CONFIG.migrationsTable}`;

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, MIGRATION_CONFIG);
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const { rows } = await database.execute(sql`select to_regclass(${JOURNAL_TABLE}) as journal`);
  return rows[0]?.journal ? database.$count(sql.raw(JOURNAL_TABLE)) : 0;
}

/** Throws unless the database is reachable and has every migration of this release. */
export async function assertMigrated(database: Database): Promise<void> {
  const expectedCount = readMigrationFiles(MIGRATION_CONFIG).length;
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run "npm run db:migrate".`,
    );
  }
}
