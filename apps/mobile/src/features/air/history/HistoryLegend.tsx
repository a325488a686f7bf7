import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const SYMBOLS = ['bar', 'outlinedBar', 'backgroundBar', 'line'] as const;

/** The label of each symbol that the chart draws. */
export type LegendLabels = Partial<Record<(typeof SYMBOLS)[number], string>>;

export function HistoryLegend({ labels }: { labels: LegendLabels }): ReactElement | null {
  const palette = usePalette();
  const symbols = SYMBOLS.filter((symbol) => labels[symbol]);
  if (symbols.length === 0) return null;

  const symbolStyles = {
    bar: [styles.bar, { backgroundColor: palette.controlBorder }],
    outlinedBar: [styles.bar, { borderWidth: 1, borderColor: palette.textSecondary }],
    backgroundBar: [styles.bar, { backgroundColor: palette.controlBorder, opacity: 0.35 }],
    line: [styles.line, { backgroundColor: palette.text }],
  };
  return (
    <View style={styles.legend}>
      {symbols.map((symbol) => (
        <View key={symbol} style={styles.item}>
          <View style={symbolStyles[symbol]} />
          <AppText variant="caption" secondary style={styles.label}>
            {labels[symbol]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  bar: { width: 7, height: 12, borderRadius: 2 },
  line: { width: 14, height: 2, borderRadius: 1 },
});
