import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelTag } from '@/components/LevelTag';
import { PressableView } from '@/components/PressableView';
import { joinPhrases, useAirText } from '@/features/air/air-text';
import { POLLUTANT_SYMBOLS } from '@/features/air/pollutants';
import { usePreferences } from '@/store/preferences';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import type { RankingEntry } from './city-ranking';
import { CityBadge } from './CityBadge';

function useDetailLines(entry: RankingEntry, now: number): string[] {
  const { t } = useTranslation(['ranking', 'common']);
  const { formatConcentration, formatTimestamp } = useAirText();
  if (entry.status === 'missing') return [t('notReporting')];

  const { time, pollutants, mainPollutant, partial } = entry.reading;
  const pollutant = pollutants[mainPollutant];
  const lines = [];
  if (entry.status === 'stale') {
    lines.push(t('lastMeasured', { timestamp: formatTimestamp(time, now) }));
  } else if (pollutant) {
    lines.push(`${POLLUTANT_SYMBOLS[mainPollutant]} · ${formatConcentration(pollutant.value)}`);
  }
  if (partial) lines.push(t('common:particlesNotMeasured'));
  return lines;
}

export function RankingRow({ entry, now }: { entry: RankingEntry; now: number }): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { city, rank } = entry;
  const isMyCity = usePreferences((preferences) => preferences.cityId === city.id);
  const detailLines = useDetailLines(entry, now);
  const freshReading = entry.status === 'fresh' ? entry.reading : undefined;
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
    entry.status !== 'missing' && t('index', { eaqi: entry.reading.eaqi }),
    bandName,
    ...detailLines,
  ];

  return (
    <PressableView
      testID="ranking-row"
      aria-label={joinPhrases(labelParts, ', ')}
      onPress={() => router.push(`/city/${city.id}`)}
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
        {detailLines.map((line) => (
          <AppText key={line} variant="caption" secondary>
            {line}
          </AppText>
        ))}
      </View>
      {hasBandColumn && bandLabel}
      <CityBadge cityReading={entry} size={32} />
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
