import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { ListCard } from '@/components/ListCard';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getFigureBarColor } from './bar-color';
import type { BarFigure, StatisticsText } from './statistics-text';

interface StatisticsProps {
  statistics: StatisticsText;
}

function FigureBar({ bar }: { bar: BarFigure }): ReactElement {
  const palette = usePalette();
  const backgroundColor = getFigureBarColor(bar, palette);
  return (
    <View accessible style={styles.figure}>
      <View style={styles.figureText}>
        <AppText style={styles.figureLabel}>{bar.label}</AppText>
        <AppText weight="semibold" tabular>
          {bar.value}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.neutral.tint }]}>
        <View style={[styles.bar, { backgroundColor, width: `${bar.fraction * 100}%` }]} />
      </View>
    </View>
  );
}

export function TotalsCard({ statistics }: StatisticsProps): ReactElement {
  const { diary } = usePalette();
  return (
    <HeroCard tone={{ fill: diary[4].fill, tint: diary[1].fill }} style={styles.totals}>
      {statistics.totals.map(({ label, value }) => (
        <View key={label} accessible style={styles.total}>
          <AppText variant="title" centered color={diary[5].fill}>
            {value}
          </AppText>
          <AppText variant="caption" weight="medium" centered maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </HeroCard>
  );
}

export function CountsCard({ statistics }: StatisticsProps): ReactElement {
  return (
    <Card>
      {statistics.counts.map((bar) => (
        <FigureBar key={bar.label} bar={bar} />
      ))}
    </Card>
  );
}

export function ComparisonsCard({ statistics }: StatisticsProps): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <ListCard>
      {statistics.comparisons.map(({ name, bars, footnote }) => (
        <View key={name} style={styles.comparison}>
          <AppText variant="label" role="heading">
            {name}
          </AppText>
          {bars.map((bar) => (
            <FigureBar key={bar.kind} bar={bar} />
          ))}
          {footnote !== undefined && (
            <AppText variant="small" secondary>
              {footnote}
            </AppText>
          )}
        </View>
      ))}
      {statistics.tooFewDaysMessage !== undefined && (
        <View style={styles.comparison}>
          <AppText variant="label">{t('patterns.tooFewDays')}</AppText>
          <AppText variant="small" secondary>
            {statistics.tooFewDaysMessage}
          </AppText>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  figureText: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figureLabel: { flex: 1 },
  bar: { height: 8, borderRadius: 4 },
  totals: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  total: { flex: 1 },
  comparison: { gap: spacing.sm, paddingVertical: spacing.lg },
});
