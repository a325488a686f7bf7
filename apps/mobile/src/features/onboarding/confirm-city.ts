import { router } from 'expo-router';

import type { City } from '@/api/generated';
import { updatePreferences } from '@/store/preferences';

/** Saves `city` and opens the last step. */
export function confirmCity(city: City): void {
  updatePreferences({ cityId: city.id });
  router.navigate('/onboarding/allergens');
}
