import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { ShortcutRow } from '@/components/ShortcutRow';
import { usePalette } from '@/theme/theme';

export function AirShortcuts({ cityId }: { cityId: string }): ReactElement {
  const { t } = useTranslation('air');
  return (
    <ShortcutRow
      shortcuts={[
        { label: t('shortcut.details'), icon: 'stats-chart-outline', href: `/city/${cityId}` },
        { label: t('shortcut.map'), icon: 'map-outline', href: '/air-map' },
        { label: t('shortcut.ranking'), icon: 'podium-outline', href: '/ranking' },
      ]}
    />
  );
}

/** Leads from the 24-hour preview to the full history. */
export function CityDetailLink({ cityId }: { cityId: string }): ReactElement {
  const { t } = useTranslation('air');
  const palette = usePalette();
  return (
    <PressableView
      role="link"
      onPress={() => router.navigate(`/city/${cityId}`)}
      style={styles.link}
    >
      <AppText weight="semibold" color={palette.primary}>
        {t('shortcut.details')}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
