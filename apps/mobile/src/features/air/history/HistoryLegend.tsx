import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const SYMBOLS = ['bar', 'backgroundBar', 'line'] as const;

/** The label of each symbol that the chart draws. */
export type LegendLabels = Partial<Record<(typeof SYMBOLS)[number], string>>;

export function HistoryLegend({ labels }: { labels: LegendLabels }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {SYMBOLS.filter((symbol) => labels[symbol]).map((symbol) => (
        <View key={symbol} style={styles.item}>
          <View
            style={[
              styles[symbol],
              { backgroundColor: symbol === 'line' ? palette.text : palette.controlBorder },
            ]}
          />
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
  backgroundBar: { width: 7, height: 12, borderRadius: 2, opacity: 0.35 },
  line: { width: 14, height: 2, borderRadius: 1 },
});
