import { sortPollenLevels } from '@/features/pollen/pollen-order';

import { coversFullDay, type PollenCopy } from '../conditions/day-conditions';
import { SYMPTOMS, type DiaryEntry, type Symptom } from '../diary-entry';

export const MIN_GROUP_DAY_COUNT = 3;
/** Both are "moderate". */
const MIN_HIGH_POLLEN_LEVEL = 2;
const MIN_HIGH_AIR_INDEX = 3;

interface DayGroup {
  dayCount: number;
  /** Rounded half up to one decimal. */
  meanScore: number;
}

export interface ScoreComparison {
  /** Null for the air. */
  allergenId: string | null;
  /** Null when either group has fewer than MIN_GROUP_DAY_COUNT days. */
  groups: { high: DayGroup; low: DayGroup } | null;
}

export interface DiaryStatistics extends DayGroup {
  symptomFreeDayCount: number;
  medicationDayCount: number;
  symptomCounts: { symptom: Symptom; dayCount: number }[];
  comparisons: ScoreComparison[];
  /** The days in the air comparison on which particles were not measured. */
  partialAirDayCount: number;
}

/** Returns the measured level of `allergenId`; without it, the strongest measured level. */
export function findMeasuredPollen(entry: DiaryEntry, allergenId?: string): PollenCopy | undefined {
  const candidates = entry.conditions.pollen.filter(
    (pollen) => pollen.measured && (allergenId === undefined || pollen.allergenId === allergenId),
  );
  return sortPollenLevels(candidates, [])[0];
}

/** Returns the measured followed allergens, then the others that reached a high day. */
export function listRelevantAllergenIds(
  entries: readonly DiaryEntry[],
  followedAllergenIds: readonly string[],
): string[] {
  const peakLevels = new Map<string, number>();
  const pollenCopies = entries.flatMap(({ conditions }) => conditions.pollen);
  for (const { allergenId, level, measured } of pollenCopies) {
    if (measured) peakLevels.set(allergenId, Math.max(level, peakLevels.get(allergenId) ?? 0));
  }
  const relevantPeaks = [...peakLevels]
    .map(([allergenId, level]) => ({ allergenId, level }))
    .filter(
      ({ allergenId, level }) =>
        level >= MIN_HIGH_POLLEN_LEVEL || followedAllergenIds.includes(allergenId),
    );
  return sortPollenLevels(relevantPeaks, followedAllergenIds).map(({ allergenId }) => allergenId);
}

/** Returns the followed allergen with the highest measured level. */
export function findMainAllergenId(
  entries: readonly DiaryEntry[],
  followedAllergenIds: readonly string[],
): string | undefined {
  return listRelevantAllergenIds(entries, followedAllergenIds).find((id) =>
    followedAllergenIds.includes(id),
  );
}

function summarizeGroup(entries: readonly DiaryEntry[]): DayGroup {
  const scoreSum = entries.reduce((sum, entry) => sum + entry.score, 0);
  return { dayCount: entries.length, meanScore: Math.round((10 * scoreSum) / entries.length) / 10 };
}

/** A day whose level is undefined belongs to neither group. */
function compareGroups(
  entries: readonly DiaryEntry[],
  minHighLevel: number,
  getLevel: (entry: DiaryEntry) => number | undefined,
): ScoreComparison['groups'] {
  const highEntries: DiaryEntry[] = [];
  const lowEntries: DiaryEntry[] = [];
  for (const entry of entries) {
    const level = getLevel(entry);
    if (level !== undefined) (level >= minHighLevel ? highEntries : lowEntries).push(entry);
  }
  if (Math.min(highEntries.length, lowEntries.length) < MIN_GROUP_DAY_COUNT) return null;
  return { high: summarizeGroup(highEntries), low: summarizeGroup(lowEntries) };
}

function getFullDayAirIndex({ conditions: { air } }: DiaryEntry): number | undefined {
  return air && coversFullDay(air) ? air.eaqi : undefined;
}

/** `entries` must not be empty. A day without an entry is unknown and enters no figure. */
export function calculateStatistics(
  entries: readonly DiaryEntry[],
  followedAllergenIds: readonly string[],
): DiaryStatistics {
  const pollenComparisons = listRelevantAllergenIds(entries, followedAllergenIds).map(
    (allergenId) => ({
      allergenId,
      groups: compareGroups(
        entries,
        MIN_HIGH_POLLEN_LEVEL,
        (entry) => findMeasuredPollen(entry, allergenId)?.level,
      ),
    }),
  );
  const countDays = (predicate: (entry: DiaryEntry) => boolean): number =>
    entries.filter(predicate).length;
  return {
    ...summarizeGroup(entries),
    symptomFreeDayCount: countDays(({ score, symptoms }) => score === 0 && symptoms.length === 0),
    medicationDayCount: countDays(({ medication }) => medication),
    partialAirDayCount: countDays(
      ({ conditions: { air } }) => air !== null && coversFullDay(air) && air.partial,
    ),
    symptomCounts: SYMPTOMS.map((symptom) => ({
      symptom,
      dayCount: countDays(({ symptoms }) => symptoms.includes(symptom)),
    })).sort((left, right) => right.dayCount - left.dayCount),
    comparisons: [
      ...pollenComparisons,
      { allergenId: null, groups: compareGroups(entries, MIN_HIGH_AIR_INDEX, getFullDayAirIndex) },
    ],
  };
}
