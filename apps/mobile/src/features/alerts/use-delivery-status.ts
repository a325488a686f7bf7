import { useQuery } from '@tanstack/react-query';

import { useMyCity } from '@/features/cities/city-queries';
import { statusQuery } from '@/features/status/status-queries';
import { usePreferences } from '@/store/preferences';

import { getDeliveryStatus, type DeliveryStatus } from './delivery-status';
import { useDeliveryStore } from './delivery-store';

export function useDeliveryStatus(): DeliveryStatus {
  const deliveryState = useDeliveryStore();
  const preferences = usePreferences();
  const city = useMyCity();
  const alertsAvailable = useQuery(statusQuery).data?.alertsAvailable;
  return getDeliveryStatus({ ...deliveryState, preferences, city, alertsAvailable });
}
