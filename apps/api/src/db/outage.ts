import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODES: unknown[] = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** The driver's own connection errors have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded|^Query read timeout|connection error/;

/** Returns whether `error` means that PostgreSQL is unreachable, as opposed to a faulty query. */
export function isDatabaseOutage(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? SOCKET_ERROR_CODES.includes(cause.code)
    : DRIVER_MESSAGE_PATTERN.test(cause.message);
}
