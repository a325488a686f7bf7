import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { useAirText } from '../air-text';
import type { MissingReadingCause } from './city-air';

const CAUSE_ICONS: Record<MissingReadingCause, IconName> = {
  noStation: 'radio-outline',
  notReporting: 'pause-circle-outline',
  noData: 'hourglass-outline',
};

export function MissingReadingHero({ cause }: { cause: MissingReadingCause }): ReactElement {
  const { t } = useAirText();
  const palette = usePalette();
  return (
    <HeroCard
      tone={{ tint: palette.neutral.tint, fill: palette.controlBorder }}
      style={styles.hero}
    >
      <IconTile name={CAUSE_ICONS[cause]} size={52} backgroundColor={palette.card} />
      <AppText variant="header" role="heading" centered>
        {t('common:noCurrentReading')}
      </AppText>
      <AppText color={palette.neutral.onTint} centered>
        {t(`missingReading.${cause}.message`)}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.gutter },
});
