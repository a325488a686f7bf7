import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelTag } from '@/components/LevelTag';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { sortPollenLevels } from '@/features/pollen/pollen-order';
import { usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';

import { formatPollen, getAllergenName, qualifyAirLabel } from '../diary-text';
import { useTextContext } from '../use-text-context';
import type { DayConditions } from './day-conditions';

const COMPACT_POLLEN_COUNT = 2;

interface ConditionTagsProps {
  conditions: DayConditions;
  /** Shows only the reported followed allergens, filled up with the strongest others. */
  compact?: boolean;
}

function PollenTags({ conditions, compact }: ConditionTagsProps): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const palette = usePalette();
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  if (conditions.pollen.length === 0) {
    return <LevelTag label={t('conditions.noPollen')} tone={palette.neutral} />;
  }

  const reportedTags = sortPollenLevels(conditions.pollen, followedIds).map((pollen) => ({
    label: formatPollen(pollen, context),
    tone: palette.pollen[getPollenLevelName(pollen.level)],
  }));
  const unreportedTags = followedIds
    .filter((id) => !conditions.pollen.some(({ allergenId }) => allergenId === id))
    .map((id) => ({
      label: t('conditions.pollen', {
        allergen: getAllergenName(id, context),
        level: t('conditions.notReported'),
      }),
      tone: palette.neutral,
    }));
  const followedCount = followedIds.length - unreportedTags.length;
  const tags = compact
    ? reportedTags.slice(0, Math.max(COMPACT_POLLEN_COUNT, followedCount))
    : [
        ...reportedTags.slice(0, followedCount),
        ...unreportedTags,
        ...reportedTags.slice(followedCount),
      ];
  const hiddenCount = reportedTags.length - tags.length;

  return (
    <>
      {tags.map((tag, index) => (
        <LevelTag key={index} {...tag} />
      ))}
      {hiddenCount > 0 && (
        <LevelTag label={t('conditions.hiddenCount', { hiddenCount })} tone={palette.neutral} />
      )}
    </>
  );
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
export function ConditionTags(props: ConditionTagsProps): ReactElement {
  return (
    <View style={styles.tags}>
      <PollenTags {...props} />
      <AirTag {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
