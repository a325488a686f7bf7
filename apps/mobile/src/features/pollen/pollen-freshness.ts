import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { PollenLevel } from '@/api/generated';
import { getZagrebInstant } from '@/time/zagreb-time';

const MEASUREMENT_HOUR = 12;
const MAX_POLLEN_AGE_MS = 36 * millisecondsInHour;

export function findNewestMeasuredDate(levels: readonly PollenLevel[]): string | undefined {
  return levels
    .filter((level) => level.measured)
    .map((level) => level.date)
    .sort()
    .at(-1);
}

/**
 * Returns the first minute (epoch milliseconds) at which `levels` are older than 36 hours, counted
 * from 12:00 Zagreb time on the newest measured date. Returns undefined without a measurement.
 */
export function getPollenStaleInstant(levels: readonly PollenLevel[]): number | undefined {
  const date = findNewestMeasuredDate(levels);
  if (date === undefined) return undefined;
  return getZagrebInstant(date, MEASUREMENT_HOUR) + MAX_POLLEN_AGE_MS + millisecondsInMinute;
}

/** Forecasts without any measurement are stale. An empty list is missing data, not stale data. */
export function isPollenStale(levels: readonly PollenLevel[], now: number): boolean {
  const staleInstant = getPollenStaleInstant(levels);
  return staleInstant === undefined ? levels.length > 0 : now >= staleInstant;
}
