export function createTrendDay(date, overrides = {}) {
  return {
    date,
    eaqi: 3,
    band: 'moderate',
    hourCount: 24,
    pollutants: {
      'PM2.5': { mean: 20.3, max: 41.7, unit: 'µg/m³', band: 'moderate', maxBand: 'poor' },
    },
    ...overrides,
  };
}

/** Yesterday, today and the next two days. */
export function createForecast({ cityId }) {
  return [
    ['2026-08-27', 5, 'very_poor'],
    ['2026-08-28', 4, 'poor'],
    ['2026-08-29', 3, 'moderate'],
    ['2026-08-30', 1, 'good'],
  ].map(([date, maxEaqi, eaqiBand]) => ({ cityId, date, maxEaqi, eaqiBand, mainPollutant: 'O3' }));
}
