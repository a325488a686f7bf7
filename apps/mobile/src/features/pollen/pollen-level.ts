import type { PollenLevelName } from '@/theme/palette';

export const MAX_POLLEN_LEVEL = 3;

export const POLLEN_LEVEL_NAMES: readonly PollenLevelName[] = ['none', 'low', 'moderate', 'high'];

export function getPollenLevelName(level: number): PollenLevelName {
  const name = POLLEN_LEVEL_NAMES[level];
  if (!name) throw new RangeError(`level must be an integer from 0 to 3, received ${level}.`);
  return name;
}
