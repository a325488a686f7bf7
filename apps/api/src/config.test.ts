import { expect, it } from 'vitest';
import { readConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/lahor';

it('requires DATABASE_URL', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});

it('treats an empty variable as unset', () => {
  expect(readConfig({ DATABASE_URL, FEED_REQUEST_INTERVAL_MS: '', PUSH_RELAY_URL: '' })).toEqual(
    readConfig({ DATABASE_URL }),
  );
});

it.each([
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['AIR_FEED_URL', 'portal/iskzl'],
  ['FEED_REQUEST_INTERVAL_MS', '-1'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
