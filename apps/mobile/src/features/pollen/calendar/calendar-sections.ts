import { monthsInYear } from 'date-fns/constants';

import type { Allergen, Climate } from '@/api/generated';
import { compareNames } from '@/i18n/text-search';

import { countMonthsUntil } from '../season-months';

const SECTION_KEYS = ['followed', 'current', 'upcoming', 'rare'] as const;

interface CalendarSection {
  key: (typeof SECTION_KEYS)[number];
  allergens: Allergen[];
}

/** Returns the non-empty sections, each sorted by how soon the season comes. */
export function buildCalendarSections(
  allergens: readonly Allergen[],
  followedAllergenIds: readonly string[],
  climate: Climate,
  currentMonth: number,
): CalendarSection[] {
  /** Returns 0 in season, and 12 for an allergen without a season in `climate`. */
  function countMonthsUntilSeason({ season }: Allergen): number {
    const monthCounts = season[climate].seasonMonths.map((month) =>
      countMonthsUntil(month, currentMonth),
    );
    return Math.min(monthsInYear, ...monthCounts);
  }

  function getSectionKey(allergen: Allergen): CalendarSection['key'] {
    const { seasonMonths } = allergen.season[climate];
    if (followedAllergenIds.includes(allergen.id)) return 'followed';
    if (seasonMonths.length === 0) return 'rare';
    return seasonMonths.includes(currentMonth) ? 'current' : 'upcoming';
  }

  const sortedAllergens = [...allergens].sort(
    (left, right) =>
      countMonthsUntilSeason(left) - countMonthsUntilSeason(right) ||
      compareNames(left.name, right.name),
  );
  return SECTION_KEYS.map((key) => ({
    key,
    allergens: sortedAllergens.filter((allergen) => getSectionKey(allergen) === key),
  })).filter((section) => section.allergens.length > 0);
}
