import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/adapters/time-picker/NativeTimePicker';
import type { TimePickerProps } from '@/adapters/time-picker/time-picker';
import { ActionButton } from '@/components/ActionButton';
import { ModalSheet } from '@/components/ModalSheet';
import { useAppTheme } from '@/theme/theme';
import { cornerRadius, spacing, textStyles } from '@/theme/tokens';

function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { palette, dark } = useAppTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <ModalSheet visible title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          alignSelf: 'center',
          maxWidth: '100%',
          boxSizing: 'border-box',
          marginBlock: spacing.lg,
          padding: spacing.lg,
          border: 'none',
          borderRadius: cornerRadius.card,
          background: palette.tonal,
          color: palette.text,
          colorScheme: dark ? 'dark' : 'light',
          fontFamily: textStyles.title.fontFamily,
          fontSize: textStyles.title.fontSize,
        }}
      />
      <ActionButton
        label={t('action.done')}
        disabled={time === ''}
        onPress={() => onConfirm(time)}
      />
    </ModalSheet>
  );
}

export const DevTimePicker = Platform.OS === 'web' ? BrowserTimePicker : NativeTimePicker;
