import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

interface LevelMeterProps {
  level: number;
  maxLevel: number;
  tone: Tone;
  /** Draws outlined segments, for a forecast. */
  outlined?: boolean;
}

/** Segments that fill the parent's width. Decorative: pair it with the level as text. */
export function LevelMeter({
  level,
  maxLevel,
  tone,
  outlined = false,
}: LevelMeterProps): ReactElement {
  const palette = usePalette();
  const activeColors = {
    backgroundColor: outlined ? tone.tint : tone.fill,
    borderColor: tone.outline,
  };
  const inactiveColors = {
    backgroundColor: outlined ? 'transparent' : palette.divider,
    borderColor: palette.divider,
  };
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: maxLevel }, (_, index) => (
        <View key={index} style={[styles.segment, index < level ? activeColors : inactiveColors]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 7, borderRadius: 4, borderWidth: 1 },
});
