import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporary-database.js';
import { assertMigrated, migrateDatabase } from './migrations.js';

async function createDatabase() {
  const { database, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return database;
}

it('accepts a database that has been migrated twice', async () => {
  const database = await createDatabase();
  await migrateDatabase(database);
  await expect(assertMigrated(database)).resolves.toBeUndefined();
});

it('names the command to run for a database without migrations', async () => {
  const database = await createDatabase();
  await database.execute('drop schema drizzle cascade');
  await expect(assertMigrated(database)).rejects.toThrow('npm run db:migrate');
});
