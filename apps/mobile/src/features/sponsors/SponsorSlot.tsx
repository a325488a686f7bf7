import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SponsorScreen } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { openExternalUrl } from '@/navigation/external-url';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { findActiveCard } from './active-card';
import { createSponsorsQuery } from './sponsor-queries';
import { SponsorImage } from './SponsorImage';

/** The active sponsor card of `screen`. Without one it renders nothing and takes no space. */
export function SponsorSlot({ screen }: { screen: SponsorScreen }): ReactElement | null {
  const { t } = useTranslation('sponsors');
  const palette = usePalette();
  const { data: cards = [] } = useQuery(createSponsorsQuery(screen));
  const card = findActiveCard(cards, screen, useNow());
  if (!card) return null;

  return (
    <PressableView
      role="link"
      accessibilityHint={t('hint')}
      onPress={() => openExternalUrl(card.targetUrl)}
      style={[styles.card, { borderColor: palette.divider }]}
    >
      <SponsorImage key={card.imageUrl} path={card.imageUrl} />
      <View style={styles.text}>
        <AppText variant="small" secondary>
          {t('label')}
        </AppText>
        <AppText variant="label">{card.title}</AppText>
      </View>
      <Icon name="open-outline" size={18} color={palette.textSecondary} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
