import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelTag } from '@/components/LevelTag';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';

import { formatPollen, getAllergenName, qualifyAirLabel } from '../diary-text';
import { useTextContext } from '../use-text-context';
import type { DayConditions } from './day-conditions';
import { listAllPollen, listMainPollen, type ListedPollen } from './listed-pollen';

interface ConditionTagsProps {
  conditions: DayConditions;
  /** Shows only the main allergens. */
  compact?: boolean;
}

function PollenTag({ item }: { item: ListedPollen }): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const palette = usePalette();
  if ('level' in item) {
    const tone = palette.pollen[getPollenLevelName(item.level)];
    return <LevelTag label={formatPollen(item, context)} tone={tone} />;
  }
  const allergen = getAllergenName(item.allergenId, context);
  const label = t('conditions.pollen', { allergen, level: t('conditions.notReported') });
  return <LevelTag label={label} tone={palette.neutral} />;
}

function AirTag({ conditions: { air, cityId } }: ConditionTagsProps): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const palette = usePalette();
  if (!air) return <LevelTag label={t('conditions.noAir')} tone={palette.neutral} />;
  const label = t('conditions.air', { band: t(`common:band.${air.band}`).toLowerCase() });
  return (
    <LevelTag label={qualifyAirLabel(label, air, cityId, context)} tone={palette.air[air.band]} />
  );
}

/** A day's pollen, followed allergens first, and its air. */
export function ConditionTags({ conditions, compact }: ConditionTagsProps): ReactElement {
  const { t } = useTranslation('diary');
  const palette = usePalette();
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const listPollen = compact ? listMainPollen : listAllPollen;
  return (
    <View style={styles.tags}>
      {conditions.pollen.length === 0 ? (
        <LevelTag label={t('conditions.noPollen')} tone={palette.neutral} />
      ) : (
        listPollen(conditions.pollen, followedIds).map((item, index) => (
          <PollenTag key={index} item={item} />
        ))
      )}
      <AirTag conditions={conditions} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
