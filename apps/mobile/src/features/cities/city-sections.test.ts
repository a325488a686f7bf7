import { cities } from '@test/fixtures';

import { buildCitySections } from './city-sections';

const createCities = (names, population = 1000) =>
  names.map((name) => ({ id: name, name, population }));
const listNames = (section) => section.data.map((city) => city.name);

it('lists the largest cities first before any typing', () => {
  const [firstSection] = buildCitySections([...cities].reverse(), '');
  expect(listNames(firstSection).slice(0, 3)).toEqual(['Zagreb', 'Split', 'Osijek']);
});

it('lists the cities after the ten largest in Croatian order', () => {
  const smallCities = createCities(['Županja', 'Čazma', 'Zlatar', 'Đurđevac', 'Cres', 'Drniš']);
  const sections = buildCitySections(
    [...smallCities, ...createCities([...'ABCDEFGHIJ'], 50_000)],
    '',
  );
  expect(listNames(sections[1])).toEqual([
    'Cres',
    'Čazma',
    'Drniš',
    'Đurđevac',
    'Zlatar',
    'Županja',
  ]);
});

it.each([
  ['cak', 'Čakovec'],
  ['ČAK', 'Čakovec'],
  ['dakovo', 'Đakovo'],
  ['djakovo', 'Đakovo'],
  [' varazdin ', 'Varaždin'],
])('finds "%s" as %s', (searchText, expectedName) => {
  expect(buildCitySections(cities, searchText).flatMap(listNames)).toEqual([expectedName]);
});

it('lists names that start with the search text before other matches', () => {
  const [results] = buildCitySections(createCities(['Gospić', 'Split']), 'sp');
  expect(listNames(results)).toEqual(['Split', 'Gospić']);
});

it('has no section when nothing matches', () => {
  expect(buildCitySections(cities, '.*')).toEqual([]);
});

it('moves the nearby cities to the top, nearest first', () => {
  const names = buildCitySections(cities, '', ['solin', 'split']).flatMap(listNames);
  expect(names.slice(0, 4)).toEqual(['Solin', 'Split', 'Zagreb', 'Osijek']);
});
