import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/theme/theme';
import { durationMs } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const THUMB_OFFSET = 20;

/** The whole row is the switch: one touch target and one screen reader element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: durationMs.short }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? palette.primary : palette.controlBorder },
          ]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: palette.card }, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, borderRadius: 14, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
