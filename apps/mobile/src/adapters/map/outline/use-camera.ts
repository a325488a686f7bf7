import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs } from '@/theme/tokens';

import { panCamera, zoomCamera, type Camera } from './camera';
import type { Point, Size } from './projection';

/** A released drag continues by the distance that its velocity covers in this time. */
const INERTIA_SECONDS = 0.1;

interface CameraControls {
  /** Changes on the UI thread with every frame of a gesture or animation. */
  liveCamera: SharedValue<Camera>;
  /** The value of `liveCamera` when it last stopped. */
  settledCamera: Camera;
  /** True when the latest touch has dragged the map. */
  hasDragged: SharedValue<boolean>;
  panAndPinchGesture: ComposedGesture;
  zoomByFactor: (factor: number, focalPoint: Point) => void;
  resetCamera: () => void;
}

export function useCamera(initialCamera: Camera, viewport: Size): CameraControls {
  const liveCamera = useSharedValue(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const hasDragged = useSharedValue(false);
  const inertiaSeconds = useReducedMotion() ? 0 : INERTIA_SECONDS;
  const limits = { viewport, minScale: initialCamera.scale };

  function animateCamera(target: Camera): void {
    'worklet';
    const timing = { duration: durationMs.long, easing: Easing.out(Easing.cubic) };
    liveCamera.set(
      withTiming(target, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(setSettledCamera, target);
      }),
    );
  }

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, limits));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const delta = { x: velocityX * inertiaSeconds, y: velocityY * inertiaSeconds };
      animateCamera(panCamera(liveCamera.get(), delta, limits));
    });

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, limits));
    })
    .onEnd(() => {
      scheduleOnRN(setSettledCamera, liveCamera.get());
    });

  return {
    liveCamera,
    settledCamera,
    hasDragged,
    panAndPinchGesture: Gesture.Simultaneous(panGesture, pinchGesture),
    zoomByFactor: (factor, focalPoint) =>
      animateCamera(zoomCamera(liveCamera.get(), factor, focalPoint, limits)),
    resetCamera: () => animateCamera(initialCamera),
  };
}
