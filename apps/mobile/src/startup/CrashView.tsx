import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { usePalette } from '@/theme/theme';

/** Shown after a render error, and when device storage is unreadable at launch. */
export function CrashView({ retry }: { retry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <EmptyView
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('action.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}
