import { cities, createReading, currentReadings, NOW } from '@test/fixtures';

import { hasStaleReading, resolveCityAir } from './city-air';

const STALE_TIME = '2026-08-27T20:00:00Z';

function resolveCity(cityId, overrides = {}) {
  const snapshot = {
    cities,
    readings: currentReadings,
    isFeedFailing: false,
    now: Date.parse(NOW),
  };
  return resolveCityAir(
    cities.find(({ id }) => id === cityId),
    { ...snapshot, ...overrides },
  );
}

const listNearbyIds = (cityAir) => cityAir.nearbyReadings.map(({ city }) => city.id);

it.each([
  ['a city without a station', 'cakovec', {}, 'noStation'],
  ['a city without a station in an outage', 'cakovec', { isFeedFailing: true }, 'noStation'],
  ['a station that is absent from the feed', 'solin', {}, 'notReporting'],
  ['an absent station in an outage', 'solin', { isFeedFailing: true }, 'noData'],
  ['an empty feed', 'zagreb', { readings: [] }, 'noData'],
])('finds the cause for %s', (_description, cityId, overrides, expectedCause) => {
  expect(resolveCity(cityId, overrides)).toMatchObject({ status: 'missing', cause: expectedCause });
});

it('lists the two nearest readings, nearest first', () => {
  expect(listNearbyIds(resolveCity('cakovec'))).toEqual(['varazdin', 'zagreb']);
});

it('skips a nearer stale reading', () => {
  const readings = [createReading({ cityId: 'varazdin', time: STALE_TIME }), createReading()];
  expect(listNearbyIds(resolveCity('cakovec', { readings }))).toEqual(['zagreb']);
});

it('falls back to stale readings when none is fresh', () => {
  const cityAir = resolveCity('cakovec', { readings: [createReading({ time: STALE_TIME })] });
  expect(listNearbyIds(cityAir)).toEqual(['zagreb']);
  expect(hasStaleReading(cityAir)).toBe(true);
});
