import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getPollenLevelName } from '../pollen-level';
import type { HighestLevel, WeeklyRankingEntry } from './weekly-ranking';

function getBarHeight(level: number): number {
  return 3 + 6 * level;
}

/** One bar per weekday, whose height is the level. A day without a level has a dot. */
export function WeekChart({ days }: Pick<WeeklyRankingEntry, 'days'>): ReactElement {
  const { formatDate } = useFormatter();
  const { neutral } = usePalette();
  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({ date, highest }) => (
        <View key={date} style={styles.day}>
          <View style={styles.plot}>
            {highest ? (
              <LevelBar {...highest} />
            ) : (
              <View style={[styles.dot, { backgroundColor: neutral.fill }]} />
            )}
          </View>
          <AppText variant="caption" secondary centered>
            {formatDate(date, 'weekdayShort').charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function LevelBar({ level, measured }: HighestLevel): ReactElement {
  const tone = usePalette().pollen[getPollenLevelName(level)];
  const colors = { backgroundColor: measured ? tone.fill : tone.tint, borderColor: tone.outline };
  return <View style={[styles.bar, colors, { height: getBarHeight(level) }]} />;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, gap: 2 },
  plot: { flexGrow: 1, justifyContent: 'flex-end' },
  dot: { width: 4, height: 4, borderRadius: 2, alignSelf: 'center' },
  bar: { borderRadius: 4, borderWidth: 1 },
});
