import { useQuery } from '@tanstack/react-query';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SponsorScreen } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { HasScrolledContext } from '@/components/ScreenLayout';
import { openHttpsLink } from '@/navigation/external-url';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { findActiveCard } from './active-card';
import { createSponsorsQuery } from './sponsor-queries';
import { SponsorImage } from './SponsorImage';

/**
 * The active sponsor card of `screen`, or nothing. Below the viewport its image waits for the first
 * scroll, which keeps it out of the launch transfer. It must be a direct child of ScreenLayout.
 */
export function SponsorSlot({ screen }: { screen: SponsorScreen }): ReactElement | null {
  const { t } = useTranslation('sponsors');
  const palette = usePalette();
  const { data: cards = [] } = useQuery(createSponsorsQuery(screen));
  const card = findActiveCard(cards, screen, useNow());
  const hasScrolled = use(HasScrolledContext);
  const windowHeight = useWindowDimensions().height;
  const [offsetY, setOffsetY] = useState(Infinity);
  if (!card) return null;

  return (
    <PressableView
      role="link"
      accessibilityHint={t('hint')}
      onPress={() => openHttpsLink(card.targetUrl)}
      onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}
      style={[styles.card, { borderColor: palette.divider }]}
    >
      <SponsorImage
        key={card.imageUrl}
        path={card.imageUrl}
        deferred={!hasScrolled && offsetY > windowHeight}
      />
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
