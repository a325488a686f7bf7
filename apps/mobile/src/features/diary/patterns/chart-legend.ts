import { POLLEN_LEVEL_NAMES } from '@/features/pollen/pollen-level';
import type { Palette } from '@/theme/palette';

import type { TextContext } from '../diary-text';
import { getPollenBarColor } from './bar-color';

interface LegendGroup {
  title?: string;
  shape: 'dot' | 'bar';
  items: { label: string; color: string }[];
}

export function listLegendGroups(palette: Palette, { t }: TextContext): LegendGroup[] {
  return [
    { shape: 'dot', items: [{ label: t('patterns.legend.score'), color: palette.diary[5].fill }] },
    {
      title: t('patterns.legend.pollen'),
      shape: 'bar',
      items: POLLEN_LEVEL_NAMES.map((name) => ({
        label: t(`common:pollenLevel.${name}`).toLowerCase(),
        color: getPollenBarColor(name, palette),
      })),
    },
  ];
}
