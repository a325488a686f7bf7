import type { Palette } from '@/theme/palette';

import type { BarFigure } from './statistics-text';

export function getBarColor({ kind }: BarFigure, palette: Palette): string {
  return {
    symptom: palette.diary[4].fill,
    medication: palette.primary,
    high: palette.diary[5].fill,
    low: palette.diary[3].fill,
  }[kind];
}
