import { millisecondsInHour } from 'date-fns/constants';

import { findFreshnessCause } from './freshness-cause';

const CURRENT_STATE = {
  isOnline: true,
  hasRequestFailed: false,
  isFeedFailing: false,
  isStale: false,
  responseAgeMs: 0,
};
const responseAgeMs = 9 * millisecondsInHour;

it.each([
  ['current data', undefined, {}],
  ['a failed request while offline', 'offline', { isOnline: false, hasRequestFailed: true }],
  ['a failed request while online', 'server', { hasRequestFailed: true, isStale: true }],
  ['a failing feed', 'outage', { isFeedFailing: true, isStale: true }],
  ['a stale measurement in a new response', 'delayed', { isStale: true }],
  ['a stale measurement in an old response', 'updating', { isStale: true, responseAgeMs }],
  ['a failing feed in an old response', undefined, { isFeedFailing: true, responseAgeMs }],
])('reports %s as %s', (_description, expectedCause, overrides) => {
  expect(findFreshnessCause({ ...CURRENT_STATE, ...overrides })).toBe(expectedCause);
});
