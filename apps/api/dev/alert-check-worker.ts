// Runs one alert check in a process of its own, which a fault test can kill and a benchmark can
// measure. Arguments: database URL, relay URL, the check's time.
import { z } from 'zod';
import { runAlertCheck } from '../src/alerts/alert-check.js';
import { createRelaySender } from '../src/alerts/relay-sender.js';
import { closeDatabase, openDatabase } from '../src/db/database.js';
import { createResponseCache } from '../src/http/response-cache.js';
import { createJobRunner } from '../src/jobs/job-runner.js';
import { createLogger } from '../src/logger.js';
import type { CheckMeasurement } from './alert-check-process.js';

const [databaseUrl, relayUrl, now] = z
  .tuple([z.string(), z.url(), z.coerce.date()])
  .parse(process.argv.slice(2));
const logger = createLogger('error');
const database = openDatabase(databaseUrl, logger);
const context = { database, logger, responseCache: createResponseCache(), getNow: (): Date => now };
const sender = createRelaySender(relayUrl, logger);
const { runJob } = createJobRunner(context, new AbortController().signal);

const startTime = performance.now();
await runJob('alertCheck', () => runAlertCheck(context, sender));
const measurement: CheckMeasurement = {
  durationMs: performance.now() - startTime,
  peakMemoryMb: process.resourceUsage().maxRSS / 1024,
};
process.send?.(measurement);
await closeDatabase(database);
