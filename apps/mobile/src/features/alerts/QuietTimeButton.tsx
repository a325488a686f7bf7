import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/adapters/services';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

interface QuietTimeButtonProps {
  preferenceKey: 'quietFrom' | 'quietTo';
  icon: IconName;
}

/** Shows one end of the quiet hours. A tap opens the time picker. */
export function QuietTimeButton({ preferenceKey, icon }: QuietTimeButtonProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { TimePicker } = useServices();
  const palette = usePalette();
  const time = usePreferences((preferences) => preferences[preferenceKey]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerTitle = t(`quietHours.${preferenceKey}.pickerTitle`);

  function saveTime(selectedTime: string): void {
    updatePreferences({ [preferenceKey]: selectedTime });
    setIsPickerOpen(false);
  }

  return (
    <>
      <PressableView
        aria-label={`${pickerTitle}: ${time}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, { backgroundColor: palette.tonal }]}
      >
        <View style={styles.label}>
          <Icon name={icon} size={16} />
          <AppText variant="small" weight="medium" color={palette.primary}>
            {t(`quietHours.${preferenceKey}.label`)}
          </AppText>
        </View>
        <AppText variant="header" tabular>
          {time}
        </AppText>
      </PressableView>
      {isPickerOpen && (
        <TimePicker
          title={pickerTitle}
          initialTime={time}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: spacing.xs, padding: spacing.md, borderRadius: cornerRadius.button },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
