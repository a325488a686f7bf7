import { expect, it } from 'vitest';
import { CITIES, getCity } from './catalog.js';

it('has 134 cities, of which 29 are monitored', () => {
  expect(CITIES).toHaveLength(134);
  expect(CITIES.filter(({ monitored }) => monitored)).toHaveLength(29);
});

it('sorts cities in Croatian order', () => {
  const expected = ['Crikvenica', 'Čabar', 'Dubrovnik', 'Đakovo', 'Zagreb', 'Županja'];
  expect(CITIES.map(({ name }) => name).filter((name) => expected.includes(name))).toEqual(
    expected,
  );
});

it.each([
  ['a monitored city', 'zagreb', 'zagreb'],
  ['a city within 40 km of a monitored one', 'cakovec', 'varazdin'],
  ['a city beyond 40 km', 'knin', null],
])('chooses the air city of %s', (_name, cityId, airCityId) => {
  expect(getCity(cityId).airCityId).toBe(airCityId);
});

it("names the pollen station of a city's region", () => {
  expect(getCity('rijeka').pollenStationName).toBe('Pula');
});
