import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundSync } from '@/startup/BackgroundSync';

// On iOS 26 a swipe anywhere navigates back by default, which competes with charts and maps.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function MainNavigator(): ReactElement {
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <BackgroundSync />
    </>
  );
}
