import { MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';
import { sortPollenLevels } from '@/features/pollen/pollen-order';

import type { PollenCopy } from './day-conditions';

const MIN_MAIN_POLLEN_COUNT = 2;

/** An item without `level` is a followed allergen that was not reported. */
export type ListedPollen = PollenCopy | Pick<PollenCopy, 'allergenId'>;

/** Returns the followed allergens, the unreported ones included, and then the others. */
export function listAllPollen(
  pollen: readonly PollenCopy[],
  followedIds: readonly string[],
): ListedPollen[] {
  const sortedPollen = sortPollenLevels(pollen, followedIds);
  const unreportedIds = followedIds.filter((id) => !pollen.some((copy) => copy.allergenId === id));
  return [
    ...sortedPollen.filter(({ allergenId }) => followedIds.includes(allergenId)),
    ...unreportedIds.map((allergenId) => ({ allergenId })),
    ...sortedPollen.filter(({ allergenId }) => !followedIds.includes(allergenId)),
  ];
}

/** Returns the reported followed allergens and every high one, filled up with the next strongest. */
export function listMainPollen(
  pollen: readonly PollenCopy[],
  followedIds: readonly string[],
): ListedPollen[] {
  return sortPollenLevels(pollen, followedIds).filter(
    ({ allergenId, level }, index) =>
      followedIds.includes(allergenId) ||
      level === MAX_POLLEN_LEVEL ||
      index < MIN_MAIN_POLLEN_COUNT,
  );
}
