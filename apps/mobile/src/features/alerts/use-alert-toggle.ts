import { useState } from 'react';

import type { AlertKind } from '@/adapters/push/push-gateway';
import { useServices } from '@/adapters/services';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { useDeliveryStore } from './delivery-store';

const PREFERENCE_KEYS = { air: 'alertAir', pollen: 'alertPollen' } as const;

interface AlertToggle {
  isOn: boolean;
  isTurningOn: boolean;
  /** True after a denied request, until the permission is granted. */
  isDenied: boolean;
  setOn: (isOn: boolean) => void;
}

export function useAlertToggle(kind: AlertKind): AlertToggle {
  const { pushGateway } = useServices();
  const preferenceKey = PREFERENCE_KEYS[kind];
  const isOn = usePreferences((preferences) => preferences[preferenceKey].on);
  const isPermitted = useDeliveryStore(({ permission }) => permission === 'granted');
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'denied'>('idle');

  function saveToggle(on: boolean): void {
    updatePreferences({ [preferenceKey]: { ...usePreferences.getState()[preferenceKey], on } });
  }

  async function requestPermission(): Promise<boolean> {
    try {
      return (await pushGateway.register(usePreferences.getState().installId)) !== null;
    } catch {
      // Only the token is missing. The subscription sync requests it until it arrives.
      return (await pushGateway.permissionStatus()) === 'granted';
    }
  }

  async function turnOn(): Promise<void> {
    setRequestState('pending');
    const isGranted = await requestPermission();
    useDeliveryStore.setState({ permission: isGranted ? 'granted' : 'denied' });
    if (isGranted) saveToggle(true);
    setRequestState(isGranted ? 'idle' : 'denied');
  }

  return {
    isOn,
    isTurningOn: requestState === 'pending',
    isDenied: requestState === 'denied' && !isPermitted,
    setOn: (on) => (on ? void turnOn() : saveToggle(false)),
  };
}
