import { POLLEN_LEVEL_NAMES } from '@/features/pollen/pollen-level';
import type { Palette } from '@/theme/palette';

import type { TextContext } from '../diary-text';
import { getPollenBarColor } from './bar-color';

interface LegendItem {
  label: string;
  color: string;
  shape: 'dot' | 'bar';
}

export function listLegendItems(palette: Palette, { t }: TextContext): LegendItem[] {
  return [
    { label: t('patterns.score'), color: palette.diary[5].fill, shape: 'dot' },
    ...POLLEN_LEVEL_NAMES.map((name): LegendItem => ({
      label: t(`common:pollenLevel.${name}`),
      color: getPollenBarColor(name, palette),
      shape: 'bar',
    })),
  ];
}
