import { useQuery } from '@tanstack/react-query';

import { useMyCity } from '@/features/cities/city-queries';
import { statusQuery } from '@/features/status/status-queries';
import { usePreferences } from '@/store/preferences';

import { useDeliveryStore } from './delivery-store';
import { hasAlertsOn } from './subscription';

export type DeliveryStatus = 'unavailable' | 'off' | 'blocked' | 'unsynced' | 'noSource' | 'on';

/** Returns `on` only if an alert can reach this phone, and otherwise the first obstacle. */
export function useDeliveryStatus(): DeliveryStatus {
  const serverStatus = useQuery(statusQuery).data;
  const preferences = usePreferences();
  const city = useMyCity();
  const { permission, isSyncFailing } = useDeliveryStore();

  if (serverStatus?.alertsAvailable === false) return 'unavailable';
  if (hasAlertsOn(preferences) && permission !== null && permission !== 'granted') return 'blocked';
  if (isSyncFailing) return 'unsynced';
  if (!hasAlertsOn(preferences)) return 'off';
  const hasAirSource = preferences.alertAir.on && city?.airCityId !== null;
  const hasPollenSource = preferences.alertPollen.on && preferences.followedAllergenIds.length > 0;
  return hasAirSource || hasPollenSource ? 'on' : 'noSource';
}
