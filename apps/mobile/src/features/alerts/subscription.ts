import { ALERT_KINDS, type AlertKind } from '@/adapters/push/push-gateway';
import type { City, Subscription } from '@/api/generated';
import type { Preferences } from '@/store/preferences';

export const ALERT_PREFERENCE_KEYS = { air: 'alertAir', pollen: 'alertPollen' } as const;

export function listEnabledKinds(preferences: Preferences): AlertKind[] {
  return ALERT_KINDS.filter((kind) => preferences[ALERT_PREFERENCE_KEYS[kind]].on);
}

export function hasAlertsOn(preferences: Preferences): boolean {
  return listEnabledKinds(preferences).length > 0;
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
