import type { Palette, PollenLevelName } from '@/theme/palette';

import type { BarFigure } from './statistics-text';

/** 55% opacity, so that the score line stands out against the pollen behind it. */
const POLLEN_BAR_ALPHA_HEX = '8C';

export function getPollenBarColor(levelName: PollenLevelName, palette: Palette): string {
  return palette.pollen[levelName].fill + POLLEN_BAR_ALPHA_HEX;
}

export function getFigureBarColor({ kind }: BarFigure, palette: Palette): string {
  return {
    symptom: palette.diary[4].fill,
    medication: palette.primary,
    high: palette.diary[5].fill,
    low: palette.diary[3].fill,
  }[kind];
}
