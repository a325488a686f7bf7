import type { City, Subscription } from '@/api/generated';
import type { Preferences } from '@/store/preferences';

export function hasAlertsOn({ alertAir, alertPollen }: Preferences): boolean {
  return alertAir.on || alertPollen.on;
}

/** Returns everything that the server learns about an installation, apart from its language. */
export function buildSubscription(
  preferences: Preferences,
  pushToken: string,
  city: City,
): Subscription {
  const { installId, followedAllergenIds, alertAir, alertPollen, quietFrom, quietTo } = preferences;
  return {
    installId,
    pushToken,
    cityId: city.id,
    regionId: city.regionId,
    followedAllergenIds: alertPollen.on ? followedAllergenIds : [],
    thresholds: {
      airBand: alertAir.on ? alertAir.band : null,
      pollenLevel: alertPollen.on ? alertPollen.level : null,
      quietFrom,
      quietTo,
    },
  };
}
