import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { useServices } from '@/adapters/services';
import { invalidateLocalizedQueries } from '@/api/query-client';
import { getLanguage, resolveLanguage } from '@/i18n/i18n';
import { usePreferences } from '@/store/preferences';

import { applyLanguage } from './app-state';

/** Follows a change of the language preference or of the phone's languages. */
export function useLanguageSync(): void {
  const { apiUrl } = useServices();
  const preference = usePreferences((preferences) => preferences.language);
  const locales = useLocales();

  useEffect(() => {
    if (resolveLanguage(preference) === getLanguage()) return;
    applyLanguage(apiUrl);
    invalidateLocalizedQueries();
  }, [apiUrl, preference, locales]);
}
