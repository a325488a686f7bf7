import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'text' | 'destructive' | 'destructiveText';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.primary, color: palette.onPrimary },
    tonal: { backgroundColor: palette.tonal, color: palette.primary },
    text: { backgroundColor: 'transparent', color: palette.primary },
    destructive: { backgroundColor: palette.error, color: palette.onPrimary },
    destructiveText: { backgroundColor: 'transparent', color: palette.error },
  }[variant];

  return (
    <PressableView
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator size={18} color={color} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} centered style={styles.label}>
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.button,
  },
  label: { flexShrink: 1 },
});
