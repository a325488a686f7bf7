import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const cornerRadius = { pill: 8, button: 12, card: 16, hero: 24 } as const;

export const durationMs = { short: 120, long: 320 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Android selects a bundled font by family name and ignores `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  header: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheader: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  prose: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
