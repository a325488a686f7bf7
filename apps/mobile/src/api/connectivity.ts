import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// The default reachability probe requests a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the phone's connection and foreground state to react-query. */
export function useConnectivityTracking(): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      // iOS reports no change of the connection to an app in the background.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      subscription.remove();
      // Android can remount the app in a live process after its `active` event. A leftover
      // unfocused state would then stop polling and pause every retry.
      focusManager.setFocused(undefined);
    };
  }, []);
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
