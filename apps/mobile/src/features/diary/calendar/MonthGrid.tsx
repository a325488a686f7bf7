import { monthsInYear } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableView } from '@/components/PressableView';
import { capitalizeText, useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { shiftMonth } from '../diary-dates';
import { formatMonthTitle } from '../diary-text';

interface MonthGridProps {
  selectedMonth: string;
  lastMonth: string;
  storedMonths: readonly string[];
  onSelectMonth: (month: string) => void;
}

/** The twelve months of the year of `selectedMonth`. Those with entries are tinted and bold. */
export function MonthGrid({
  selectedMonth,
  lastMonth,
  storedMonths,
  onSelectMonth,
}: MonthGridProps): ReactElement {
  const formatter = useFormatter();
  const palette = usePalette();
  const january = `${selectedMonth.slice(0, 4)}-01`;
  return (
    <View style={styles.grid}>
      {Array.from({ length: monthsInYear }, (_, index) => {
        const month = shiftMonth(january, index);
        const hasEntries = storedMonths.includes(month);
        const backgroundColor = hasEntries ? palette.diary[1].fill : palette.card;
        const borderColor = month === selectedMonth ? palette.primary : backgroundColor;
        return (
          <PressableView
            key={month}
            aria-label={formatMonthTitle(month, formatter)}
            disabled={month > lastMonth}
            onPress={() => onSelectMonth(month)}
            style={[styles.month, { backgroundColor, borderColor }]}
          >
            <AppText weight={hasEntries ? 'semibold' : 'regular'} centered>
              {capitalizeText(formatter.formatMonth(index + 1, 'short'))}
            </AppText>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
  month: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: cornerRadius.button,
    borderWidth: 2,
  },
});
