import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ModalSheet } from '@/components/ModalSheet';
import { getLanguage } from '@/i18n/i18n';
import { useAppTheme } from '@/theme/theme';

import type { TimePickerProps } from './time-picker';

/** iOS derives the clock format from the locale; both of these use 24 hours. */
const IOS_LOCALES = { en: 'en-GB', hr: 'hr-HR' };

/** The picker takes a local Date. The day is fixed, because today can have a clock change. */
function convertToDate(time: string): Date {
  return new Date(2020, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3)));
}

function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** Uses the imperative API: the component would reopen the dialog, and reset it, on each render. */
function AndroidTimeDialog({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: convertToDate(initialTime),
      positiveButton: { label: t('action.done') },
      negativeButton: { label: t('action.cancel') },
      onValueChange: (_event, date) => onConfirm(formatTime(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

function IosTimeSheet({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(() => convertToDate(initialTime));
  return (
    <ModalSheet visible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale={IOS_LOCALES[getLanguage()]}
        themeVariant={dark ? 'dark' : 'light'}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <ActionButton label={t('action.done')} onPress={() => onConfirm(formatTime(selectedDate))} />
    </ModalSheet>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSheet;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
