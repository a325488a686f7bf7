import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { useAirText } from '../air-text';
import { getBandTone } from '../bands';
import { POLLUTANT_MESSAGE_KEYS } from '../pollutants';
import { AdviceList } from './AdviceList';
import type { CurrentReading } from './current-reading';
import { IndexGauge } from './IndexGauge';

/** A longer band label does not fit beside the gauge in the hero text style. */
const MAX_HERO_LABEL_LENGTH = 6;

export function ReadingHero({ reading, isStale }: CurrentReading): ReactElement {
  const { t } = useAirText();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const tone = getBandTone(palette, reading.band, isStale);
  const bandLabel = t(`common:band.${reading.band}`);
  return (
    <HeroCard tone={tone}>
      <View style={isCompact ? styles.summaryColumn : styles.summaryRow}>
        <IndexGauge reading={reading} isStale={isStale} />
        <View accessible style={isCompact ? styles.textBelow : styles.textBeside}>
          <AppText variant="caption" weight="semibold" color={tone.onTint} centered={isCompact}>
            {t('common:indexName')}
          </AppText>
          <AppText
            variant={bandLabel.length > MAX_HERO_LABEL_LENGTH ? 'title' : 'hero'}
            color={tone.onTint}
            centered={isCompact}
          >
            {bandLabel}
          </AppText>
          <AppText centered={isCompact}>
            {t(`${POLLUTANT_MESSAGE_KEYS[reading.mainPollutant]}.main`)}
          </AppText>
        </View>
      </View>
      <View style={[styles.advice, { backgroundColor: palette.card }]}>
        <AdviceList reading={reading} isStale={isStale} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: spacing.xs,
    marginLeft: spacing.xs,
  },
  summaryColumn: { alignItems: 'center', gap: spacing.sm },
  textBeside: { flex: 1 },
  textBelow: { alignSelf: 'stretch' },
  advice: { padding: spacing.md, borderRadius: cornerRadius.card },
});
