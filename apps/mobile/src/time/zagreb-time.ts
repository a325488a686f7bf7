import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

/** Epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = number | string;

// Hermes lacks the `longOffset` format that @date-fns/tz needs, so the offset is derived from the hour.
const zagrebHourFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Zagreb',
  hour: 'numeric',
});

/** Returns Zagreb's UTC offset in hours. Modulo 12 makes it independent of the hour cycle. */
function getOffsetHours(date: Date): number {
  const zagrebHour = Number.parseInt(zagrebHourFormat.format(date), 10);
  return (zagrebHour - date.getUTCHours() + 24) % 12;
}

function formatZagrebTimestamp(instant: Instant): string {
  const date = new Date(instant);
  return new Date(date.getTime() + getOffsetHours(date) * millisecondsInHour).toISOString();
}

/** Returns the Zagreb calendar date of `instant` as YYYY-MM-DD. */
export function getZagrebDate(instant: Instant): string {
  return formatZagrebTimestamp(instant).slice(0, 10);
}

/** Returns the Zagreb clock time of `instant` as HH:mm. */
export function formatZagrebTime(instant: Instant): string {
  return formatZagrebTimestamp(instant).slice(11, 16);
}

/** Returns the epoch milliseconds at which Zagreb clocks show `hour`:00 on `date` (YYYY-MM-DD). */
export function getZagrebInstant(date: string, hour: number): number {
  const sameClockTimeInUtc = Date.parse(date) + hour * millisecondsInHour;
  const standardTimeInstant = new Date(sameClockTimeInUtc - millisecondsInHour);
  return sameClockTimeInUtc - getOffsetHours(standardTimeInstant) * millisecondsInHour;
}

/** True when the phone's UTC offset at `instant` equals Zagreb's. */
export function isDeviceOnZagrebTime(instant: Instant): boolean {
  const date = new Date(instant);
  return -date.getTimezoneOffset() === getOffsetHours(date) * minutesInHour;
}
