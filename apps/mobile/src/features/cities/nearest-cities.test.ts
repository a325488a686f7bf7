import { cities } from '@test/fixtures';

import { findNearestCities } from './nearest-cities';

const findCitiesNear = (lat, lon) =>
  findNearestCities(cities, { status: 'found', coordinates: { lat, lon } });

it('returns the ids of the three nearest cities and nothing else', () => {
  expect(findCitiesNear(43.5, 16.45)).toEqual({
    status: 'found',
    cityIds: ['split', 'solin', 'imotski'],
  });
});

it('suggests a city that is 99 km away', () => {
  expect(findCitiesNear(47.27, 16.43).cityIds[0]).toBe('cakovec');
});

it('reports a position 101 km from the nearest city as abroad', () => {
  expect(findCitiesNear(47.29, 16.43)).toEqual({ status: 'abroad' });
});
