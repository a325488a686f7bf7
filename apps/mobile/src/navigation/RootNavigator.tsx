import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ToastHost';
import { useLanguageSync } from '@/startup/use-language-sync';
import { usePreferences } from '@/store/preferences';

import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactElement {
  const isOnboarded = usePreferences(
    (preferences) => preferences.isOnboarded && preferences.cityId !== null,
  );
  const navigationTheme = useNavigationTheme();
  useLanguageSync();
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
