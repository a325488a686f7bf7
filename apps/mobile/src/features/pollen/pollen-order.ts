import type { PollenLevel } from '@/api/generated';

/** Sorts followed allergens first, each part by descending level. The id breaks ties. */
export function sortPollenLevels<Level extends Pick<PollenLevel, 'allergenId' | 'level'>>(
  levels: readonly Level[],
  followedAllergenIds: readonly string[],
): Level[] {
  const getPriority = ({ allergenId }: Level): number =>
    Number(followedAllergenIds.includes(allergenId));
  return [...levels].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      right.level - left.level ||
      (left.allergenId < right.allergenId ? -1 : 1),
  );
}

/** Returns the measured and forecast levels of `date` (YYYY-MM-DD) in `sortPollenLevels` order. */
export function listLevelsForDate(
  levels: readonly PollenLevel[],
  date: string,
  followedAllergenIds: readonly string[] = [],
): PollenLevel[] {
  return sortPollenLevels(
    levels.filter((level) => level.date === date),
    followedAllergenIds,
  );
}
