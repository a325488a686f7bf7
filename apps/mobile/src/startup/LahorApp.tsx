import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';

const routeContext = require.context('../app');

/** The root component of every entry point. `children` are drawn above the screens. */
export function LahorApp({ services, children }: AppProvidersProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
