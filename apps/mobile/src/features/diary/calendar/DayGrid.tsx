import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableView } from '@/components/PressableView';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getMonth } from '../diary-dates';
import { indexEntriesByDate, type Score } from '../diary-entry';
import { formatEntryDate } from '../diary-text';
import { SelectionRing, useBadgeSize } from '../SelectionRing';
import { listRowEntries } from '../storage/month-storage';
import { useMonthRows } from '../storage/use-month-rows';
import { listCalendarWeeks } from './calendar-weeks';

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.2;

export interface DayGridProps {
  month: string;
  today: string;
  /** The date that has a ring. */
  markedDate: string;
  onSelectDate: (date: string) => void;
}

interface DayCellProps extends DayGridProps {
  date: string;
  score: Score | undefined;
}

function DayCell({ date, score, today, markedDate, onSelectDate }: DayCellProps): ReactElement {
  const { t } = useTranslation('diary');
  const formatter = useFormatter();
  const palette = usePalette();
  const size = useBadgeSize(daysInWeek);
  const hasEntry = score !== undefined;
  const tone = hasEntry ? palette.diary[score] : undefined;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <PressableView
      aria-label={`${formatEntryDate(date, today, formatter)}: ${hasEntry ? t(`score.${score}`) : t('noEntry')}`}
      // After a change of time zone an existing entry can lie in the future. It stays editable.
      disabled={date > today && !hasEntry}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <SelectionRing color={date === markedDate ? palette.primary : undefined}>
        <View style={[styles.badge, shape, { backgroundColor: tone?.fill ?? palette.card }]}>
          <AppText
            weight={hasEntry ? 'semibold' : 'regular'}
            color={tone?.onFill}
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
      </SelectionRing>
    </PressableView>
  );
}

/** The days of one month, coloured by score. */
export function DayGrid(props: DayGridProps): ReactElement {
  const { month } = props;
  const { formatDate } = useFormatter();
  const entriesByDate = indexEntriesByDate(listRowEntries(useMonthRows([month]).rows));
  const weeks = listCalendarWeeks(month);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="caption" secondary centered style={styles.weekday}>
            {formatDate(date, 'weekday').charAt(0)}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            getMonth(date) === month ? (
              <DayCell key={date} {...props} date={date} score={entriesByDate.get(date)?.score} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
