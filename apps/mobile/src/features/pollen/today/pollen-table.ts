import type { Allergen, PollenLevel } from '@/api/generated';
import { shiftDate } from '@/time/calendar-date';

import { findNewestMeasuredDate } from '../pollen-freshness';
import { sortPollenLevels } from '../pollen-order';

const FORECAST_DAY_OFFSETS = [0, 1, 2];
/** Sorts an allergen that is not reported below one at level 0. */
const UNREPORTED_SORT_LEVEL = -1;

export interface PollenColumn {
  date: string;
  source: 'measured' | 'forecast' | 'missing';
}

export interface PollenRow {
  allergen: Allergen;
  /** One item per column; undefined where the allergen is not reported. */
  levels: (PollenLevel | undefined)[];
}

interface PollenTable {
  columns: PollenColumn[];
  followedRows: PollenRow[];
  otherRows: PollenRow[];
}

/** Today and the next two days, or the newest measured date when `levels` end before today. */
function listColumnDates(levels: readonly PollenLevel[], today: string): string[] {
  if (levels.some((level) => level.date >= today)) {
    return FORECAST_DAY_OFFSETS.map((dayOffset) => shiftDate(today, dayOffset));
  }
  const measuredDate = findNewestMeasuredDate(levels);
  return measuredDate ? [measuredDate] : [];
}

function buildColumn(levels: readonly PollenLevel[], date: string): PollenColumn {
  const dateLevels = levels.filter((level) => level.date === date);
  if (dateLevels.length === 0) return { date, source: 'missing' };
  return { date, source: dateLevels.some((level) => level.measured) ? 'measured' : 'forecast' };
}

/** Every followed allergen has a row; any other has one only if a column reports it. */
export function buildPollenTable(
  levels: readonly PollenLevel[],
  allergens: readonly Allergen[],
  followedAllergenIds: readonly string[],
  today: string,
): PollenTable {
  const dates = listColumnDates(levels, today);
  const unsortedRows = allergens.map((allergen) => {
    const rowLevels = dates.map((date) =>
      levels.find((level) => level.allergenId === allergen.id && level.date === date),
    );
    const level = rowLevels[0]?.level ?? UNREPORTED_SORT_LEVEL;
    return { allergen, levels: rowLevels, allergenId: allergen.id, level };
  });
  const rows = sortPollenLevels(unsortedRows, followedAllergenIds);
  const isFollowed = (row: PollenRow): boolean => followedAllergenIds.includes(row.allergen.id);
  return {
    columns: dates.map((date) => buildColumn(levels, date)),
    followedRows: rows.filter(isFollowed),
    otherRows: rows.filter((row) => !isFollowed(row) && row.levels.some(Boolean)),
  };
}
