import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useAppTheme } from '@/theme/theme';

export function useNavigationTheme(): Theme {
  const { dark, palette } = useAppTheme();
  return useMemo(() => {
    const { primary, background, card, text, divider, error } = palette;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary, background, card, text, border: divider, notification: error },
    };
  }, [dark, palette]);
}
