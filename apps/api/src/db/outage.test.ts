import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { expect, it } from 'vitest';
import { isDatabaseOutage } from './outage.js';

function buildQueryError(cause: Error, code: string) {
  return new DrizzleQueryError('select 1', [], Object.assign(cause, { code }));
}

it.each(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH'])(
  'treats the network error %s as an outage',
  (code) => {
    expect(isDatabaseOutage(buildQueryError(new Error(code), code))).toBe(true);
  },
);

it.each([
  ['57P03', true],
  ['23505', false],
])('treats SQLSTATE %s as an outage: %s', (code, expected) => {
  const cause = new pg.DatabaseError('message', 0, 'error');
  expect(isDatabaseOutage(buildQueryError(cause, code))).toBe(expected);
});
