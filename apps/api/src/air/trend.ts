import { calculateMean, getMeasurementDate } from './measurement.js';
import { classifyConcentration } from './scale.js';
import {
  CONCENTRATION_UNIT,
  POLLUTANT_CODES,
  type AirReading,
  type AirTrendDay,
} from './schemas.js';

function summarizeDay(date: string, readings: readonly AirReading[]): AirTrendDay {
  const { eaqi, band } = readings.reduce((worst, next) => (next.eaqi > worst.eaqi ? next : worst));
  const pollutants: AirTrendDay['pollutants'] = {};
  for (const code of POLLUTANT_CODES) {
    const hourlyValues = readings.flatMap(({ lastHour }) => lastHour[code]?.value ?? []);
    if (hourlyValues.length === 0) continue;
    const mean = classifyConcentration(code, calculateMean(hourlyValues));
    const max = classifyConcentration(code, Math.max(...hourlyValues));
    pollutants[code] = {
      mean: mean.value,
      max: max.value,
      unit: CONCENTRATION_UNIT,
      band: mean.band,
      maxBand: max.band,
    };
  }
  return { date, eaqi, band, hourCount: readings.length, pollutants };
}

/** Returns one item per Zagreb date from `startDate` on that has any of the ascending `readings`. */
export function calculateTrend(readings: readonly AirReading[], startDate: string): AirTrendDay[] {
  const readingsByDate = new Map<string, AirReading[]>();
  for (const reading of readings) {
    const date = getMeasurementDate(Date.parse(reading.time));
    if (date >= startDate) readingsByDate.set(date, [...(readingsByDate.get(date) ?? []), reading]);
  }
  return [...readingsByDate].map(([date, dayReadings]) => summarizeDay(date, dayReadings));
}
