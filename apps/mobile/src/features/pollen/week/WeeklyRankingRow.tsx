import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LevelTag } from '@/components/LevelTag';
import { joinPhrases } from '@/i18n/phrases';
import { usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getPollenLevelName } from '../pollen-level';
import { WeekChart } from './WeekChart';
import type { WeeklyRankingEntry } from './weekly-ranking';

interface WeeklyRankingRowProps {
  rank: number;
  entry: WeeklyRankingEntry;
  showsRegionCount: boolean;
}

export function WeeklyRankingRow({
  rank,
  entry,
  showsRegionCount,
}: WeeklyRankingRowProps): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const palette = usePalette();
  const isFollowed = usePreferences(({ followedAllergenIds }) =>
    followedAllergenIds.includes(entry.allergen.id),
  );
  const levelName = getPollenLevelName(entry.level);
  const details = joinPhrases([
    t('week.dayCount', { count: entry.dayCount }),
    showsRegionCount && t('week.regionCount', { count: entry.regionCount }),
    !entry.measured && t('source.forecast'),
  ]);

  return (
    <View accessible testID="weekly-ranking-row" style={styles.row}>
      <AppText secondary tabular style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="label">{entry.allergen.name}</AppText>
          <LevelTag label={t(`common:pollenLevel.${levelName}`)} tone={palette.pollen[levelName]} />
        </View>
        <AppText variant="small" secondary style={styles.details}>
          {isFollowed && (
            <AppText
              variant="small"
              weight="semibold"
              color={palette.primary}
            >{`${t('following')} · `}</AppText>
          )}
          {details}
        </AppText>
        <WeekChart days={entry.days} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  rank: { minWidth: 18, marginTop: 2 },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  details: { marginBottom: spacing.sm },
});
