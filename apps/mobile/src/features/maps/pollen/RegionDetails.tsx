import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Allergen } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useFormatter } from '@/i18n/formatter';
import { usePreferences } from '@/store/preferences';

import { listRegionAllergens, type RegionPollen } from './region-pollen';
import { RegionAllergenList } from './RegionAllergenList';

interface RegionDetailsProps {
  summary: RegionPollen;
  allergens: readonly Allergen[];
  today: string;
  /** True when the screen's banner already says that the data is stale. */
  isFeedStale: boolean;
}

export function RegionDetails({
  summary,
  allergens,
  today,
  isFeedStale,
}: RegionDetailsProps): ReactElement {
  const { t } = useTranslation(['maps', 'pollen', 'common']);
  const { formatDate } = useFormatter();
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const { region, source, todayLevels, lastMeasuredDate, isStale } = summary;
  const lastMeasuredText =
    lastMeasuredDate && t('pollen:lastMeasured', { date: formatDate(lastMeasuredDate, 'long') });

  return (
    <>
      <View>
        <AppText variant="subheader" role="heading">
          {region.name}
        </AppText>
        <AppText variant="small" secondary>
          {t(`pollen.source.${source}`, {
            station: region.stationName,
            date: formatDate(today, 'long'),
          })}
        </AppText>
      </View>
      {source === 'forecast' && isStale && !isFeedStale && (
        <NoticeBanner
          icon="time-outline"
          title={t('common:freshness.staleTitle')}
          message={lastMeasuredText ?? t('common:freshness.delayed')}
        />
      )}
      {source === 'none' ? (
        <NoticeBanner
          severity="info"
          icon="flower-outline"
          title={t('pollen.noDataToday')}
          message={lastMeasuredText ?? t('pollen.offSeasonHint')}
        />
      ) : (
        <RegionAllergenList rows={listRegionAllergens(todayLevels, allergens, followedIds)} />
      )}
    </>
  );
}
