import pg from 'pg';
import { unwrapError } from '../unwrap-error.js';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;
/** A restart can also remove the host's DNS name, or its Unix socket (ENOENT). */
const NETWORK_ERROR_CODES: unknown[] = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** The driver's own connection errors have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded|^Query read timeout|connection error/;

/** Returns whether `error` means that PostgreSQL is unreachable, as opposed to a faulty query. */
export function isDatabaseOutage(error: unknown): boolean {
  const cause = unwrapError(error);
  if (cause instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
  return 'code' in cause
    ? NETWORK_ERROR_CODES.includes(cause.code)
    : DRIVER_MESSAGE_PATTERN.test(cause.message);
}
