import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DigitBadge } from '@/components/DigitBadge';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { FOOTNOTE_MARK, type LegendItem } from './legend-item';

interface MapLegendProps {
  items: readonly LegendItem[];
  /** `grid` aligns the items in two or three columns. */
  layout: 'grid' | 'inline';
  footnote?: string;
}

export function MapLegend({ items, layout, footnote }: MapLegendProps): ReactElement {
  const gridItemStyle = { minWidth: useIsCompact() ? '47%' : '30%', gap: spacing.sm } as const;
  return (
    <View style={styles.legend}>
      {items.map(({ text, colors, label }) => (
        <View key={text} accessible style={[styles.item, layout === 'grid' && gridItemStyle]}>
          <DigitBadge text={text} colors={colors} size={layout === 'grid' ? 24 : 20} />
          <AppText variant="caption" secondary style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
      {footnote ? (
        <AppText variant="caption" secondary style={styles.footnote}>
          {FOOTNOTE_MARK} {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  footnote: { width: '100%' },
});
