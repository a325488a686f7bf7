import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';
import { useIsCompact } from '@/theme/use-is-compact';

interface BellIllustrationProps {
  color: string;
  state: 'ringing' | 'idle' | 'muted';
}

export function BellIllustration({ color, state }: BellIllustrationProps): ReactElement {
  const palette = usePalette();
  const size = useIsCompact() ? 48 : 64;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={32} fill={palette.card} />
        <G fill={color} opacity={state === 'ringing' ? 1 : 0.55}>
          <Circle cx={32} cy={16.5} r={2.5} />
          <Path d="M32 18c-6.6 0-10.5 5-10.5 11v5.5c0 2-1.3 3.6-2.8 5.2-1.1 1.2-.3 2.8 1.3 2.8h24c1.6 0 2.4-1.6 1.3-2.8-1.5-1.6-2.8-3.2-2.8-5.2V29c0-6-3.9-11-10.5-11Z" />
          <Path d="M27.5 44.5a4.5 4.5 0 0 0 9 0Z" />
        </G>
        <G fill="none" strokeLinecap="round" stroke={color} strokeWidth={2.4}>
          {state === 'ringing' && (
            <Path d="M14.5 28c0-4.5 1.8-8.5 5-11.5M49.5 28c0-4.5-1.8-8.5-5-11.5" />
          )}
          {state === 'muted' && (
            <>
              <Path d="M17 17l30 30" stroke={palette.card} strokeWidth={7} />
              <Path d="M17 17l30 30" />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
