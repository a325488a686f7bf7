import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { LevelTag } from '@/components/LevelTag';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { joinPhrases } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import type { RegionAllergen } from './region-pollen';

function RegionAllergenRow({ allergen, isFollowed, todayLevel }: RegionAllergen): ReactElement {
  const { t } = useTranslation(['maps', 'pollen', 'common']);
  const palette = usePalette();
  const levelName = todayLevel && getPollenLevelName(todayLevel.level);
  const note = joinPhrases([
    isFollowed && t('pollen:following'),
    todayLevel?.measured === false && t('pollen.forecast'),
  ]);

  return (
    <View accessible testID="region-allergen" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" style={styles.name}>
          {allergen.name}
        </AppText>
        {note !== '' && (
          <AppText variant="caption" secondary>
            {note}
          </AppText>
        )}
      </View>
      {levelName ? (
        <LevelTag label={t(`common:pollenLevel.${levelName}`)} tone={palette.pollen[levelName]} />
      ) : (
        <AppText variant="small" secondary>
          {t('pollen:notReported')}
        </AppText>
      )}
    </View>
  );
}

export function RegionAllergenList({ rows }: { rows: readonly RegionAllergen[] }): ReactElement {
  return (
    <View>
      {rows.map((row) => (
        <Fragment key={row.allergen.id}>
          <Divider bold />
          <RegionAllergenRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
