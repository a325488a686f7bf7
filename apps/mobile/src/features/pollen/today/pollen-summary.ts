import type { Allergen, Climate, PollenLevel } from '@/api/generated';
import { getZagrebDate } from '@/time/zagreb-time';

import { isPollenStale } from '../pollen-freshness';
import { listLevelsForDate } from '../pollen-order';
import { findNextMonth, getMonthOfDate } from '../season-months';

/** From this level on, a warning is shown even if the data is stale or incomplete. */
const MIN_WARNING_LEVEL = 2;

export interface LevelSummary {
  kind: 'level';
  level: number;
  measured: boolean;
  /** The allergens at `level`. */
  allergens: Allergen[];
}

export type PollenSummary =
  | LevelSummary
  | { kind: 'stale' | 'noData' | 'notReported' }
  | { kind: 'partlyReported'; unreportedAllergens: Allergen[] }
  | { kind: 'offSeason'; startMonth: number };

interface SummaryInput {
  /** The levels of one region. */
  levels: readonly PollenLevel[];
  allergens: readonly Allergen[];
  followedAllergenIds: readonly string[];
  climate: Climate;
  now: number;
}

function hasLevel(levels: readonly PollenLevel[], allergen: Allergen): boolean {
  return levels.some((level) => level.allergenId === allergen.id);
}

function summarizeHighestLevel(
  todayLevels: readonly PollenLevel[],
  allergens: readonly Allergen[],
): LevelSummary | undefined {
  const levels = todayLevels.filter(({ allergenId }) =>
    allergens.some(({ id }) => id === allergenId),
  );
  if (levels.length === 0) return undefined;
  const highestLevel = Math.max(...levels.map(({ level }) => level));
  const highestLevels = levels.filter(({ level }) => level === highestLevel);
  return {
    kind: 'level',
    level: highestLevel,
    measured: highestLevels.some((level) => level.measured),
    allergens: allergens.filter((allergen) => hasLevel(highestLevels, allergen)),
  };
}

/**
 * Decides the headline for the followed allergens, or for all allergens when none is followed.
 * A level below MIN_WARNING_LEVEL is the headline only if no stale or missing value could hide more.
 */
export function summarizePollen(input: SummaryInput): PollenSummary {
  const { levels, allergens, followedAllergenIds, climate, now } = input;
  const today = getZagrebDate(now);
  const month = getMonthOfDate(today);
  const todayLevels = listLevelsForDate(levels, today);
  const followedAllergens = allergens.filter(({ id }) => followedAllergenIds.includes(id));
  const isFollowing = followedAllergens.length > 0;

  const highest = summarizeHighestLevel(todayLevels, isFollowing ? followedAllergens : allergens);
  if (highest && highest.level >= MIN_WARNING_LEVEL) return highest;
  if (isPollenStale(levels, now)) return { kind: 'stale' };
  if (todayLevels.length === 0) return { kind: 'noData' };

  // Some plant is in season in every month, so the general season is defined by the peaks.
  const seasonMonths = isFollowing
    ? followedAllergens.flatMap(({ season }) => season[climate].seasonMonths)
    : allergens.flatMap(({ season }) => season[climate].peakMonths);
  const startMonth = findNextMonth(seasonMonths, month);
  const isPollenPresent = highest !== undefined && highest.level > 0;
  if (!isPollenPresent && startMonth && startMonth !== month)
    return { kind: 'offSeason', startMonth };
  if (!highest) return { kind: 'notReported' };

  const unreportedAllergens = followedAllergens.filter(
    (allergen) =>
      allergen.season[climate].seasonMonths.includes(month) && !hasLevel(todayLevels, allergen),
  );
  return unreportedAllergens.length > 0 ? { kind: 'partlyReported', unreportedAllergens } : highest;
}
