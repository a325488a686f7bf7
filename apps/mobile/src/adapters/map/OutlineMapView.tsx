import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useMapColors } from './map-colors';
import type { MapViewProps } from './map-view';
import { OutlineCanvas } from './outline/OutlineCanvas';
import type { Size } from './outline/projection';

/** A map of Croatia drawn from bundled outlines. It needs no network and no key. */
export function OutlineMapView(props: MapViewProps): ReactElement {
  const colors = useMapColors();
  const [viewport, setViewport] = useState<Size>();

  function updateViewport(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // An empty viewport has no valid camera scale.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View
      testID="outline-map"
      onLayout={updateViewport}
      style={[styles.map, { backgroundColor: colors.neighbor }]}
    >
      {viewport && (
        <OutlineCanvas
          key={`${viewport.width}x${viewport.height}`}
          viewport={viewport}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
