import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { zBand } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { AirBadge } from '@/features/air/AirBadge';
import type { CityAir } from '@/features/ranking/monitored-cities';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { describeCityAir } from './air-markers';
import { MapLegend } from './MapLegend';

export function AirMapPanel({ myCityAir }: { myCityAir: CityAir | undefined }): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const palette = usePalette();
  const legendItems = [
    ...zBand.options.map((band, index) => ({
      text: String(index + 1),
      colors: palette.air[band],
      label: t(`common:band.${band}`),
    })),
    { text: '–', colors: palette.neutral, label: t('air.noIndex') },
  ];

  return (
    <>
      {myCityAir && (
        <View style={styles.myCity}>
          <ListRow
            title={myCityAir.city.name}
            subtitle={[t('common:myCity'), ...describeCityAir(myCityAir, t)].join(' · ')}
            leading={
              <AirBadge
                index={myCityAir.status === 'fresh' ? myCityAir.reading : undefined}
                size={40}
              />
            }
            onPress={() => router.push(`/city/${myCityAir.city.id}`)}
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
