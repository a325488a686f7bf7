import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundSync } from '@/startup/BackgroundSync';

export function MainNavigator(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundSync />
    </>
  );
}
