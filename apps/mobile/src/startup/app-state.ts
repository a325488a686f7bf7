import { create } from 'zustand';

import { configureHttpClient } from '@/api/http-client';
import { queryClient } from '@/api/query-client';
import { restoreQueries } from '@/api/query-persistence';
import { i18n, resolveLanguage } from '@/i18n/i18n';
import { loadPreferences, usePreferences } from '@/store/preferences';

const startupStore = create<{ loading: Promise<void> | null }>(() => ({ loading: null }));

/** Applies the preferred language to the interface and to requests. */
export function applyLanguage(apiUrl: string): void {
  const preferences = usePreferences.getState();
  const language = resolveLanguage(preferences.language);
  configureHttpClient({ apiUrl, installId: preferences.installId, language });
  void i18n.changeLanguage(language);
}

async function readStoredState(apiUrl: string): Promise<void> {
  try {
    await loadPreferences();
  } catch (error) {
    startupStore.setState({ loading: null });
    throw error;
  }
  applyLanguage(apiUrl);
  await restoreQueries(queryClient, usePreferences.getState().cityId);
}

/**
 * Loads preferences and cached responses and configures the API client, once per process. The
 * interface and the widgets' background tasks both call it.
 */
export function loadAppState(apiUrl: string): Promise<void> {
  const loading = startupStore.getState().loading ?? readStoredState(apiUrl);
  startupStore.setState({ loading });
  return loading;
}
