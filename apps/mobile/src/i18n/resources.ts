import { en as airEn } from '@/features/air/locales/en';
import { hr as airHr } from '@/features/air/locales/hr';
import { en as alertsEn } from '@/features/alerts/locales/en';
import { hr as alertsHr } from '@/features/alerts/locales/hr';
import { en as articlesEn } from '@/features/articles/locales/en';
import { hr as articlesHr } from '@/features/articles/locales/hr';
import { en as citiesEn } from '@/features/cities/locales/en';
import { hr as citiesHr } from '@/features/cities/locales/hr';
import { en as diaryEn } from '@/features/diary/locales/en';
import { hr as diaryHr } from '@/features/diary/locales/hr';
import { en as mapsEn } from '@/features/maps/locales/en';
import { hr as mapsHr } from '@/features/maps/locales/hr';
import { en as onboardingEn } from '@/features/onboarding/locales/en';
import { hr as onboardingHr } from '@/features/onboarding/locales/hr';
import { en as pollenEn } from '@/features/pollen/locales/en';
import { hr as pollenHr } from '@/features/pollen/locales/hr';
import { en as rankingEn } from '@/features/ranking/locales/en';
import { hr as rankingHr } from '@/features/ranking/locales/hr';
import { en as settingsEn } from '@/features/settings/locales/en';
import { hr as settingsHr } from '@/features/settings/locales/hr';
import { en as sponsorsEn } from '@/features/sponsors/locales/en';
import { hr as sponsorsHr } from '@/features/sponsors/locales/hr';
import { en as widgetsEn } from '@/features/widgets/locales/en';
import { hr as widgetsHr } from '@/features/widgets/locales/hr';

import { en as commonEn } from './locales/en';
import { hr as commonHr } from './locales/hr';

/** One namespace per feature. */
export const resources = {
  en: {
    common: commonEn,
    air: airEn,
    alerts: alertsEn,
    articles: articlesEn,
    cities: citiesEn,
    diary: diaryEn,
    maps: mapsEn,
    onboarding: onboardingEn,
    pollen: pollenEn,
    ranking: rankingEn,
    settings: settingsEn,
    sponsors: sponsorsEn,
    widgets: widgetsEn,
  },
  hr: {
    common: commonHr,
    air: airHr,
    alerts: alertsHr,
    articles: articlesHr,
    cities: citiesHr,
    diary: diaryHr,
    maps: mapsHr,
    onboarding: onboardingHr,
    pollen: pollenHr,
    ranking: rankingHr,
    settings: settingsHr,
    sponsors: sponsorsHr,
    widgets: widgetsHr,
  },
};
