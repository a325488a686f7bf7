import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { getEaqi } from '@/features/air/bands';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';

import { AirCoverageNotices } from './AirCoverageNotices';
import { AlertSwitch } from './AlertSwitch';
import { ThresholdRow } from './ThresholdRow';

/** Good and fair air call for no precaution, so they are not offered. */
const THRESHOLD_BANDS = ['moderate', 'poor', 'very_poor', 'extremely_poor'] as const;

export function AirAlertSection(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const palette = usePalette();
  const alertAir = usePreferences((preferences) => preferences.alertAir);
  const city = useMyCity();
  const airCity = useQuery(citiesQuery).data?.find(({ id }) => id === city?.airCityId);
  const options = THRESHOLD_BANDS.map((band) => ({
    value: band,
    level: getEaqi(band),
    label: t(`common:band.${band}`),
    description: t(`air.options.${band}`),
    tone: palette.air[band],
  }));

  return (
    <Section title={t('air.title')}>
      <ListCard>
        <AlertSwitch kind="air" sourceName={airCity?.name} />
        <ThresholdRow
          sheetTitle={t('air.threshold')}
          explanation={t('air.thresholdExplanation')}
          options={options}
          value={alertAir.band}
          onChange={(band) => updatePreferences({ alertAir: { ...alertAir, band } })}
        />
      </ListCard>
      {city && <AirCoverageNotices city={city} airCity={airCity} />}
    </Section>
  );
}
