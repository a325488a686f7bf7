import { isReadingStale } from './air-freshness';

it.each([
  ['12:00:00', false],
  ['12:00:59', false],
  ['12:01:00', true],
])('a 09:00 reading at %s has stale = %s', (clockTime, expected) => {
  const now = Date.parse(`2026-08-28T${clockTime}+02:00`);
  expect(isReadingStale({ time: '2026-08-28T09:00:00+02:00' }, now)).toBe(expected);
});
