import { monthsInYear } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { useFormatter } from '@/i18n/formatter';
import { spacing } from '@/theme/tokens';

import { getMonth, MIN_ENTRY_DATE, shiftMonth } from '../diary-dates';
import { formatMonthTitle } from '../diary-text';
import { useDiaryStore } from '../storage/diary-store';
import { DayGrid, MAX_CALENDAR_FONT_SCALE, type DayGridProps } from './DayGrid';
import { MonthGrid } from './MonthGrid';

interface DiaryCalendarProps extends DayGridProps {
  onChangeMonth: (month: string) => void;
}

/** A month of days. Its title switches to the months of a year, to reach a distant date quickly. */
export function DiaryCalendar({ onChangeMonth, ...gridProps }: DiaryCalendarProps): ReactElement {
  const { month, today } = gridProps;
  const { t } = useTranslation('diary');
  const formatter = useFormatter();
  const storedMonths = useDiaryStore((state) => state.storedMonths);
  const [view, setView] = useState<'days' | 'months'>('days');

  const monthStep = view === 'days' ? 1 : monthsInYear;
  const previousMonth = shiftMonth(month, -monthStep);
  const nextMonth = shiftMonth(month, monthStep);
  const lastMonth = storedMonths.findLast((stored) => stored > getMonth(today)) ?? getMonth(today);

  function selectMonth(selectedMonth: string): void {
    onChangeMonth(selectedMonth);
    setView('days');
  }

  return (
    <View>
      <View style={styles.header}>
        <RoundIconButton
          icon="chevron-back"
          label={t(`calendar.previous.${view}`)}
          backgroundColor="transparent"
          disabled={previousMonth < getMonth(MIN_ENTRY_DATE)}
          onPress={() => onChangeMonth(previousMonth)}
        />
        <PressableView
          accessibilityHint={t('calendar.toggleHint')}
          aria-expanded={view === 'months'}
          onPress={() => setView(view === 'days' ? 'months' : 'days')}
          style={styles.titleButton}
        >
          <AppText
            variant="subheader"
            centered
            aria-live="polite"
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.title}
          >
            {view === 'days' ? formatMonthTitle(month, formatter) : month.slice(0, 4)}
          </AppText>
          <Icon name={view === 'days' ? 'chevron-down' : 'chevron-up'} size={16} />
        </PressableView>
        <RoundIconButton
          icon="chevron-forward"
          label={t(`calendar.next.${view}`)}
          backgroundColor="transparent"
          disabled={month >= lastMonth}
          onPress={() => onChangeMonth(nextMonth > lastMonth ? lastMonth : nextMonth)}
        />
      </View>
      {view === 'days' ? (
        <DayGrid {...gridProps} />
      ) : (
        <MonthGrid
          selectedMonth={month}
          lastMonth={lastMonth}
          storedMonths={storedMonths}
          onSelectMonth={selectMonth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
