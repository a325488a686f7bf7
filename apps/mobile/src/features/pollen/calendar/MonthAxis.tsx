import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { MONTHS } from '../season-months';

/** Month labels aligned with the tracks of `SeasonRow` inside a card. */
export function MonthAxis({ currentMonth }: { currentMonth: number }): ReactElement {
  const { t } = useTranslation('pollen');
  const { formatMonth } = useFormatter();
  const palette = usePalette();
  const monthLabels = t('calendar.monthLabels').split(' ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.currentMonth', { month: formatMonth(currentMonth, 'long') })}
      style={[styles.axis, { backgroundColor: palette.background }]}
    >
      {MONTHS.map((month, index) => (
        <View
          key={month}
          style={[styles.month, month === currentMonth && { backgroundColor: palette.primary }]}
        >
          <AppText
            variant="caption"
            weight="semibold"
            color={month === currentMonth ? palette.onPrimary : palette.textSecondary}
            maxFontSizeMultiplier={1.15}
          >
            {monthLabels[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', paddingHorizontal: spacing.lg + 1, paddingVertical: spacing.sm },
  month: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.pill,
  },
});
