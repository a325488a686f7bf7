import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelTag } from '@/components/LevelTag';
import { PressableView } from '@/components/PressableView';
import { useAirText } from '@/features/air/air-text';
import { POLLUTANT_SYMBOLS } from '@/features/air/pollutants';
import { listIndexWarnings } from '@/features/air/reading/reading-summary';
import { ReadingBadge } from '@/features/air/reading/ReadingBadge';
import { joinPhrases } from '@/i18n/phrases';
import { usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import type { RankingEntry } from './city-ranking';

function useDetailText({ current }: RankingEntry, now: number): string {
  const { t } = useTranslation(['ranking', 'air']);
  const { formatConcentration, formatTimestamp } = useAirText();
  if (!current) return t('air:missingReading.notReporting.subtitle');

  const { time, pollutants, mainPollutant } = current.reading;
  if (current.isStale) return t('lastMeasured', { timestamp: formatTimestamp(time, now) });
  const pollutant = pollutants[mainPollutant];
  return joinPhrases([
    POLLUTANT_SYMBOLS[mainPollutant],
    pollutant && formatConcentration(pollutant.value),
  ]);
}

export function RankingRow({ entry, now }: { entry: RankingEntry; now: number }): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { city, current, rank } = entry;
  const isMyCity = usePreferences((preferences) => preferences.cityId === city.id);
  const airText = useAirText();
  const palette = usePalette();
  const detailText = useDetailText(entry, now);
  const warnings = current ? listIndexWarnings(current, airText) : [];
  const freshReading = current?.isStale ? undefined : current?.reading;
  const bandName = freshReading && t(`common:band.${freshReading.band}`);
  const hasBandColumn = !useIsCompact();

  const bandLabel = bandName ? (
    <AppText variant="small" weight="medium" secondary={hasBandColumn}>
      {bandName}
    </AppText>
  ) : null;
  const labelParts = [
    city.name,
    isMyCity && t('common:myCity'),
    rank !== undefined && t('rank', { rank }),
    current && t('index', { eaqi: current.reading.eaqi }),
    bandName,
    detailText,
    ...warnings,
  ];

  return (
    <PressableView
      testID="ranking-row"
      aria-label={joinPhrases(labelParts, ', ')}
      onPress={() => router.navigate(`/city/${city.id}`)}
      style={styles.row}
    >
      {rank !== undefined && (
        <AppText variant="small" secondary tabular maxFontSizeMultiplier={1.2} style={styles.rank}>
          {rank}
        </AppText>
      )}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="label" secondary={!freshReading} style={styles.name}>
            {city.name}
          </AppText>
          {isMyCity && <LevelTag label={t('common:myCity')} />}
        </View>
        {!hasBandColumn && bandLabel}
        <AppText variant="caption" secondary>
          {detailText}
        </AppText>
        {warnings.map((warning) => (
          <AppText key={warning} variant="caption" weight="medium" color={palette.warning.onTint}>
            {warning}
          </AppText>
        ))}
      </View>
      {hasBandColumn && bandLabel}
      <ReadingBadge current={current} size={32} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  rank: { minWidth: 22 },
  text: { flex: 1, gap: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
