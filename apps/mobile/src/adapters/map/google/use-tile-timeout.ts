import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { MapViewProps } from 'react-native-maps';

export const TILE_TIMEOUT_MS = 10_000;

type TileEventHandlers = Pick<
  MapViewProps,
  'onMapLoaded' | 'onRegionChangeStart' | 'onRegionChangeComplete'
>;

/**
 * Calls `onTimeout` if the first tiles do not load, for which Google has no event. It reports no
 * load while the user moves the map or another screen covers it, so the timeout restarts after both.
 */
export function useTileTimeout(onTimeout: () => void): TileEventHandlers {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isGestureActive, setIsGestureActive] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (hasLoaded || isGestureActive) return undefined;
      const timer = setTimeout(onTimeout, TILE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, [hasLoaded, isGestureActive, onTimeout]),
  );

  return {
    onMapLoaded: () => setHasLoaded(true),
    onRegionChangeStart: (_region, { isGesture = false }) => setIsGestureActive(isGesture),
    onRegionChangeComplete: () => setIsGestureActive(false),
  };
}
