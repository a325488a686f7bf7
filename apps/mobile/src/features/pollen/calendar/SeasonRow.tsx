import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { AllergenSeason } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { formatMonthRanges, listMonthRanges, MONTHS } from '../season-months';
import { SEASON_PHASES, SeasonBar } from './SeasonBar';

interface SeasonRowProps {
  name: string;
  season: AllergenSeason;
  currentMonth: number;
}

function getYearPercentage(monthCount: number): DimensionValue {
  return `${(100 * monthCount) / MONTHS.length}%`;
}

export function SeasonRow({ name, season, currentMonth }: SeasonRowProps): ReactElement {
  const { t } = useTranslation('pollen');
  const { formatMonth } = useFormatter();
  const palette = usePalette();
  const months = formatMonthRanges(season.seasonMonths, formatMonth);
  const peakMonths = formatMonthRanges(season.peakMonths, formatMonth);
  const seasonText = peakMonths ? t('calendar.seasonWithPeak', { months, peakMonths }) : months;
  const currentMonthStyle = {
    backgroundColor: palette.tonal,
    borderColor: palette.neutral.fill,
    borderWidth: 1,
  };

  return (
    <View accessible testID="season-row" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" secondary>
          {seasonText || t('rareInRegion')}
        </AppText>
      </View>
      <View aria-hidden style={styles.track}>
        {MONTHS.map((month) => (
          <View key={month} style={[styles.month, month === currentMonth && currentMonthStyle]}>
            {!season.seasonMonths.includes(month) && (
              <View style={[styles.dot, { backgroundColor: palette.neutral.fill }]} />
            )}
          </View>
        ))}
        {SEASON_PHASES.flatMap((phase) =>
          listMonthRanges(season[`${phase}Months`]).map(({ start, end }) => (
            <SeasonBar
              key={`${phase}-${start}`}
              phase={phase}
              style={[
                styles.bar,
                {
                  left: getYearPercentage(start - 1),
                  right: getYearPercentage(MONTHS.length - end),
                },
              ]}
            />
          )),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { flexDirection: 'row', alignItems: 'center' },
  month: {
    width: getYearPercentage(1),
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
  bar: { position: 'absolute', marginHorizontal: spacing.xs },
});
