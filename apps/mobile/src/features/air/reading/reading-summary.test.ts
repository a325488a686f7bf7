import { createReading, NOW } from '@test/fixtures';

import { createAirText } from '../air-text';
import { summarizeReading } from './reading-summary';

it.each([
  ['Out of date', {}, true],
  ['Particles not measured', { partial: true }, false],
  ['Much worse in the last hour', { lastHour: { PM10: { value: 80, band: 'poor' } } }, false],
])('qualifies the band with "%s"', (expectedQualifier, overrides, isStale) => {
  const current = { reading: createReading(overrides), isStale };
  expect(summarizeReading(current, Date.parse(NOW), createAirText('en'))).toBe(
    `Fair · today at 08:00\n${expectedQualifier}`,
  );
});
