import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/chart/BarChart';
import { DigitBadge } from '@/components/DigitBadge';
import { MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { SCORES } from '../diary-entry';
import { useTextContext } from '../use-text-context';
import { listScorePoints, type ScorePoint, type ScoreSeries } from './score-points';

const PLOT_HEIGHT = 150;

function PointReadout({ point }: { point: ScorePoint }): ReactElement {
  const palette = usePalette();
  const score = point.lineValue;
  // Single lines keep the readout's height constant, so the plot does not move during a drag.
  return (
    <View style={styles.readout}>
      <View style={styles.readoutText}>
        <AppText variant="small" secondary numberOfLines={1} adjustsFontSizeToFit>
          {point.dateLabel}
        </AppText>
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {point.scoreLabel}
        </AppText>
        <AppText variant="small" numberOfLines={1} adjustsFontSizeToFit>
          {point.pollenLabel}
        </AppText>
      </View>
      <DigitBadge
        text={String(score ?? '–')}
        colors={score === undefined ? palette.neutral : palette.diary[score]}
        size={40}
      />
    </View>
  );
}

/** The score as a line over bars of the pollen levels that the entries copied. */
export function ScoreChart(series: ScoreSeries): ReactElement {
  const context = useTextContext();
  const palette = usePalette();
  return (
    <BarChart
      label={context.t('patterns.chart')}
      points={listScorePoints(series, palette, context)}
      ticks={SCORES}
      barMaxValue={MAX_POLLEN_LEVEL}
      line={{ color: palette.diary[5].fill, hasDots: true }}
      plotHeight={PLOT_HEIGHT}
      renderReadout={(point) => <PointReadout point={point} />}
    />
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  readoutText: { flex: 1 },
});
