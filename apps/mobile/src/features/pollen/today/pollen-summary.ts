import type { Allergen, Climate, PollenLevel } from '@/api/generated';
import { shiftDate } from '@/time/calendar-date';
import { getZagrebDate } from '@/time/zagreb-time';

import { isPollenStale } from '../pollen-freshness';
import { listLevelsForDate } from '../pollen-order';
import { findNextMonth, getMonthOfDate, getSeason } from '../season-months';

/** From this level on, a warning is shown even if the data is stale or incomplete. */
const MIN_WARNING_LEVEL = 2;
/** Pollen reported this recently, or forecast, is in season whatever the calendar says. */
const RECENT_DAY_COUNT = 7;

interface LevelSummary {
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
  climate: Climate | undefined;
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
  const scopeAllergens = isFollowing ? followedAllergens : allergens;

  const highest = summarizeHighestLevel(todayLevels, scopeAllergens);
  if (highest && highest.level >= MIN_WARNING_LEVEL) return highest;
  if (isPollenStale(levels, now)) return { kind: 'stale' };
  if (todayLevels.length === 0) return { kind: 'noData' };

  const recentStartDate = shiftDate(today, -RECENT_DAY_COUNT);
  const recentLevels = levels.filter(({ date, level }) => date >= recentStartDate && level > 0);
  // Some plant is in season in every month, so the general season is defined by the peaks.
  const getMonths = (allergen: Allergen): number[] =>
    getSeason(allergen, climate)[isFollowing ? 'seasonMonths' : 'peakMonths'];
  const activeAllergens = scopeAllergens.filter(
    (allergen) => getMonths(allergen).includes(month) || hasLevel(recentLevels, allergen),
  );

  const startMonth = findNextMonth(scopeAllergens.flatMap(getMonths), month);
  if (activeAllergens.length === 0 && startMonth) return { kind: 'offSeason', startMonth };
  if (!highest) return { kind: 'notReported' };

  const unreportedAllergens = activeAllergens.filter(
    (allergen) => !hasLevel(todayLevels, allergen),
  );
  const isPartlyReported = isFollowing && unreportedAllergens.length > 0;
  return isPartlyReported ? { kind: 'partlyReported', unreportedAllergens } : highest;
}
