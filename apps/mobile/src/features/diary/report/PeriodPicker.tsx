import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ModalSheet } from '@/components/ModalSheet';
import { PressableView } from '@/components/PressableView';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { cornerRadius, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { DiaryCalendar } from '../calendar/DiaryCalendar';
import { createPeriod, getMonth, type Period } from '../diary-dates';
import { useBadgeSize } from '../SelectionRing';

/** Title, weekdays and six weeks. A constant sheet height keeps the month arrows in one position. */
const MAX_CALENDAR_ROW_COUNT = 7.5;

interface DateFieldProps {
  label: string;
  date: string;
  today: string;
  onChange: (date: string) => void;
}

function DateField({ label, date, today, onChange }: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const palette = usePalette();
  const rowHeight = Math.max(MIN_TOUCH_SIZE, useBadgeSize(daysInWeek) + spacing.sm);
  const [isOpen, setIsOpen] = useState(false);
  const [month, setMonth] = useState(getMonth(date));

  function openCalendar(): void {
    setMonth(getMonth(date));
    setIsOpen(true);
  }

  function selectDate(selectedDate: string): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <PressableView
        onPress={openCalendar}
        style={[styles.field, { borderColor: palette.neutral.fill }]}
      >
        <View>
          <AppText variant="caption" secondary>
            {label}
          </AppText>
          <AppText weight="semibold">{formatDate(date, 'withYear')}</AppText>
        </View>
        <Icon name="calendar-outline" size={18} />
      </PressableView>
      <ModalSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View style={{ minHeight: MAX_CALENDAR_ROW_COUNT * rowHeight }}>
          <DiaryCalendar
            month={month}
            today={today}
            markedDate={date}
            onChangeMonth={setMonth}
            onSelectDate={selectDate}
          />
        </View>
      </ModalSheet>
    </>
  );
}

interface PeriodPickerProps {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
}

/** Presets that end today, and two dates. A date that passes the other one moves it along. */
export function PeriodPicker({
  period: { startDate, endDate },
  today,
  onChange,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('diary');
  const presets = [
    { dayCount: 30, label: t('dayCount', { count: 30 }) },
    { dayCount: 90, label: t('dayCount', { count: 90 }) },
    { dayCount: 365, label: t('report.year') },
  ].map(({ dayCount, label }) => ({ value: createPeriod(today, dayCount).startDate, label }));

  return (
    <>
      <SegmentedPicker
        label={t('patterns.period')}
        options={presets}
        value={endDate === today ? startDate : ''}
        onChange={(date) => onChange({ startDate: date, endDate: today })}
      />
      <View style={styles.fields}>
        <DateField
          label={t('report.startDate')}
          date={startDate}
          today={today}
          onChange={(date) =>
            onChange({ startDate: date, endDate: date > endDate ? date : endDate })
          }
        />
        <DateField
          label={t('report.endDate')}
          date={endDate}
          today={today}
          onChange={(date) =>
            onChange({ startDate: date < startDate ? date : startDate, endDate: date })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.button,
    borderWidth: 1,
  },
});
