import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/Section';
import { useAirText } from '@/features/air/air-text';
import { BANDS, getEaqi } from '@/features/air/bands';
import type { CityReading } from '@/features/air/city/monitored-cities';
import { ReadingBadge } from '@/features/air/reading/ReadingBadge';
import { joinPhrases } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { describeCityReading } from './air-markers';
import { MapLegend } from '../MapLegend';

interface AirMapPanelProps {
  myCityReading: CityReading | undefined;
  now: number;
}

export function AirMapPanel({ myCityReading, now }: AirMapPanelProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const airText = useAirText();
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
            subtitle={joinPhrases([
              t('common:myCity'),
              describeCityReading(myCityReading, now, airText),
            ])}
            leading={<ReadingBadge current={myCityReading.current} size={40} />}
            onPress={() => router.navigate(`/city/${myCityReading.city.id}`)}
          />
          <Divider bold />
        </View>
      )}
      <SectionTitle title={t('common:indexName')} />
      <MapLegend items={legendItems} layout="grid" footnote={t('common:particlesNotMeasured')} />
    </>
  );
}

const styles = StyleSheet.create({
  myCity: { marginTop: -spacing.sm },
});
