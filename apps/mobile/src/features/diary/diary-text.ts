import type { TFunction } from 'i18next';

import type { Allergen } from '@/api/generated';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { capitalizeText, type Formatter } from '@/i18n/formatter';
import { joinPhrases } from '@/i18n/phrases';

import { coversFullDay, type AirCopy, type PollenCopy } from './conditions/day-conditions';
import type { Period } from './diary-dates';
import type { DiaryEntry } from './diary-entry';

/** What screens and the report need to describe an entry in one language. */
export interface TextContext extends Formatter {
  t: TFunction<['diary', 'common']>;
  allergens: readonly Pick<Allergen, 'id' | 'name'>[];
}

export function getAllergenName(allergenId: string, { allergens }: TextContext): string {
  const name = allergens.find(({ id }) => id === allergenId)?.name;
  return name ?? capitalizeText(allergenId.replaceAll('-', ' '));
}

/** Returns "Sneezing, itchy eyes", or an empty string. */
export function formatSymptoms({ symptoms }: DiaryEntry, { t }: TextContext): string {
  return capitalizeText(symptoms.map((id) => t(`symptom.${id}`).toLowerCase()).join(', '));
}

export function formatPollen(pollen: PollenCopy, context: TextContext): string {
  const { t } = context;
  const allergen = getAllergenName(pollen.allergenId, context);
  const level = t(`common:pollenLevel.${getPollenLevelName(pollen.level)}`).toLowerCase();
  return joinPhrases([
    t('conditions.pollen', { allergen, level }),
    !pollen.measured && t('conditions.forecast'),
  ]);
}

/** Appends to `label` what limits `air` as a measure of the day in the city `entryCityId`. */
export function qualifyAirLabel(
  label: string,
  air: AirCopy,
  entryCityId: string | null,
  { t }: TextContext,
): string {
  return joinPhrases([
    label,
    air.cityId !== entryCityId && air.cityName,
    !coversFullDay(air) && t('conditions.partOfDay'),
    air.partial && t('common:particlesNotMeasured'),
  ]);
}

export function formatMonthTitle(month: string, { formatDate }: Formatter): string {
  return formatDate(`${month}-01`, 'month');
}

/** Formats `months` (YYYY-MM) for the middle of a sentence, where Croatian writes them in lower case. */
export function formatMonthList(
  months: readonly string[],
  { t, formatMonth }: TextContext,
): string {
  return months
    .map((month) =>
      t('monthInSentence', {
        month: formatMonth(Number(month.slice(5)), 'long'),
        year: month.slice(0, 4),
      }),
    )
    .join(', ');
}

export function formatPeriod({ startDate, endDate }: Period, { formatDate }: Formatter): string {
  return `${formatDate(startDate, 'withYear')} – ${formatDate(endDate, 'withYear')}`;
}

/** Returns "Friday, 28 August", with the year when it is not that of `today`. */
export function formatEntryDate(date: string, today: string, { formatDate }: Formatter): string {
  if (date.slice(0, 4) === today.slice(0, 4)) return formatDate(date, 'withWeekday');
  return `${formatDate(date, 'weekday')}, ${formatDate(date, 'withYear')}`;
}
