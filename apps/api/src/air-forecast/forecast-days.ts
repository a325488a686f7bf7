import { classifyConcentration, findWorstValue, getEaqi } from '../air/scale.js';
import type { AirForecastDay } from '../air/schemas.js';
import type { ForecastValue } from './repository.js';

/** Returns one item per date of a city's `values`, with the band of its worst pollutant. */
export function calculateForecastDays(
  cityId: string,
  values: readonly ForecastValue[],
): AirForecastDay[] {
  return [...new Set(values.map(({ date }) => date))].flatMap((date) => {
    const worst = findWorstValue(
      values
        .filter((row) => row.date === date)
        .map(({ pollutant, value }) => classifyConcentration(pollutant, value)),
    );
    if (!worst) return [];
    const { band, pollutant } = worst;
    return { cityId, date, eaqiBand: band, maxEaqi: getEaqi(band), mainPollutant: pollutant };
  });
}
