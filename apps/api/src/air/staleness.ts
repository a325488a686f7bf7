import { HOUR_MS } from '../time/zagreb-time.js';

const MAX_FRESH_AGE_MS = 3 * HOUR_MS;

/** Returns whether a reading or measurement of `time` is more than 3 hours old at `now`. */
export function isAirStale(time: string | number, now: Date): boolean {
  return now.getTime() - new Date(time).getTime() > MAX_FRESH_AGE_MS;
}
