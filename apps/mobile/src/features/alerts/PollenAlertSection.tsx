import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { Section } from '@/components/Section';
import { useMyCity } from '@/features/cities/city-queries';
import { POLLEN_LEVEL_NAMES } from '@/features/pollen/pollen-level';
import { allergensQuery } from '@/features/pollen/pollen-queries';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';

import { AlertSwitch } from './AlertSwitch';
import { PollenCoverageNotice } from './PollenCoverageNotice';
import { ThresholdRow } from './ThresholdRow';

const THRESHOLD_LEVEL_NAMES = ['low', 'moderate', 'high'] as const;

function openAllergenPicker(): void {
  router.navigate('/allergens');
}

export function PollenAlertSection(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const palette = usePalette();
  const alertPollen = usePreferences((preferences) => preferences.alertPollen);
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const city = useMyCity();
  const followedAllergens = useQuery(allergensQuery).data?.filter(({ id }) =>
    followedIds.includes(id),
  );
  const followedNames = followedAllergens?.map(({ name }) => name).join(', ');
  const options = THRESHOLD_LEVEL_NAMES.map((name) => {
    const level = POLLEN_LEVEL_NAMES.indexOf(name);
    return {
      value: level,
      level,
      label: t(`common:pollenLevel.${name}`),
      description: t(`pollen.options.${name}`),
      tone: palette.pollen[name],
    };
  });

  return (
    <Section title={t('pollen.title')}>
      <ListCard>
        <AlertSwitch kind="pollen" sourceName={city?.pollenStationName} />
        <ThresholdRow
          sheetTitle={t('pollen.threshold')}
          explanation={t('pollen.thresholdExplanation')}
          options={options}
          value={alertPollen.level}
          onChange={(level) => updatePreferences({ alertPollen: { ...alertPollen, level } })}
        />
        <ListRow
          icon="flower-outline"
          title={t('pollen.allergens')}
          subtitle={followedIds.length === 0 ? t('pollen.noneFollowed') : followedNames}
          onPress={openAllergenPicker}
        />
      </ListCard>
      {alertPollen.on && followedIds.length === 0 && (
        <NoticeBanner
          icon="flower-outline"
          message={t('pollen.noAllergens')}
          action={{ label: t('pollen.chooseAllergens'), onPress: openAllergenPicker }}
        />
      )}
      {city && <PollenCoverageNotice regionId={city.regionId} />}
    </Section>
  );
}
