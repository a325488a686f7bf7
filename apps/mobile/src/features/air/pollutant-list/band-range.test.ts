import { pollutantScales } from '@test/fixtures';

import { createAirText } from '../air-text';
import { formatBandRange } from './band-range';

it.each([
  ['good', 'en', '0–10 µg/m³'],
  ['fair', 'en', '10.1–20 µg/m³'],
  ['very_poor', 'hr', '50,1–75 µg/m³'],
  ['extremely_poor', 'en', 'above 75 µg/m³'],
])('formats the PM2.5 range of %s in %s', (band, language, expected) => {
  expect(formatBandRange(pollutantScales[0], band, createAirText(language))).toBe(expected);
});
