import type { Allergen, PollenLevel, PollenRegion } from '@/api/generated';
import { findNewestMeasuredDate, isPollenStale } from '@/features/pollen/pollen-freshness';
import { listLevelsForDate } from '@/features/pollen/pollen-order';
import { getZagrebDate } from '@/time/zagreb-time';

export interface RegionPollen {
  region: PollenRegion;
  /** In descending order of level. */
  todayLevels: PollenLevel[];
  /** Undefined when nothing is reported for today, which differs from level 0. */
  highestLevel: number | undefined;
  source: 'measured' | 'forecast' | 'none';
  lastMeasuredDate: string | undefined;
  isStale: boolean;
}

function getSource(levels: readonly PollenLevel[]): RegionPollen['source'] {
  if (levels.length === 0) return 'none';
  return levels.some((level) => level.measured) ? 'measured' : 'forecast';
}

export function summarizeRegion(
  region: PollenRegion,
  nationalLevels: readonly PollenLevel[],
  now: number,
): RegionPollen {
  const levels = nationalLevels.filter((level) => level.regionId === region.id);
  const todayLevels = listLevelsForDate(levels, getZagrebDate(now));
  return {
    region,
    todayLevels,
    highestLevel: todayLevels[0]?.level,
    source: getSource(todayLevels),
    lastMeasuredDate: findNewestMeasuredDate(levels),
    isStale: isPollenStale(levels, now),
  };
}

export interface RegionAllergen {
  allergen: Allergen;
  isFollowed: boolean;
  /** Undefined when the allergen is not reported. */
  todayLevel: PollenLevel | undefined;
}

/** Lists every followed allergen and then the other reported ones, in the order of `todayLevels`. */
export function listRegionAllergens(
  todayLevels: readonly PollenLevel[],
  allergens: readonly Allergen[],
  followedAllergenIds: readonly string[],
): RegionAllergen[] {
  const reportedIds = todayLevels.map((level) => level.allergenId);
  const rows = [...new Set([...reportedIds, ...followedAllergenIds])]
    .flatMap((id) => allergens.filter((allergen) => allergen.id === id))
    .map((allergen) => ({
      allergen,
      isFollowed: followedAllergenIds.includes(allergen.id),
      todayLevel: todayLevels.find((level) => level.allergenId === allergen.id),
    }));
  return [...rows.filter((row) => row.isFollowed), ...rows.filter((row) => !row.isFollowed)];
}
