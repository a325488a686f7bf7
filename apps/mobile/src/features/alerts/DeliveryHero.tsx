import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/adapters/services';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { BellIllustration } from './BellIllustration';
import { useDeliveryStatus } from './use-delivery-status';

const APPEARANCES = {
  on: { toneName: 'primary', bellState: 'ringing' },
  off: { toneName: 'primary', bellState: 'idle' },
  saving: { toneName: 'primary', bellState: 'idle' },
  unavailable: { toneName: 'neutral', bellState: 'muted' },
  blocked: { toneName: 'warning', bellState: 'muted' },
  airBlocked: { toneName: 'warning', bellState: 'muted' },
  pollenBlocked: { toneName: 'warning', bellState: 'muted' },
  unsynced: { toneName: 'neutral', bellState: 'idle' },
  noSource: { toneName: 'neutral', bellState: 'idle' },
} as const;

/** Says whether alerts reach this phone and, if they do not, why. */
export function DeliveryHero(): ReactElement {
  const { t } = useTranslation('alerts');
  const { pushGateway } = useServices();
  const palette = usePalette();
  const status = useDeliveryStatus();
  const { toneName, bellState } = APPEARANCES[status];
  const { tint, onTint } = {
    primary: { tint: palette.tonal, onTint: palette.primary },
    neutral: palette.neutral,
    warning: palette.warning,
  }[toneName];

  return (
    <HeroCard tone={{ tint, fill: onTint }} aria-live="polite">
      <View style={styles.header}>
        <BellIllustration color={onTint} state={bellState} />
        <AppText variant="header" role="heading" style={styles.title}>
          {t(`status.${status}.title`)}
        </AppText>
      </View>
      <AppText>{t(`status.${status}.message`)}</AppText>
      {toneName === 'warning' && (
        <ActionButton
          icon="settings-outline"
          label={t('openSettings')}
          onPress={() => void pushGateway.openSettings()}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
