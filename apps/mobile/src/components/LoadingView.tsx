import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 900;

/** Pulses its skeleton children and announces them as one loading element. */
export function LoadingView({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBoxProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBox({
  height,
  width,
  borderRadius = cornerRadius.card,
}: SkeletonBoxProps): ReactElement {
  const palette = usePalette();
  return <View style={{ height, width, borderRadius, backgroundColor: palette.neutral.tint }} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBox height={14} width="40%" />
          <SkeletonBox height={10} width="65%" />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { height: 60, justifyContent: 'center', gap: spacing.sm },
});
