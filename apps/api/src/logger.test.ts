import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from './logger.js';

it('logs the cause of a failed query without its parameters or row values', () => {
  const lines: string[] = [];
  const cause = Object.assign(new Error('duplicate key'), { detail: 'Key (token)=(ios:secret)' });
  const err = new DrizzleQueryError('insert', ['ios:secret'], cause);

  createLogger('info', { write: (line) => lines.push(line) }).error({ err }, 'Failed');

  expect(lines.join()).toContain('duplicate key');
  expect(lines.join()).not.toContain('ios:secret');
});

it('leaves out the parameters of a failed query that is logged without a message', () => {
  const lines: string[] = [];
  const err = new DrizzleQueryError('insert', ['ios:secret'], new Error('deadlock detected'));

  createLogger('info', { write: (line) => lines.push(line) }).error(err);

  expect(lines.join()).toContain('deadlock detected');
  expect(lines.join()).not.toContain('ios:secret');
});

it('logs the cause of a failed connection to a host with several addresses', () => {
  const lines: string[] = [];
  const err = new AggregateError([new Error('connect ECONNREFUSED ::1:5432')]);

  createLogger('info', { write: (line) => lines.push(line) }).error({ err }, 'Failed');

  expect(lines.join()).toContain('ECONNREFUSED');
});
