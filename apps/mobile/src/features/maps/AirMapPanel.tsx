import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { BANDS, getEaqi } from '@/features/air/bands';
import { CityBadge } from '@/features/ranking/CityBadge';
import type { CityReading } from '@/features/ranking/monitored-cities';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { describeCityReading } from './air-markers';
import { MapLegend } from './MapLegend';

export function AirMapPanel({
  myCityReading,
}: {
  myCityReading: CityReading | undefined;
}): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const palette = usePalette();
  const legendItems = [
    ...BANDS.map((band) => ({
      text: String(getEaqi(band)),
      colors: palette.air[band],
      label: t(`common:band.${band}`),
    })),
    { text: '', colors: palette.neutral, label: t('common:outOfDate') },
    { text: '–', colors: palette.neutral, label: t('air.noReading') },
  ];

  return (
    <>
      {myCityReading && (
        <View style={styles.myCity}>
          <ListRow
            title={myCityReading.city.name}
            subtitle={[t('common:myCity'), ...describeCityReading(myCityReading, t)].join(' · ')}
            leading={<CityBadge cityReading={myCityReading} size={40} />}
            onPress={() => router.push(`/city/${myCityReading.city.id}`)}
          />
          <Divider bold />
        </View>
      )}
      <AppText variant="overline" secondary role="heading">
        {t('common:indexName')}
      </AppText>
      <MapLegend items={legendItems} layout="grid" footnote={t('common:particlesNotMeasured')} />
    </>
  );
}

const styles = StyleSheet.create({
  myCity: { marginTop: -spacing.sm },
});
