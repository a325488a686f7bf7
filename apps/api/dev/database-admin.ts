import pg from 'pg';
import { unwrapError } from '../src/unwrap-error.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The database of `npm run dev`. Tests and benchmarks create their own on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/lahor_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database on the server of `databaseUrl` for the time of `task`. */
async function runAdminTask(
  databaseUrl: string,
  task: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const { host, username, pathname } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await task(client, decodeURIComponent(pathname.slice(1)));
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}" (${unwrapError(error).message}). Start PostgreSQL, ` +
        'or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/lahor_dev to a login that may create databases.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
