import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../time/zagreb-time.js';
import { countMinutesUntilQuietTime, isQuietTime } from './quiet-hours.js';

const parameters = { seed: 2200, numRuns: 1000 };
const minuteOfDay = fc.nat(1439);

function formatClockTime(minuteCount: number) {
  return new Date(minuteCount * MINUTE_MS).toISOString().slice(11, 16);
}

function buildQuietHours(startMinute: number, durationMinutes: number) {
  return {
    quietFrom: formatClockTime(startMinute),
    quietTo: formatClockTime(startMinute + durationMinutes),
  };
}

it('is quiet from the start for exactly the duration, across midnight too', () => {
  const property = fc.property(minuteOfDay, minuteOfDay, minuteOfDay, (start, duration, offset) => {
    expect(isQuietTime(buildQuietHours(start, duration), formatClockTime(start + offset))).toBe(
      offset < duration,
    );
  });
  fc.assert(property, parameters);
});

it('is never quiet when both times are equal', () => {
  const property = fc.property(minuteOfDay, minuteOfDay, (start, minute) => {
    expect(isQuietTime(buildQuietHours(start, 0), formatClockTime(minute))).toBe(false);
  });
  fc.assert(property, parameters);
});

it('counts the minutes to the next start of the quiet hours', () => {
  const property = fc.property(minuteOfDay, minuteOfDay, (minute, expectedCount) => {
    const quietHours = buildQuietHours(minute + expectedCount, 1);
    expect(countMinutesUntilQuietTime(quietHours, formatClockTime(minute))).toBe(expectedCount);
  });
  fc.assert(property, parameters);
});
