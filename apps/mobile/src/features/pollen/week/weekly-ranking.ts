import { daysInWeek } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Allergen, PollenLevel, PollenRegion } from '@/api/generated';
import { compareNames } from '@/i18n/text-search';
import { listDatesEndingAt, shiftDate } from '@/time/calendar-date';

import { isPollenStale } from '../pollen-freshness';

export interface HighestLevel {
  level: number;
  /** False when only a forecast reaches `level`. */
  measured: boolean;
  /** The counts cover the rows at `level` only. */
  regionDayCount: number;
  regionCount: number;
  dayCount: number;
}

export interface WeeklyRankingEntry extends HighestLevel {
  allergen: Allergen;
  /** Monday to Sunday. `highest` is undefined for an unreported or future date. */
  days: { date: string; highest: HighestLevel | undefined }[];
}

export function getWeekStartDate(today: string): string {
  return shiftDate(today, 1 - getISODay(parseISO(today)));
}

function findHighestLevel(levels: readonly PollenLevel[]): HighestLevel | undefined {
  if (levels.length === 0) return undefined;
  const level = Math.max(...levels.map((row) => row.level));
  const rows = levels.filter((row) => row.level === level);
  return {
    level,
    measured: rows.some((row) => row.measured),
    regionDayCount: rows.length,
    regionCount: new Set(rows.map((row) => row.regionId)).size,
    dayCount: new Set(rows.map((row) => row.date)).size,
  };
}

/** Ranks the allergens reported from Monday to `today` by highest level, then by region-days at it. */
export function rankWeeklyPollen(
  levels: readonly PollenLevel[],
  allergens: readonly Allergen[],
  today: string,
): WeeklyRankingEntry[] {
  const startDate = getWeekStartDate(today);
  const weekDates = listDatesEndingAt(shiftDate(startDate, daysInWeek - 1), daysInWeek);
  const weekLevels = levels.filter(({ date }) => date >= startDate && date <= today);

  return allergens
    .flatMap((allergen) => {
      const allergenLevels = weekLevels.filter(({ allergenId }) => allergenId === allergen.id);
      const highest = findHighestLevel(allergenLevels);
      if (!highest) return [];
      const days = weekDates.map((date) => ({
        date,
        highest: findHighestLevel(allergenLevels.filter((level) => level.date === date)),
      }));
      return [{ ...highest, allergen, days }];
    })
    .sort(
      (left, right) =>
        right.level - left.level ||
        right.regionDayCount - left.regionDayCount ||
        compareNames(left.allergen.name, right.allergen.name),
    );
}

/** Returns the regions whose levels are stale or missing, which a national ranking understates. */
export function listOutdatedRegions(
  regions: readonly PollenRegion[],
  levels: readonly PollenLevel[],
  now: number,
): PollenRegion[] {
  return regions.filter((region) => {
    const regionLevels = levels.filter((level) => level.regionId === region.id);
    return regionLevels.length === 0 || isPollenStale(regionLevels, now);
  });
}
