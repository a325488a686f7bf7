import { createPollenLevel, NOW } from '@test/fixtures';

import { getPollenStaleInstant, isPollenStale } from './pollen-freshness';

const levels = [
  createPollenLevel('ragweed', 3, { date: '2026-08-27' }),
  createPollenLevel('ragweed', 2, { date: '2026-08-26' }),
  createPollenLevel('ragweed', 3, { date: '2026-08-29', measured: false }),
];

it('is fresh 36 hours after noon of the newest measured date', () => {
  expect(isPollenStale(levels, Date.parse('2026-08-29T00:00+02:00'))).toBe(false);
});

it('is stale one minute later, although a forecast covers that day', () => {
  expect(isPollenStale(levels, Date.parse('2026-08-29T00:01+02:00'))).toBe(true);
});

it('counts elapsed hours across the end of daylight saving time', () => {
  const staleInstant = getPollenStaleInstant([
    createPollenLevel('ragweed', 1, { date: '2026-10-24' }),
  ]);
  expect(staleInstant).toBe(Date.parse('2026-10-25T23:01+01:00'));
});

it('treats forecasts without any measurement as stale', () => {
  const forecasts = [createPollenLevel('ragweed', 1, { measured: false })];
  expect(isPollenStale(forecasts, Date.parse(NOW))).toBe(true);
});

it('does not treat an empty list as stale', () => {
  expect(isPollenStale([], Date.parse(NOW))).toBe(false);
});
