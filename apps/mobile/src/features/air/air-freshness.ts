import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { AirReading } from '@/api/generated';

const MAX_READING_AGE_MINUTES = 3 * 60;

/** Age counts from the time of the measurement, not from the time of the request. */
export function isReadingStale(reading: Pick<AirReading, 'time'>, now: number): boolean {
  return differenceInMinutes(now, Date.parse(reading.time)) > MAX_READING_AGE_MINUTES;
}
