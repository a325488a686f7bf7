import type { Database } from './database.js';

/**
 * Runs `task` unless another server instance holds the lock `lockName`, and returns whether it
 * ran. The lock belongs to one connection, so PostgreSQL also releases it when a process is killed.
 */
export async function runWithAdvisoryLock(
  database: Database,
  lockName: string,
  task: () => Promise<unknown>,
): Promise<boolean> {
  const client = await database.$client.connect();
  try {
    const { rows } = await client.query<{ acquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as acquired',
      [lockName],
    );
    if (!rows[0]?.acquired) return false;
    await task();
    return true;
  } finally {
    // A connection that fails to unlock is closed, which releases its lock too.
    await client.query('select pg_advisory_unlock_all()').then(
      () => client.release(),
      () => client.release(true),
    );
  }
}
