import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/adapters/services';
import { usePreferences } from '@/store/preferences';

import { darkTheme, lightTheme } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setNativeAppearance } = useServices();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.palette.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
