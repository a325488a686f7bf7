import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useRefresh } from '@/api/use-refresh';
import { ListCardCell } from '@/components/ListCard';
import { ScreenLayout, useScrollProps } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/Section';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { AIR_SCREEN_RESOURCES, currentAirQuery } from '@/features/air/air-queries';
import { areAllReadingsStale, listMonitoredCities } from '@/features/air/city/monitored-cities';
import { citiesQuery } from '@/features/cities/city-queries';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { spacing } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { rankCities, RANKING_ORDERS, type RankingOrder, type RankingSection } from './city-ranking';
import { RankingPlaceholder, VISIBLE_ROW_COUNT } from './RankingPlaceholder';
import { RankingRow } from './RankingRow';

function SectionHeader({ status }: { status: RankingSection['key'] }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'fresh') return null;
  const title = t(status === 'stale' ? 'outOfDate' : 'noCurrentReading');
  return <SectionTitle title={title} style={styles.sectionHeader} />;
}

export function RankingScreen(): ReactElement {
  const { t } = useTranslation('ranking');
  const [order, setOrder] = useState<RankingOrder>('bestFirst');
  const now = useNow();
  const cities = useQuery(citiesQuery);
  const air = useQuery(currentAirQuery);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);
  const scrollProps = useScrollProps({ refresh });
  const readings = air.data ?? [];
  const monitoredCities = listMonitoredCities(cities.data ?? [], readings, now);
  const sections = readings.length > 0 ? rankCities(monitoredCities, order) : [];
  const hasRankedCities = sections.some((section) => section.key === 'fresh');

  return (
    <ScreenLayout title={t('title')} subtitle={t('subtitle')} scrollable={false}>
      <SectionList
        {...scrollProps}
        sections={sections}
        keyExtractor={(entry) => entry.city.id}
        initialNumToRender={VISIBLE_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View style={styles.controls}>
            <FreshnessBanner feed="air" query={air} isStale={areAllReadingsStale(readings, now)} />
            {hasRankedCities && (
              <SegmentedPicker
                label={t('order.label')}
                options={RANKING_ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
                value={order}
                onChange={setOrder}
              />
            )}
          </View>
        }
        ListEmptyComponent={RankingPlaceholder}
        renderSectionHeader={({ section }) => <SectionHeader status={section.key} />}
        renderItem={({ item, index, section }) => (
          <ListCardCell index={index} rowCount={section.data.length}>
            <RankingRow entry={item} now={now} />
          </ListCardCell>
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
