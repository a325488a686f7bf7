import type { PollenLevel } from '../pollen/schemas.js';
import type { StoredSubscription } from './tables.js';

const EARLIEST_CLOCK_TIME = '07:00';

/** Returns the followed allergens of `todayLevels` that reach the threshold, highest first. */
export function findAlertLevels(
  { regionId, followedAllergenIds, pollenLevel }: StoredSubscription,
  todayLevels: readonly PollenLevel[],
  clockTime: string,
): PollenLevel[] {
  if (pollenLevel === null || clockTime < EARLIEST_CLOCK_TIME) return [];
  return todayLevels
    .filter(
      (row) =>
        row.regionId === regionId &&
        row.level >= pollenLevel &&
        followedAllergenIds.includes(row.allergenId),
    )
    .sort((left, right) => right.level - left.level);
}
