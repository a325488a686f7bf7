import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Allergen } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { useFormatter } from '@/i18n/formatter';
import type { Palette, Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { getPollenLevelName } from '../pollen-level';
import type { PollenSummary } from './pollen-summary';
import { PollenGrain } from './PollenGrain';

interface SummaryText {
  title: string;
  allergenNames?: string;
  message: string;
}

function joinNames(allergens: readonly Allergen[]): string {
  return allergens.map((allergen) => allergen.name).join(', ');
}

function useSummaryText(summary: PollenSummary): SummaryText {
  const { t } = useTranslation(['pollen', 'common']);
  const { formatMonth } = useFormatter();

  switch (summary.kind) {
    case 'level': {
      const levelName = getPollenLevelName(summary.level);
      const title = t(
        levelName === 'none' ? 'summary.none.title' : `common:pollenLevel.${levelName}`,
      );
      const allergenNames = joinNames(summary.allergens);
      const adviceKey = levelName === 'none' && !summary.measured ? 'noneForecast' : levelName;
      return { title, allergenNames, message: t(`advice.${adviceKey}`) };
    }
    case 'partlyReported':
      return {
        title: t('summary.partlyReported.title'),
        message: t('summary.partlyReported.message', {
          names: joinNames(summary.unreportedAllergens),
        }),
      };
    case 'offSeason':
      return {
        title: t('summary.offSeason.title'),
        message: t('summary.offSeason.message', { month: formatMonth(summary.startMonth, 'long') }),
      };
    default:
      return {
        title: t(`summary.${summary.kind}.title`),
        message: t(`summary.${summary.kind}.message`),
      };
  }
}

function getSummaryTone(summary: PollenSummary, palette: Palette): Tone {
  if (summary.kind === 'level') return palette.pollen[getPollenLevelName(summary.level)];
  if (summary.kind !== 'offSeason') return palette.neutral;
  return {
    ...palette.neutral,
    fill: palette.primary,
    tint: palette.tonal,
    onTint: palette.primary,
  };
}

interface PollenHeroProps {
  summary: PollenSummary;
  isFollowing: boolean;
}

export function PollenHero({ summary, isFollowing }: PollenHeroProps): ReactElement {
  const { t } = useTranslation('pollen');
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { title, allergenNames, message } = useSummaryText(summary);

  const hasLevel = summary.kind === 'level';
  const tone = getSummaryTone(summary, palette);
  const generalScopeKey = hasLevel && summary.level > 0 ? 'strongest' : 'all';
  const scopeKey = isFollowing ? 'followed' : generalScopeKey;
  const scope = t(`scope.${scopeKey}`);
  const levelVariant = isCompact ? 'title' : 'hero';
  const advice = (
    <View>
      {allergenNames && scopeKey !== 'all' ? (
        <AppText weight="semibold">{allergenNames}</AppText>
      ) : null}
      <AppText>{message}</AppText>
    </View>
  );

  return (
    <HeroCard tone={tone} accessible testID="pollen-hero">
      <View style={styles.headline}>
        <PollenGrain size={isCompact ? 44 : 88} tone={tone} outlined={!hasLevel} />
        <View style={styles.text}>
          <AppText variant="small" weight="semibold" color={tone.onTint}>
            {hasLevel && !summary.measured ? t('scope.forecast', { scope }) : scope}
          </AppText>
          <AppText variant={hasLevel ? levelVariant : 'header'} color={tone.onTint}>
            {title}
          </AppText>
          {!isCompact && advice}
        </View>
      </View>
      {isCompact && advice}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
