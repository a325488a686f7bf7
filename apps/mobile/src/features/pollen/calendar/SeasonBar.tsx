import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme/theme';

export const SEASON_PHASES = ['season', 'peak'] as const;

interface SeasonBarProps {
  phase: (typeof SEASON_PHASES)[number];
  style: StyleProp<ViewStyle>;
}

/** The phases differ in thickness as well as in colour. */
export function SeasonBar({ phase, style }: SeasonBarProps): ReactElement {
  const palette = usePalette();
  return <View style={[styles[phase], { backgroundColor: palette.primary }, style]} />;
}

const styles = StyleSheet.create({
  season: { height: 6, borderRadius: 3, opacity: 0.55 },
  peak: { height: 12, borderRadius: 6 },
});
