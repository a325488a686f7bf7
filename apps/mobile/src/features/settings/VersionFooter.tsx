import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

import { LahorLogo } from './LahorLogo';

export function VersionFooter(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.footer}>
      <LahorLogo size={44} />
      <AppText variant="small" weight="semibold" centered>
        {t('more.version', { version: Constants.expoConfig?.version })}
      </AppText>
      <AppText variant="caption" secondary centered>
        {t('more.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.lg },
});
