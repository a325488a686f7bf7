import type { Band } from '@/api/generated';

/** Colours of one step of a data scale. */
export interface Tone {
  fill: string;
  onFill: string;
  /** Stroke around `fill`. Differs from it only where the fill is too dark for the surface. */
  outline: string;
  tint: string;
  onTint: string;
}

export type PollenLevelName = 'none' | 'low' | 'moderate' | 'high';

export interface Palette {
  background: string;
  card: string;
  tonal: string;
  divider: string;
  /** Border of an input control; at least 3:1 against `card`. */
  controlBorder: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  error: string;
  scrim: string;
  warning: Pick<Tone, 'tint' | 'onTint'>;
  /** Stale or missing data. */
  neutral: Tone;
  air: Record<Band, Tone>;
  pollen: Record<PollenLevelName, Tone>;
  /** Indexed by the diary score. */
  diary: Record<0 | 1 | 2 | 3 | 4 | 5, Pick<Tone, 'fill' | 'onFill'>>;
}

const INK = '#10201C';
const WHITE = '#FFFFFF';

function createTone(fill: string, onFill: string, tint: string, onTint: string): Tone {
  return { fill, onFill, outline: fill, tint, onTint };
}

const lightNeutral = createTone('#C9CFCB', INK, '#EEF0ED', '#55625D');
const darkNeutral = createTone('#4A5853', WHITE, '#232C28', '#B9C4BF');

export const lightPalette: Palette = {
  background: '#FDFBF9',
  card: WHITE,
  tonal: '#EAF2EA',
  divider: '#E6E9E4',
  controlBorder: '#85938D',
  text: '#2C3531',
  textSecondary: '#5F716B',
  primary: '#3D6B5C',
  onPrimary: WHITE,
  error: '#B42318',
  scrim: 'rgba(16, 32, 28, 0.45)',
  warning: { tint: '#FEF0CF', onTint: '#6B4200' },
  neutral: lightNeutral,
  air: {
    good: createTone('#50F0E6', INK, '#DAF8F5', '#0B625D'),
    fair: createTone('#50CCAA', INK, '#DBF3EA', '#14634D'),
    moderate: createTone('#F0E641', INK, '#FAF6CB', '#665C00'),
    poor: createTone('#FF5050', INK, '#FFE4DF', '#A81F24'),
    very_poor: createTone('#960032', WHITE, '#F7DCE4', '#960032'),
    extremely_poor: createTone('#7D2181', WHITE, '#F0DFF2', '#7D2181'),
  },
  pollen: {
    none: lightNeutral,
    low: createTone('#6FBF8E', INK, '#DFF3E5', '#1D6540'),
    moderate: createTone('#F5B03E', INK, '#FEF0CF', '#825000'),
    high: createTone('#E5533D', INK, '#FDE1DA', '#A32A17'),
  },
  diary: {
    0: { fill: '#E6F1EA', onFill: INK },
    1: { fill: '#E9E6F6', onFill: INK },
    2: { fill: '#D2CBEE', onFill: INK },
    3: { fill: '#B0A4E0', onFill: INK },
    4: { fill: '#7563BD', onFill: WHITE },
    5: { fill: '#4E3C96', onFill: WHITE },
  },
};

const { air, pollen } = lightPalette;

export const darkPalette: Palette = {
  background: '#0F1613',
  card: '#18201C',
  tonal: '#1F2E28',
  divider: '#2C3A35',
  controlBorder: '#677872',
  text: '#F4F7F5',
  textSecondary: '#A8B5AF',
  primary: '#7BAF9A',
  onPrimary: '#0F1613',
  error: '#F87171',
  scrim: 'rgba(0, 0, 0, 0.65)',
  warning: { tint: '#382B10', onTint: '#F7CF86' },
  neutral: darkNeutral,
  air: {
    good: { ...air.good, tint: '#123432', onTint: '#8FF3EC' },
    fair: { ...air.fair, tint: '#15322A', onTint: '#8BE3C9' },
    moderate: { ...air.moderate, tint: '#323014', onTint: '#F0E97E' },
    poor: { ...air.poor, tint: '#3D1C1B', onTint: '#FFA19A' },
    very_poor: { ...air.very_poor, outline: '#F59AB7', tint: '#3A1421', onTint: '#F9A8C2' },
    extremely_poor: {
      ...air.extremely_poor,
      outline: '#DDA3E1',
      tint: '#311835',
      onTint: '#E4B0E8',
    },
  },
  pollen: {
    none: darkNeutral,
    low: { ...pollen.low, tint: '#193224', onTint: '#9BDDB4' },
    moderate: { ...pollen.moderate, tint: '#382B10', onTint: '#F8C873' },
    high: { ...pollen.high, tint: '#3C1D17', onTint: '#FBA594' },
  },
  // On a dark surface the lightest fill is the most prominent, so lightness rises with the score.
  diary: {
    0: { fill: '#24382F', onFill: WHITE },
    1: { fill: '#302D48', onFill: WHITE },
    2: { fill: '#463C7A', onFill: WHITE },
    3: { fill: '#7563BD', onFill: WHITE },
    4: { fill: '#A596E0', onFill: INK },
    5: { fill: '#D2CBEE', onFill: INK },
  },
};
