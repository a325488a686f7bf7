import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { getColumnIndex, type ChartGeometry } from './chart-geometry';
import { hasPointData, type ChartPoint } from './chart-point';

/** A touch that first moves this far horizontally is a drag; vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface ChartSelection {
  selectedIndex: number;
  /** Moves the selection by `offset` points, unless that leaves the chart. */
  moveSelection: (offset: number) => void;
  gesture: ComposedGesture;
}

/** Defaults to the last point with data, or to the first point of a chart without any. */
function findSelectedIndex(points: readonly ChartPoint[], selectedKey?: string): number {
  const index = points.findIndex((point) => point.key === selectedKey);
  return index >= 0 ? index : Math.max(0, points.findLastIndex(hasPointData));
}

export function useChartSelection(
  points: readonly ChartPoint[],
  geometry: ChartGeometry,
): ChartSelection {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedIndex = findSelectedIndex(points, selectedKey);

  useEffect(() => {
    if (selectedKey !== undefined) void selectionAsync();
  }, [selectedKey]);

  const gesture = useMemo(() => {
    const selectColumn = ({ x }: { x: number }): void =>
      setSelectedKey(points[getColumnIndex(geometry, x)]?.key);
    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(selectColumn)
      .onUpdate(selectColumn);
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectColumn);
    return Gesture.Race(drag, tap);
  }, [points, geometry]);

  function moveSelection(offset: number): void {
    const point = points[selectedIndex + offset];
    if (point) setSelectedKey(point.key);
  }

  return { selectedIndex, moveSelection, gesture };
}
