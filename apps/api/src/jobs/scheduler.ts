import { sql } from 'drizzle-orm';
import pRetry from 'p-retry';
import type { QueryResult } from 'pg';
import PgBoss from 'pg-boss';
import type { ServerContext } from '../context.js';
import { runTransaction } from '../db/database.js';
import { isDatabaseOutage } from '../db/outage.js';
import { TIME_ZONE } from '../time/zagreb-time.js';

const POLLING_INTERVAL_SECONDS = 10;
const OUTAGE_RETRY_INTERVAL_MS = 1000;

export interface Schedule {
  name: string;
  /** A cron expression in Zagreb time. */
  cron: string;
  run: () => Promise<void>;
}

export interface Scheduler {
  stop: () => Promise<void>;
}

/** Runs each occurrence of `schedules` on one of the instances that share the database. */
export async function startScheduler(
  { database, logger }: ServerContext,
  schedules: readonly Schedule[],
): Promise<Scheduler> {
  let isStopping = false;

  // pg-boss does not await the query that completes a job, so its rejection would end the process.
  function executeSql(text: string, values: unknown[]): Promise<QueryResult> {
    return pRetry(() => database.$client.query(text, values), {
      retries: Infinity,
      factor: 1,
      minTimeout: OUTAGE_RETRY_INTERVAL_MS,
      shouldRetry: ({ error }) => !isStopping && isDatabaseOutage(error),
    });
  }

  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', ({ message }) => logger.warn({ reason: message }, 'Scheduler query failed'));

  await runTransaction(database, async (transaction) => {
    // Instances that create the same queue at the same moment deadlock.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('schedulerSetup'))`);
    await boss.start();
    for (const { name, cron } of schedules) {
      // At most one job waits per queue, and the next occurrence is its retry.
      await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
      await boss.schedule(name, cron, {}, { tz: TIME_ZONE });
    }
  });

  for (const { name, run } of schedules) {
    await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, run);
  }
  return {
    stop() {
      isStopping = true;
      return boss.stop();
    },
  };
}
