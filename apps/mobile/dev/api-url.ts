import Constants from 'expo-constants';

import { resolveApiUrl } from '@/api/api-url';

declare global {
  /** Injected by the Playwright suite, whose server has its own port. */
  var e2eApiUrl: string | undefined;
}

/** The dev server, on the host that served the bundle to Expo Go or to the browser. */
export const devApiUrl =
  globalThis.e2eApiUrl ?? resolveApiUrl(Constants.expoConfig?.hostUri ?? window.location.host);
