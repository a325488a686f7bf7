import { useState } from 'react';

import type { AlertKind } from '@/adapters/push/push-gateway';
import { useServices } from '@/adapters/services';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { refreshPermissions, useDeliveryStore } from './delivery-store';
import { ALERT_PREFERENCE_KEYS } from './subscription';

interface AlertToggle {
  isOn: boolean;
  isTurningOn: boolean;
  /** True after a denied request, until the permission is granted. */
  isDenied: boolean;
  setOn: (isOn: boolean) => void;
}

export function useAlertToggle(kind: AlertKind): AlertToggle {
  const { pushGateway } = useServices();
  const preferenceKey = ALERT_PREFERENCE_KEYS[kind];
  const isOn = usePreferences((preferences) => preferences[preferenceKey].on);
  const isPermitted = useDeliveryStore(({ permissions }) => permissions?.[kind] === 'granted');
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'denied'>('idle');

  function saveToggle(on: boolean): void {
    updatePreferences({ [preferenceKey]: { ...usePreferences.getState()[preferenceKey], on } });
  }

  async function enableAlert(): Promise<void> {
    setRequestState('pending');
    // This call is for the prompt. The subscription sync requests the token until it arrives.
    await pushGateway.register(usePreferences.getState().installId).catch(() => null);
    const isGranted = (await refreshPermissions(pushGateway))[kind] === 'granted';
    if (isGranted) saveToggle(true);
    setRequestState(isGranted ? 'idle' : 'denied');
  }

  return {
    isOn,
    isTurningOn: requestState === 'pending',
    isDenied: requestState === 'denied' && !isPermitted,
    setOn: (on) => (on ? void enableAlert() : saveToggle(false)),
  };
}
