import { createReading } from '@test/fixtures';

import { findSpike } from './spike';

it.each([
  [1, 'moderate', false],
  [2, 'poor', true],
  [3, 'poor', false],
  [3, 'very_poor', true],
  [4, 'extremely_poor', true],
  [5, 'extremely_poor', false],
])('index %d with a %s last hour has spike = %s', (eaqi, band, expected) => {
  const reading = createReading({ eaqi, lastHour: { PM10: { value: 1, band } } });
  expect(findSpike(reading) !== undefined).toBe(expected);
});

it('returns the pollutant with the worst band', () => {
  const lastHour = {
    'PM2.5': { value: 40, band: 'poor' },
    PM10: { value: 120, band: 'very_poor' },
  };
  expect(findSpike(createReading({ lastHour }))).toEqual({ code: 'PM10', ...lastHour.PM10 });
});
