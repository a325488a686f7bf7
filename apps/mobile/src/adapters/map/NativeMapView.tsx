import Constants from 'expo-constants';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { z } from 'zod';

import { useIsOnline } from '@/api/connectivity';

import { GoogleMapView } from './google/GoogleMapView';
import type { MapViewProps } from './map-view';
import { OutlineMapView } from './OutlineMapView';

const hasMapsKeySchema = z.record(z.string(), z.boolean()).catch({});

/** Mounting the Google map in a build without a key crashes the app. */
function hasMapsKey(): boolean {
  return hasMapsKeySchema.parse(Constants.expoConfig?.extra?.hasMapsKey)[Platform.OS] ?? false;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Shows the Google map where it works, and the outline map otherwise. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const isOnline = useIsOnline();
  // Google's markers are bitmaps, which have no accessibility label.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleTileTimeout = useCallback(() => setHasTimedOut(true), []);

  if (!hasMapsKey() || !isOnline || hasTimedOut || isScreenReaderEnabled) {
    return <OutlineMapView {...props} />;
  }
  return <GoogleMapView {...props} onTileTimeout={handleTileTimeout} />;
}
