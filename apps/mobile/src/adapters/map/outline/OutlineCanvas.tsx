import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MapViewProps } from '../map-view';
import {
  createInitialCamera,
  createOverviewCamera,
  getLayerTransform,
  getViewportCenter,
  MAX_SCALE,
} from './camera';
import { findNearestMarker, findTappedId } from './hit-test';
import { layOutLabels } from './label-layout';
import { LandLayer } from './LandLayer';
import { OutlineMarker } from './OutlineMarker';
import type { Point, Size } from './projection';
import { TapDetector } from './TapDetector';
import { useCamera } from './use-camera';
import { ZoomControls } from './ZoomControls';

const ZOOM_STEP = 2;

interface OutlineCanvasProps extends MapViewProps {
  viewport: Size;
}

export function OutlineCanvas({
  viewport,
  markers,
  regions,
  highlightedId,
  bottomInset,
  onSelect,
}: OutlineCanvasProps): ReactElement {
  const initialCamera = createInitialCamera(viewport, bottomInset);
  const { liveCamera, settledCamera, hasDragged, panAndPinchGesture, zoomByFactor, resetCamera } =
    useCamera(initialCamera, viewport);
  const landStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(initialCamera, liveCamera.get(), viewport),
  }));
  const center = getViewportCenter(viewport);
  const labelFrames = layOutLabels(markers, settledCamera, viewport);
  const layerProps = {
    viewport,
    regions,
    highlightedId,
    parentCamera: initialCamera,
    strokeScale: settledCamera.scale,
  };

  function selectAtPoint(point: Point): void {
    const id = findTappedId(point, liveCamera.get(), { markers, regions });
    if (id) onSelect(id);
  }

  // The centre of Croatia's bounding box is abroad, so the button zooms in on a marker near it.
  function zoomInNearCenter(): void {
    const maxDistance = Math.min(center.x, center.y);
    const marker = findNearestMarker(markers, liveCamera.get(), center, maxDistance);
    zoomByFactor(ZOOM_STEP, marker ?? center);
  }

  return (
    <>
      <GestureDetector gesture={panAndPinchGesture}>
        <View collapsable={false} style={styles.canvas}>
          <TapDetector
            onTap={selectAtPoint}
            onDoubleTap={(point) => zoomByFactor(ZOOM_STEP, point)}
          >
            <Animated.View aria-hidden style={[styles.land, landStyle]}>
              {/* The overview fills what a gesture uncovers until the camera settles. */}
              <LandLayer {...layerProps} camera={createOverviewCamera(viewport)} />
              <LandLayer {...layerProps} camera={settledCamera} />
            </Animated.View>
          </TapDetector>
          {markers.map((marker, index) => (
            <OutlineMarker
              key={marker.id}
              marker={marker}
              camera={liveCamera}
              hasDragged={hasDragged}
              labelFrame={labelFrames.get(marker.id)}
              zIndex={markers.length - index}
              isHighlighted={marker.id === highlightedId}
              onSelect={() => onSelect(marker.id)}
            />
          ))}
        </View>
      </GestureDetector>
      <ZoomControls
        bottomInset={bottomInset}
        canZoomIn={settledCamera.scale < MAX_SCALE}
        canZoomOut={settledCamera.scale > initialCamera.scale}
        onZoomIn={zoomInNearCenter}
        onZoomOut={() => zoomByFactor(1 / ZOOM_STEP, center)}
        onReset={resetCamera}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  land: { flex: 1, pointerEvents: 'none' },
});
