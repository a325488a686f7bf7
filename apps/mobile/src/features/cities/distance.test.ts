import { cities } from '@test/fixtures';

import { calculateDistanceKm, sortByDistance } from './distance';

it('measures 111.2 km for one degree of latitude', () => {
  expect(calculateDistanceKm({ lat: 45, lon: 16 }, { lat: 46, lon: 16 })).toBeCloseTo(111.2, 1);
});

it('measures 78.6 km for one degree of longitude at 45° north', () => {
  expect(calculateDistanceKm({ lat: 45, lon: 16 }, { lat: 45, lon: 17 })).toBeCloseTo(78.6, 1);
});

it('sorts the nearest city first', () => {
  const sortedIds = sortByDistance(cities, { lat: 43.5, lon: 16.45 }).map((city) => city.id);
  expect(sortedIds.slice(0, 3)).toEqual(['split', 'solin', 'imotski']);
});
