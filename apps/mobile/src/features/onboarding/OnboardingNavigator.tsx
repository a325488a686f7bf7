import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each step is a route, so Android's back button and the iOS back gesture move between steps. */
export function OnboardingNavigator(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
