import type { CityReading } from '@/features/air/city/monitored-cities';
import { compareNames } from '@/i18n/text-search';

export const RANKING_ORDERS = ['bestFirst', 'worstFirst'] as const;

export type RankingOrder = (typeof RANKING_ORDERS)[number];

export interface RankingEntry extends CityReading {
  /** Only a fresh city has one. Rank 1 is the cleanest city in either order. */
  rank?: number;
}

export interface RankingSection {
  key: 'fresh' | 'stale' | 'missing';
  data: RankingEntry[];
}

/** Returns the fresh, stale and missing cities as sections, without the empty ones. */
export function rankCities(cities: readonly CityReading[], order: RankingOrder): RankingSection[] {
  const compareCityNames = (left: CityReading, right: CityReading): number =>
    compareNames(left.city.name, right.city.name);

  const rankedCities = cities
    .flatMap(({ city, current }) => (current && !current.isStale ? { city, current } : []))
    .sort(
      (left, right) =>
        left.current.reading.eaqi - right.current.reading.eaqi ||
        left.current.reading.bandPosition - right.current.reading.bandPosition ||
        compareCityNames(left, right),
    )
    .map((entry, index) => ({ ...entry, rank: index + 1 }));

  const sections: RankingSection[] = [
    { key: 'fresh', data: order === 'bestFirst' ? rankedCities : rankedCities.reverse() },
    { key: 'stale', data: cities.filter(({ current }) => current?.isStale).sort(compareCityNames) },
    { key: 'missing', data: cities.filter(({ current }) => !current).sort(compareCityNames) },
  ];
  return sections.filter((section) => section.data.length > 0);
}
