import { expect, it } from 'vitest';
import { isAirStale } from './staleness.js';

it('keeps a 09:00 reading fresh at 12:00', () => {
  expect(isAirStale('2027-01-15T09:00:00Z', new Date('2027-01-15T12:00:00Z'))).toBe(false);
});

it('makes a 09:00 reading stale at 12:01', () => {
  expect(isAirStale('2027-01-15T09:00:00Z', new Date('2027-01-15T12:01:00Z'))).toBe(true);
});
