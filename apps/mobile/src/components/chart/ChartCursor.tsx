import type { ReactElement } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import { getBarRectangle, getColumnCenter, getValueY, type ChartGeometry } from './chart-geometry';
import type { ChartLine, ChartPoint } from './chart-point';
import { ChartCanvas } from './ChartCanvas';

interface ChartCursorProps {
  geometry: ChartGeometry;
  index: number;
  point: ChartPoint;
  line?: ChartLine;
}

export function ChartCursor({ geometry, index, point, line }: ChartCursorProps): ReactElement {
  const palette = usePalette();
  const x = getColumnCenter(geometry, index);
  const barRectangle = point.bar && getBarRectangle(geometry, index, point.bar.value);
  return (
    <ChartCanvas geometry={geometry}>
      <Line
        x1={x}
        x2={x}
        y2={barRectangle?.y ?? getValueY(geometry, 0)}
        stroke={palette.text}
        strokeDasharray="2 3"
      />
      {barRectangle && <Rect {...barRectangle} fill="none" stroke={palette.text} strokeWidth={2} />}
      {line && point.lineValue !== undefined && (
        <Circle
          cx={x}
          cy={getValueY(geometry, point.lineValue)}
          r={3.5}
          fill={palette.card}
          stroke={line.color}
          strokeWidth={2}
        />
      )}
    </ChartCanvas>
  );
}
