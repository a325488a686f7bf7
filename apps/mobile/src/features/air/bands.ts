import type { Band } from '@/api/generated';
import { zBand } from '@/api/generated/zod.gen';
import type { Palette, Tone } from '@/theme/palette';

/** Best first. */
export const BANDS: readonly Band[] = zBand.options;

export function getEaqi(band: Band): number {
  return BANDS.indexOf(band) + 1;
}

/** A missing or stale value is grey. */
export function getBandTone(palette: Palette, band: Band | undefined, isStale = false): Tone {
  return band && !isStale ? palette.air[band] : palette.neutral;
}

/** For thin segments, where the usual grey of a stale value would look like the empty track. */
export function getMeterTone(palette: Palette, band: Band | undefined, isStale: boolean): Tone {
  if (!isStale) return getBandTone(palette, band);
  return { ...palette.neutral, fill: palette.controlBorder, outline: palette.controlBorder };
}
