import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { RoundIconButton } from './RoundIconButton';
import { MAX_CONTENT_WIDTH } from './ScreenLayout';

interface ModalSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function ModalSheet({ visible, title, onClose, children }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { palette, animation } = useAppTheme();
  const insets = useSafeAreaInsets();
  // PaperProvider sets the scale to 0 under the system's reduced-motion setting.
  const animationType = animation.scale === 0 ? 'none' : 'fade';
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.overlay,
          { backgroundColor: palette.scrim, paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.card }]}
        >
          <View style={styles.header}>
            <AppText variant="header" role="heading" style={styles.title}>
              {title}
            </AppText>
            <RoundIconButton icon="close" label={t('action.close')} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: cornerRadius.hero,
    borderTopRightRadius: cornerRadius.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
