import type { AlertKind } from '@/adapters/push/push-gateway';
import type { City } from '@/api/generated';
import type { Preferences } from '@/store/preferences';

import { isAnyKindPermitted, type DeliveryState } from './delivery-store';
import { hasAlertsOn, listEnabledKinds } from './subscription';

export type DeliveryStatus =
  | 'unavailable'
  | 'blocked'
  | `${AlertKind}Blocked`
  | 'unsynced'
  | 'saving'
  | 'off'
  | 'noSource'
  | 'on';

interface DeliveryConditions extends DeliveryState {
  preferences: Preferences;
  city: City | undefined;
  /** Undefined until the server's status has loaded. */
  alertsAvailable: boolean | undefined;
}

/** Returns `on` or `off` only if the server has confirmed it, and otherwise the first obstacle. */
export function getDeliveryStatus(conditions: DeliveryConditions): DeliveryStatus {
  const { preferences, city, alertsAvailable, permissions, syncStatus } = conditions;
  if (alertsAvailable === false) return 'unavailable';

  const blockedKind =
    permissions && listEnabledKinds(preferences).find((kind) => permissions[kind] !== 'granted');
  if (blockedKind) return isAnyKindPermitted(conditions) ? `${blockedKind}Blocked` : 'blocked';

  if (syncStatus === 'failed') return 'unsynced';
  if (syncStatus === 'pending') return 'saving';
  if (!hasAlertsOn(preferences)) return 'off';

  const hasAirSource = preferences.alertAir.on && Boolean(city?.airCityId);
  const hasPollenSource = preferences.alertPollen.on && preferences.followedAllergenIds.length > 0;
  return hasAirSource || hasPollenSource ? 'on' : 'noSource';
}
