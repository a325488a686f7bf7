import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableView } from './PressableView';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set; null renders nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive = false,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const accentColor = destructive ? palette.error : undefined;
  const content = (
    <>
      {icon ? <IconTile name={icon} color={accentColor} /> : leading}
      <View style={styles.text}>
        <AppText variant="label" color={accentColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" secondary>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <PressableView style={styles.row} onPress={onPress} disabled={disabled} {...accessibilityProps}>
      {content}
      {trailing === undefined && (
        <Icon name="chevron-forward" size={18} color={palette.textSecondary} />
      )}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
