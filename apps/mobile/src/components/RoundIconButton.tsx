import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/theme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface RoundIconButtonProps {
  icon: IconName;
  /** Screen reader label. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  backgroundColor?: string;
  color?: string;
}

export function RoundIconButton({
  icon,
  label,
  onPress,
  disabled,
  backgroundColor,
  color,
}: RoundIconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableView
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: backgroundColor ?? palette.tonal }]}
    >
      <Icon name={icon} color={color} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
