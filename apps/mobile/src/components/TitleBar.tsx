import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableView } from './PressableView';
import { RoundIconButton } from './RoundIconButton';

/** The bar never scrolls away, so larger text would leave too little room for the content. */
const MAX_FONT_SCALE = 1.2;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no back button. Defaults to `back`. */
  navigation?: 'tab' | 'back' | 'close';
  /** Makes the title a button with a chevron; `hint` names its action for screen readers. */
  titleAction?: { hint: string; onPress: () => void };
  trailing?: ReactNode;
}

/** Falls back to the first tab when a deep link opened the screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TitleBar({
  title,
  subtitle,
  navigation = 'back',
  titleAction,
  trailing,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const heading = (
    <>
      <View style={styles.titleRow}>
        <AppText
          variant={navigation === 'tab' ? 'title' : 'header'}
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" />}
      </View>
      {subtitle ? (
        <AppText variant="small" secondary maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={styles.bar}>
      {navigation !== 'tab' && (
        <RoundIconButton
          icon={navigation === 'back' ? 'chevron-back' : 'close'}
          label={t(`action.${navigation}`)}
          onPress={navigateBack}
        />
      )}
      {titleAction ? (
        <PressableView
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.heading}
        >
          {heading}
        </PressableView>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
