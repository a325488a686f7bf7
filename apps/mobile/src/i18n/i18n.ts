// Hermes has no Intl.PluralRules, which i18next needs for Croatian plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export type Language = keyof typeof resources;

/** Resolves `system` to the phone's first supported language, or to English. */
export function resolveLanguage(preference: Language | 'system'): Language {
  if (preference !== 'system') return preference;
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'hr' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: resolveLanguage('system'),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes its values itself.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'hr' ? 'hr' : 'en';
}
