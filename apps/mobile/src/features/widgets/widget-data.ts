import type { AirReading, Allergen, City, PollenLevel } from '@/api/generated';
import type { Language } from '@/i18n/i18n';

/** Everything that the widgets' content depends on. A list that never loaded is undefined. */
export interface WidgetData {
  language: Language;
  /** The user's city; undefined before onboarding. */
  city: City | undefined;
  followedAllergenIds: readonly string[];
  cities?: readonly City[];
  readings?: readonly AirReading[];
  allergens?: readonly Allergen[];
  /** The levels of the region of `city`. */
  pollenLevels?: readonly PollenLevel[];
}
