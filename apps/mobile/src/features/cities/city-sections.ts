import type { City } from '@/api/generated';
import { compareNames, matchesSearch, foldCaseAndDiacritics } from '@/i18n/text-search';

const LARGEST_CITY_COUNT = 10;

interface CitySection {
  key: 'results' | 'nearby' | 'largest' | 'other';
  data: City[];
}

/** Returns the cities of `cityIds` in that order, without unknown or repeated ids. */
export function selectCities(cities: readonly City[], cityIds: readonly string[]): City[] {
  return [...new Set(cityIds)].flatMap((id) => cities.filter((city) => city.id === id));
}

/** Names that start with `searchText` come first; each part is in Croatian order. */
function searchCities(cities: readonly City[], searchText: string): City[] {
  const prefix = foldCaseAndDiacritics(searchText);
  const getPriority = (city: City): number =>
    Number(foldCaseAndDiacritics(city.name).startsWith(prefix));
  return cities
    .filter((city) => matchesSearch(city.name, searchText))
    .sort(
      (left, right) =>
        getPriority(right) - getPriority(left) || compareNames(left.name, right.name),
    );
}

function groupCities(cities: readonly City[], nearbyCityIds: readonly string[]): CitySection[] {
  const citiesByPopulation = cities
    .filter((city) => !nearbyCityIds.includes(city.id))
    .sort((left, right) => right.population - left.population);
  const otherCities = citiesByPopulation
    .slice(LARGEST_CITY_COUNT)
    .sort((left, right) => compareNames(left.name, right.name));
  return [
    { key: 'nearby', data: selectCities(cities, nearbyCityIds) },
    { key: 'largest', data: citiesByPopulation.slice(0, LARGEST_CITY_COUNT) },
    { key: 'other', data: otherCities },
  ];
}

/** Returns the non-empty sections of the city list. No city appears twice. */
export function buildCitySections(
  cities: readonly City[],
  searchText: string,
  nearbyCityIds: readonly string[] = [],
): CitySection[] {
  const sections: CitySection[] =
    searchText.trim() === ''
      ? groupCities(cities, nearbyCityIds)
      : [{ key: 'results', data: searchCities(cities, searchText) }];
  return sections.filter((section) => section.data.length > 0);
}
