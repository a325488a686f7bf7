import { expect, it } from 'vitest';
import { buildKmz, renderPlacemark, renderRectangle } from '../../dev/air/kmz.js';
import { parseForecastKmz } from '../feeds/air-forecast-parser.js';
import { findCellValue } from './grid.js';

const { cells } = parseForecastKmz(
  buildKmz([
    renderPlacemark('Dobro<br/>1 µg/m³', renderRectangle([16, 44.98, 16.1, 44.99])),
    renderPlacemark('Dobro<br/>2 µg/m³', renderRectangle([16, 44.99, 16.1, 45])),
  ]),
);

it('takes the cell that contains the position', () => {
  expect(findCellValue(cells, { lon: 16.05, lat: 44.985 })).toBe(1);
});

it.each([
  [2.2, 45.02],
  [9.9, 45.089],
])('takes the nearest cell at %d km', (_distanceKm, lat) => {
  expect(findCellValue(cells, { lon: 16.05, lat })).toBe(2);
});

it('takes no cell at 10.1 km', () => {
  expect(findCellValue(cells, { lon: 16.05, lat: 45.091 })).toBeUndefined();
});
