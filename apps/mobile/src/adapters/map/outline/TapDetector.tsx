import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type TapGesture } from 'react-native-gesture-handler';

import type { Point } from './projection';

const MAX_TAP_INTERVAL_MS = 220;
const MAX_DISTANCE_PER_TAP = 10;

type TapHandler = (point: Point) => void;

function createTapGesture(tapCount: number, onTap: TapHandler): TapGesture {
  return Gesture.Tap()
    .numberOfTaps(tapCount)
    .maxDelay(MAX_TAP_INTERVAL_MS)
    .maxDistance(MAX_DISTANCE_PER_TAP * tapCount)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));
}

interface TapDetectorProps extends PropsWithChildren {
  onTap: TapHandler;
  onDoubleTap: TapHandler;
}

/** Fills its parent and reports taps in the parent's coordinates. */
export function TapDetector({ onTap, onDoubleTap, children }: TapDetectorProps): ReactElement {
  const gesture = Gesture.Exclusive(createTapGesture(2, onDoubleTap), createTapGesture(1, onTap));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.target}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
});
