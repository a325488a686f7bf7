import { calculateCityReading } from '../src/air/city-reading.js';
import type { MeasuredSeries } from '../src/air/measurement.js';
import { POLLUTANT_CODES, type PollutantCode } from '../src/air/schemas.js';
import { HOUR_MS } from '../src/time/zagreb-time.js';

export const ZAGREB_1 = { id: 155, name: 'ZAGREB-1', cityId: 'zagreb' };
export const ZAGREB_2 = { id: 156, name: 'ZAGREB-2', cityId: 'zagreb' };
export const RIJEKA_2 = { id: 159, name: 'RIJEKA-2', cityId: 'rijeka' };

export function repeatValue<T>(value: T, count: number) {
  return Array<T>(count).fill(value);
}

/** Returns a series whose last value is at `endTime`. A null is a missing hour. */
export function buildSeries(
  pollutant: PollutantCode,
  endTime: string,
  hourlyValues: (number | null)[],
  station = ZAGREB_1,
): MeasuredSeries {
  const startTime = Date.parse(endTime) - (hourlyValues.length - 1) * HOUR_MS;
  const entries = hourlyValues.flatMap((value, index) =>
    value === null ? [] : [[startTime + index * HOUR_MS, value] as const],
  );
  return { station, pollutant, values: new Map(entries) };
}

/** Returns the reading of a city whose `concentrations` were constant for the 24 hours to `time`. */
export function buildReading(
  cityId: string,
  time: string,
  concentrations: Partial<Record<PollutantCode, number>>,
) {
  const citySeries = POLLUTANT_CODES.map((code) =>
    buildSeries(code, time, repeatValue(concentrations[code] ?? null, 24)),
  );
  const reading = calculateCityReading(cityId, citySeries, Date.parse(time));
  if (!reading) throw new Error('concentrations: expected at least one pollutant');
  return reading;
}
