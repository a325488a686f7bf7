import { compareNames } from '@/i18n/text-search';

import type { CityReading } from './monitored-cities';

export const RANKING_ORDERS = ['bestFirst', 'worstFirst'] as const;

export type RankingOrder = (typeof RANKING_ORDERS)[number];

/** Only a fresh city has a `rank`. Rank 1 is the cleanest city in either order. */
export type RankingEntry = CityReading & { rank?: number };

export interface RankingSection {
  key: CityReading['status'];
  data: RankingEntry[];
}

/** Returns the fresh, stale and missing cities as sections, without the empty ones. */
export function rankCities(cities: readonly CityReading[], order: RankingOrder): RankingSection[] {
  const compareCityNames = (left: CityReading, right: CityReading): number =>
    compareNames(left.city.name, right.city.name);
  const listByName = (status: CityReading['status']): CityReading[] =>
    cities.filter((city) => city.status === status).sort(compareCityNames);

  const rankedCities = cities
    .filter((city) => city.status === 'fresh')
    .sort(
      (left, right) =>
        left.reading.eaqi - right.reading.eaqi ||
        left.reading.bandPosition - right.reading.bandPosition ||
        compareCityNames(left, right),
    )
    .map((city, index) => ({ ...city, rank: index + 1 }));

  const sections: RankingSection[] = [
    { key: 'fresh', data: order === 'bestFirst' ? rankedCities : rankedCities.reverse() },
    { key: 'stale', data: listByName('stale') },
    { key: 'missing', data: listByName('missing') },
  ];
  return sections.filter((section) => section.data.length > 0);
}
