import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ChartPoint } from '@/components/chart/chart-point';
import { LevelTag } from '@/components/LevelTag';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { getBandTone } from '../bands';
import { ValueWithUnit } from '../ValueWithUnit';
import type { HistoryPoint } from './history-point';

/** Keeps the height of an empty line, so that the plot does not move during a drag. */
const NO_BREAK_SPACE = '\u00a0';

export interface ReadoutPoint extends HistoryPoint, ChartPoint {
  valueText: string | undefined;
  unit: string;
  bandLabel: string;
}

/** Hidden from screen readers, which get the same text as the chart's value. */
export function HistoryReadout({ point }: { point: ReadoutPoint }): ReactElement {
  const tone = getBandTone(usePalette(), point.measurement?.band);
  const isCompact = useIsCompact();
  return (
    <View aria-hidden>
      <View style={styles.row}>
        <ValueWithUnit
          variant={isCompact ? 'subheader' : 'header'}
          valueText={point.valueText}
          unit={point.unit}
        />
        <LevelTag label={point.bandLabel} tone={tone} />
      </View>
      <View style={[styles.captions, !isCompact && styles.row]}>
        <AppText variant="caption" secondary>
          {point.periodLabel}
        </AppText>
        <AppText variant="caption" secondary>
          {point.detail ?? NO_BREAK_SPACE}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  captions: { marginTop: spacing.xs },
});
