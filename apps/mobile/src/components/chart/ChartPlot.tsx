import type { ReactElement } from 'react';
import { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import {
  getBarRectangle,
  getValueY,
  listLineSegments,
  type ChartGeometry,
  type Coordinates,
} from './chart-geometry';
import type { ChartLine, ChartPoint } from './chart-point';
import { ChartCanvas } from './ChartCanvas';

const MIN_DOT_RADIUS = 2;
const MAX_DOT_RADIUS = 4;

interface LineSegmentProps {
  vertices: Coordinates[];
  line: ChartLine;
  dotRadius: number;
}

function LineSegment({ vertices, line, dotRadius }: LineSegmentProps): ReactElement {
  const palette = usePalette();
  const path = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  const hasDots = line.hasDots || vertices.length === 1;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={path} fill="none" stroke={palette.card} strokeWidth={4} opacity={0.85} />
      <Polyline points={path} fill="none" stroke={line.color} strokeWidth={2} />
      {hasDots &&
        vertices.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={dotRadius} fill={line.color} />
        ))}
    </G>
  );
}

interface ChartPlotProps {
  geometry: ChartGeometry;
  points: readonly ChartPoint[];
  ticks: readonly number[];
  line?: ChartLine;
}

/** The grid, the bars and the line: everything that does not depend on the selection. */
export function ChartPlot({ geometry, points, ticks, line }: ChartPlotProps): ReactElement {
  const palette = usePalette();
  const columnWidth = geometry.width / geometry.pointCount;
  const dotRadius = Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, columnWidth / 3));
  return (
    <ChartCanvas geometry={geometry}>
      {ticks.map((tick) => {
        const y = getValueY(geometry, tick);
        return <Line key={tick} x2={geometry.width} y1={y} y2={y} stroke={palette.divider} />;
      })}
      {points.map(({ key, bar, backgroundBar }, index) => (
        <G key={key}>
          {backgroundBar && (
            <Rect
              {...getBarRectangle(geometry, index, backgroundBar.value)}
              fill={backgroundBar.tone.outline}
              opacity={0.28}
            />
          )}
          {bar && (
            <Rect
              testID="chart-bar"
              {...getBarRectangle(geometry, index, bar.value)}
              fill={bar.tone.fill}
              stroke={bar.tone.outline}
              strokeWidth={0.75}
            />
          )}
        </G>
      ))}
      {line &&
        listLineSegments(geometry, points).map((vertices, index) => (
          <LineSegment key={index} vertices={vertices} line={line} dotRadius={dotRadius} />
        ))}
    </ChartCanvas>
  );
}
