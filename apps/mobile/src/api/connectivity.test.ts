import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useConnectivityTracking } from './connectivity';

function emitAppState(status) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(status);
}

it('reads the connection again when the app returns to the foreground', () => {
  renderHook(useConnectivityTracking);
  emitAppState('background');
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('is focused after an unmount in the background and a new mount', () => {
  const { unmount } = renderHook(useConnectivityTracking);
  emitAppState('background');
  unmount();
  renderHook(useConnectivityTracking);
  expect(focusManager.isFocused()).toBe(true);
});
