import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/theme/palette';
import { cornerRadius, spacing } from '@/theme/tokens';

interface HeroCardProps extends ViewProps {
  tone: Pick<Tone, 'fill' | 'tint'>;
}

/** The tinted card at the top of a screen, with two waves in its corner. */
export function HeroCard({ tone, style, children, ...viewProps }: HeroCardProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: tone.tint }, style]}>
      <View aria-hidden style={styles.waves}>
        <Svg width={220} height={76} viewBox="0 0 220 76">
          <Path d="M0 0C22 34 66 26 112 36S182 64 220 76V0Z" fill={tone.fill} opacity={0.1} />
          <Path d="M88 0C106 26 150 18 178 26S206 34 220 38V0Z" fill={tone.fill} opacity={0.12} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: cornerRadius.hero,
    padding: spacing.lg,
    gap: spacing.md,
    overflow: 'hidden',
  },
  waves: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
