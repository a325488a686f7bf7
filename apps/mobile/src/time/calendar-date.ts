import { millisecondsInDay } from 'date-fns/constants';

/** Adds `dayCount` days to `date` (YYYY-MM-DD), independent of any time zone. */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the `dayCount` dates that end at `lastDate`, ascending. */
export function listDatesEndingAt(lastDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(lastDate, index + 1 - dayCount));
}
