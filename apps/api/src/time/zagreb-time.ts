import { tzOffset } from '@date-fns/tz';

export const TIME_ZONE = 'Europe/Zagreb';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function formatZagrebDateTime(time: Date | number): string {
  const date = new Date(time);
  return new Date(date.getTime() + tzOffset(TIME_ZONE, date) * MINUTE_MS).toISOString();
}

/** Returns the calendar date in Zagreb at `time`, as YYYY-MM-DD. */
export function formatZagrebDate(time: Date | number): string {
  return formatZagrebDateTime(time).slice(0, 10);
}

/** Returns the clock time in Zagreb at `time`, as HH:mm. */
export function formatZagrebTime(time: Date | number): string {
  return formatZagrebDateTime(time).slice(11, 16);
}

/** Returns the YYYY-MM-DD date that is `dayCount` days after `date`. */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
