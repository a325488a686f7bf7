import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { zBand } from '@/api/generated/zod.gen';
import { i18n } from '@/i18n/i18n';

import { showToast } from './toast';

export const PREFERENCES_STORAGE_KEY = 'preferences/v1';

const clockTimeSchema = z.iso.time({ precision: -1 });

/** A missing or invalid field takes its default, so one bad value does not reset the others. */
const preferencesSchema = z.object({
  installId: z.uuid().catch(() => randomUUID()),
  isOnboarded: z.boolean().catch(false),
  cityId: z.string().nullable().catch(null),
  followedAllergenIds: z.array(z.string()).catch([]),
  alertAir: z.object({ on: z.boolean(), band: zBand }).catch({ on: false, band: 'poor' }),
  alertPollen: z
    .object({ on: z.boolean(), level: z.int().min(1).max(3) })
    .catch({ on: false, level: 2 }),
  quietFrom: clockTimeSchema.catch('22:00'),
  quietTo: clockTimeSchema.catch('07:00'),
  pushToken: z.string().nullable().catch(null),
  language: z.enum(['system', 'hr', 'en']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

function parsePreferences(storedText: string | null): Preferences {
  try {
    return preferencesSchema.parse(JSON.parse(storedText ?? '{}'));
  } catch {
    // Nothing is recoverable from a row that is not a JSON object; onboarding asks again.
    return preferencesSchema.parse({});
  }
}

function persistPreferences(): void {
  AsyncStorage.setItem(PREFERENCES_STORAGE_KEY, JSON.stringify(usePreferences.getState())).catch(
    () =>
      showToast(i18n.t('preferencesNotSaved'), {
        label: i18n.t('action.retry'),
        onPress: persistPreferences,
      }),
  );
}

/** Rejects when storage is unreadable, so that defaults never overwrite stored preferences. */
export async function loadPreferences(): Promise<void> {
  usePreferences.setState(parsePreferences(await AsyncStorage.getItem(PREFERENCES_STORAGE_KEY)));
}

/** Applies `changes` at once and saves them. A failed save shows a toast with a retry. */
export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  persistPreferences();
}
