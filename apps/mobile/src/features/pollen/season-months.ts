import { monthsInYear } from 'date-fns/constants';

import type { Allergen, AllergenSeason, Climate } from '@/api/generated';
import type { Formatter } from '@/i18n/formatter';

export const MONTHS = Array.from({ length: monthsInYear }, (_, index) => index + 1);

/** Inclusive months from 1 to 12. */
interface MonthRange {
  start: number;
  end: number;
}

/** Without `climate`, returns the months of both climates, so that no season is understated. */
export function getSeason({ season }: Allergen, climate: Climate | undefined): AllergenSeason {
  if (climate) return season[climate];
  const mergeMonths = (key: keyof AllergenSeason): number[] =>
    MONTHS.filter((month) => Object.values(season).some((months) => months[key].includes(month)));
  return { seasonMonths: mergeMonths('seasonMonths'), peakMonths: mergeMonths('peakMonths') };
}

/** Returns the month (1 to 12) of `date` (YYYY-MM-DD). */
export function getMonthOfDate(date: string): number {
  return Number(date.slice(5, 7));
}

/** Returns 0 to 11: the months from `currentMonth` to the next occurrence of `month`. */
export function countMonthsUntil(month: number, currentMonth: number): number {
  return (month - currentMonth + monthsInYear) % monthsInYear;
}

/** Returns the first of `months` from `currentMonth` on, continuing into the next year. */
export function findNextMonth(months: readonly number[], currentMonth: number): number | undefined {
  const sortedMonths = MONTHS.filter((month) => months.includes(month));
  return sortedMonths.find((month) => month >= currentMonth) ?? sortedMonths[0];
}

/** Groups `months` into consecutive ranges within one calendar year. */
export function listMonthRanges(months: readonly number[]): MonthRange[] {
  const ranges: MonthRange[] = [];
  for (const month of MONTHS.filter((candidate) => months.includes(candidate))) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === month - 1) lastRange.end = month;
    else ranges.push({ start: month, end: month });
  }
  return ranges;
}

/** Returns text such as "May–Jun, Oct". A season across the new year is one range: "Nov–Apr". */
export function formatMonthRanges(
  months: readonly number[],
  formatMonth: Formatter['formatMonth'],
): string {
  const ranges = listMonthRanges(months);
  const [firstRange, ...laterRanges] = ranges;
  const lastRange = laterRanges.at(-1);
  if (firstRange?.start === 1 && lastRange?.end === monthsInYear) {
    lastRange.end = firstRange.end;
    ranges.shift();
  }
  return ranges
    .map(({ start, end }) => (start === end ? [start] : [start, end]))
    .map((limits) => limits.map((month) => formatMonth(month, 'short')).join('–'))
    .join(', ');
}
