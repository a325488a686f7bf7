import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface NoticeBannerProps {
  icon: IconName;
  title?: string;
  message: string;
  severity?: 'warning' | 'info';
  /** A text button below the message. */
  action?: { label: string; onPress: () => void };
  /** An icon button without a background. */
  trailing?: ReactNode;
}

export function NoticeBanner({
  icon,
  title,
  message,
  severity = 'warning',
  action,
  trailing,
}: NoticeBannerProps): ReactElement {
  const palette = usePalette();
  const { tint, onTint } =
    severity === 'warning' ? palette.warning : { tint: palette.tonal, onTint: palette.primary };
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={22} color={onTint} />
      <View style={[styles.text, !action && styles.textWithoutAction]}>
        {title ? (
          <AppText weight="semibold" color={onTint}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" color={onTint}>
          {message}
        </AppText>
        {action && (
          <PressableView onPress={action.onPress} style={styles.action}>
            <AppText weight="semibold" color={onTint} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressableView>
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.button,
  },
  text: { flex: 1, paddingTop: spacing.md },
  textWithoutAction: { paddingBottom: spacing.md },
  // The empty part of the button's touch target overlaps the gap and the padding.
  trailing: { marginLeft: -spacing.gutter, marginRight: -spacing.md },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
