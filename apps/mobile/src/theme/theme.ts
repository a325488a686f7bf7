import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';
import { fontFamilies } from './tokens';

type AppTheme = MD3Theme & { palette: Palette };

function createPaperColors(palette: Palette, inversePalette: Palette): MD3Theme['colors'] {
  const { primary, onPrimary, tonal, card, text } = palette;
  return {
    primary,
    onPrimary,
    primaryContainer: tonal,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: tonal,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: tonal,
    onTertiaryContainer: primary,
    background: palette.background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: tonal,
    onSurfaceVariant: palette.textSecondary,
    surfaceDisabled: palette.neutral.tint,
    onSurfaceDisabled: palette.controlBorder,
    error: palette.error,
    onError: onPrimary,
    errorContainer: palette.air.poor.tint,
    onErrorContainer: palette.error,
    outline: palette.controlBorder,
    outlineVariant: palette.divider,
    inverseSurface: text,
    inverseOnSurface: palette.background,
    inversePrimary: inversePalette.primary,
    shadow: darkPalette.background,
    scrim: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export const lightTheme: AppTheme = {
  ...DefaultTheme,
  fonts,
  colors: createPaperColors(lightPalette, darkPalette),
  palette: lightPalette,
};

export const darkTheme: AppTheme = {
  // Importing MD3DarkTheme would bundle all of Paper: its Babel plugin has no mapping for it.
  ...DefaultTheme,
  dark: true,
  fonts,
  colors: createPaperColors(darkPalette, lightPalette),
  palette: darkPalette,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}
