import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { Tone } from '@/theme/palette';

const SPIKE_COUNT = 18;
const PORE_COUNT = 22;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const OUTLINE_POINTS = Array.from({ length: 2 * SPIKE_COUNT }, (_, index) => {
  const radius = index % 2 === 0 ? 47 : 36;
  const angle = (index * Math.PI) / SPIKE_COUNT;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(radius * Math.cos(angle)).toFixed(2)}`;
}).join(' ');

const PORES = Array.from({ length: PORE_COUNT }, (_, index) => {
  const radius = 5.6 * Math.sqrt(index + 0.5);
  const angle = index * GOLDEN_ANGLE;
  return { cx: radius * Math.cos(angle), cy: radius * Math.sin(angle) };
});

interface PollenGrainProps {
  size: number;
  tone: Tone;
  /** Draws the outline only, for an unknown level. */
  outlined: boolean;
}

export function PollenGrain({ size, tone, outlined }: PollenGrainProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Polygon
          points={OUTLINE_POINTS}
          fill={outlined ? 'none' : tone.fill}
          stroke={tone.fill}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {PORES.map((pore, index) => (
          <Circle key={index} {...pore} r={2.7} fill={outlined ? tone.fill : tone.tint} />
        ))}
      </Svg>
    </View>
  );
}
