import type { ArticleCategory } from '@/api/generated';

export interface ArtworkColors {
  sky: string;
  hill: string;
  stroke: string;
  fill: string;
}

export const SUN_COLOR = '#F5C866';
export const POLLEN_COLOR = '#E3AA3C';

export const ARTWORK_COLORS: Record<'light' | 'dark', Record<ArticleCategory, ArtworkColors>> = {
  light: {
    air: { sky: '#DDECF1', hill: '#9CC2CD', stroke: '#35606E', fill: '#FFFFFF' },
    pollen: { sky: '#F8EBCB', hill: '#C9D3A2', stroke: '#55703F', fill: '#FFFFFF' },
    allergies: { sky: '#E9E6F6', hill: '#BDB3E4', stroke: '#6656AD', fill: '#FFFFFF' },
    tips: { sky: '#E1EDE2', hill: '#A5C4B4', stroke: '#3D6B5C', fill: '#FFFFFF' },
  },
  dark: {
    air: { sky: '#1B2F37', hill: '#2F525E', stroke: '#9CC2CD', fill: '#527D8B' },
    pollen: { sky: '#302B19', hill: '#4A502D', stroke: '#B5C98F', fill: '#F3EBD3' },
    allergies: { sky: '#27233B', hill: '#443C6E', stroke: '#8B7CCB', fill: '#E9E6F6' },
    tips: { sky: '#21352D', hill: '#38594A', stroke: '#B4DBC7', fill: '#487160' },
  },
};
