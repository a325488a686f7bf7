import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { listLevelsForDate } from '@/features/pollen/pollen-order';
import { createRegionPollenQuery } from '@/features/pollen/pollen-queries';
import { getZagrebDate } from '@/time/zagreb-time';

/** Says when the station reports nothing, so that a missing alert is not taken for low pollen. */
export function PollenCoverageNotice({ regionId }: { regionId: string }): ReactElement | null {
  const { t } = useTranslation(['alerts', 'pollen']);
  const { data: levels, dataUpdatedAt } = useQuery(createRegionPollenQuery(regionId));
  // The date is that of the response: an old cache says nothing about the station.
  if (!levels || listLevelsForDate(levels, getZagrebDate(dataUpdatedAt)).length > 0) return null;
  return (
    <NoticeBanner
      icon="time-outline"
      title={t('pollen:summary.noData.title')}
      message={t('pollen.noLevels')}
    />
  );
}
