import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { NativeTimePicker } from '@/adapters/time-picker/NativeTimePicker';
import type { TimePickerProps } from '@/adapters/time-picker/time-picker';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ModalSheet } from '@/components/ModalSheet';
import { RoundIconButton } from '@/components/RoundIconButton';
import { spacing } from '@/theme/tokens';

const UNITS = { hour: { step: 1, modulus: 24 }, minute: { step: 5, modulus: 60 } };

interface TimeStepperProps {
  unit: keyof typeof UNITS;
  /** Two digits. */
  value: string;
  onChange: (value: string) => void;
}

function TimeStepper({ unit, value, onChange }: TimeStepperProps): ReactElement {
  const { step, modulus } = UNITS[unit];
  function addToValue(amount: number): void {
    onChange(String((Number(value) + amount + modulus) % modulus).padStart(2, '0'));
  }
  return (
    <View style={styles.stepper}>
      <RoundIconButton icon="chevron-up" label={`Later ${unit}`} onPress={() => addToValue(step)} />
      <AppText variant="hero" tabular>
        {value}
      </AppText>
      <RoundIconButton
        icon="chevron-down"
        label={`Earlier ${unit}`}
        onPress={() => addToValue(-step)}
      />
    </View>
  );
}

function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  return (
    <ModalSheet visible title={title} onClose={onCancel}>
      <View style={styles.clock}>
        <TimeStepper unit="hour" value={hour} onChange={setHour} />
        <AppText variant="hero">:</AppText>
        <TimeStepper unit="minute" value={minute} onChange={setMinute} />
      </View>
      <ActionButton label={t('action.done')} onPress={() => onConfirm(`${hour}:${minute}`)} />
    </ModalSheet>
  );
}

export const DevTimePicker = Platform.OS === 'web' ? BrowserTimePicker : NativeTimePicker;

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  stepper: { alignItems: 'center', gap: spacing.sm },
});
