import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
const MAX_CONNECTION_COUNT = 12;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. A lost connection emits one on its
  // client and, if the client is idle, a second one on the pool, which then replaces the client.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/**
 * Runs `callback` in a transaction. `database.transaction` never returns its connection to the
 * pool when BEGIN fails, so repeated database restarts would exhaust the pool.
 */
export async function runTransaction<T>(
  database: Database,
  callback: (transaction: QueryExecutor) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(callback);
  } finally {
    client.release();
  }
}
