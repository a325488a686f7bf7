const MINUTES_PER_DAY = 24 * 60;

/** Zagreb clock times as HH:mm. The start is inclusive, the end exclusive; equal times mean none. */
interface QuietHours {
  quietFrom: string;
  quietTo: string;
}

function parseClockMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Returns the minutes from `startTime` forward to the next `endTime`, from 0 to 1439. */
function countMinutesBetween(startTime: string, endTime: string): number {
  return (
    (parseClockMinutes(endTime) - parseClockMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY
  );
}

export function isQuietTime({ quietFrom, quietTo }: QuietHours, clockTime: string): boolean {
  return countMinutesBetween(quietFrom, clockTime) < countMinutesBetween(quietFrom, quietTo);
}

/** Returns the minutes from `clockTime` to the start of the quiet hours, or Infinity without any. */
export function countMinutesUntilQuietTime(
  { quietFrom, quietTo }: QuietHours,
  clockTime: string,
): number {
  return quietFrom === quietTo ? Infinity : countMinutesBetween(clockTime, quietFrom);
}
