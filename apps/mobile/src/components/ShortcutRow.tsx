import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface ShortcutRowProps {
  shortcuts: readonly { label: string; icon: IconName; href: Href }[];
}

export function ShortcutRow({ shortcuts }: ShortcutRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, href }) => (
        <PressableView
          key={label}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={[styles.shortcut, { backgroundColor: palette.tonal }]}
        >
          <Icon name={icon} size={18} />
          <AppText weight="semibold" color={palette.primary}>
            {label}
          </AppText>
        </PressableView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: '27%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: cornerRadius.button,
  },
});
