import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

const SUN_COLOR = '#F5C866';

export function LahorLogo({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.8} viewBox="148 184 720 576">
        <Circle cx={738} cy={318} r={96} fill={SUN_COLOR} />
        <G fill="none" stroke={palette.primary} strokeWidth={58} strokeLinecap="round">
          <Path d="M244 404C320 366 390 410 470 410A90 90 0 1 0 387 285" />
          <Path d="M190 548C290 486 390 538 500 544C590 549 660 526 730 526A94 94 0 1 1 644 658" />
          <Path d="M276 656C346 638 410 670 490 674" />
        </G>
      </Svg>
    </View>
  );
}
