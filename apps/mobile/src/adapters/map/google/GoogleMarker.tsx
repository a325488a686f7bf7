import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../map-view';
import { MarkerBadge } from '../MarkerBadge';

export const VIEW_TRACKING_MS = 500;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface GoogleMarkerProps {
  marker: MapMarker;
  zIndex: number;
  isHighlighted: boolean;
  onPress: () => void;
}

/**
 * Google draws a bitmap of the badge, and tracking view changes renews it continuously. Each new
 * appearance is therefore tracked for VIEW_TRACKING_MS only. iOS ignores an initial
 * `tracksViewChanges={false}`, and Android needs `redraw` for a change that affects no layout.
 */
export function GoogleMarker({
  marker,
  zIndex,
  isHighlighted,
  onPress,
}: GoogleMarkerProps): ReactElement {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const appearance = [marker.text, marker.colors.fill, isHighlighted].join();
  const [drawnAppearance, setDrawnAppearance] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnAppearance(appearance);
    }, VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={appearance !== drawnAppearance}
      onPress={onPress}
    >
      {/* Android takes the bitmap's size from the first native child. */}
      <View collapsable={false} style={styles.shadowMargin}>
        <MarkerBadge marker={marker} isHighlighted={isHighlighted} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  shadowMargin: { padding: 4 },
});
