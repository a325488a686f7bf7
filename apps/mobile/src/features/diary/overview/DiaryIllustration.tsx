import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

const PAGE_SCORES = [1, 2, 2, 3, 5, 4, 3, 2, 0] as const;
const PAGE_COLUMN_COUNT = 3;

/** A notebook of scored days beside a sprig that sheds pollen. */
export function DiaryIllustration(): ReactElement {
  const { tonal, card, primary, diary, pollen } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={168} height={112} viewBox="0 0 168 112">
        <Path d="M14 66C8 30 44 4 86 4s76 22 70 60-40 44-76 44S19 98 14 66Z" fill={tonal} />
        <G transform="rotate(-6 72 58)">
          <Rect
            x={38}
            y={18}
            width={68}
            height={80}
            rx={10}
            fill={card}
            stroke={primary}
            strokeWidth={2}
          />
          <Path
            d="M54 13v11M72 13v11M90 13v11"
            stroke={primary}
            strokeWidth={3}
            strokeLinecap="round"
          />
          {PAGE_SCORES.map((score, index) => (
            <Circle
              key={index}
              cx={54 + (index % PAGE_COLUMN_COUNT) * 18}
              cy={44 + Math.floor(index / PAGE_COLUMN_COUNT) * 18}
              r={6.5}
              fill={diary[score].fill}
            />
          ))}
        </G>
        <Path
          d="M126 80c2-12 10-17 20-16-1 11-8 17-20 16ZM128 66c-10-3-14-10-13-19 10 2 14 9 13 19ZM131 54c-2-10 2-17 10-21 3 10 0 17-10 21Z"
          fill={pollen.low.fill}
        />
        <Path
          d="M120 98c6-14 7-30 12-48"
          fill="none"
          stroke={primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <G fill={pollen.moderate.fill}>
          <Circle cx={124} cy={26} r={3} />
          <Circle cx={140} cy={16} r={2} />
          <Circle cx={154} cy={28} r={2.5} />
          <Circle cx={24} cy={46} r={2} />
        </G>
      </Svg>
    </View>
  );
}
