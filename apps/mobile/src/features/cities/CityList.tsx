import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';

import type { City } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { ListCardCell } from '@/components/ListCard';
import { LoadingView, SkeletonRows } from '@/components/LoadingView';
import { useScrollProps } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/Section';
import { spacing } from '@/theme/tokens';

import { citiesQuery } from './city-queries';
import { buildCitySections } from './city-sections';
import { CityRow } from './CityRow';
import { LocationNotice } from './LocationNotice';
import type { NearestCitiesResult } from './nearest-cities';

const INITIAL_ROW_COUNT = 16;

interface CityListProps {
  selectedCityId?: string;
  /** Lists the nearest cities first, or explains why they are unknown. */
  locationResult?: NearestCitiesResult;
  onSelect: (city: City) => void;
}

export function CityList({
  selectedCityId,
  locationResult,
  onSelect,
}: CityListProps): ReactElement {
  const { t } = useTranslation('cities');
  const scrollProps = useScrollProps();
  const [searchText, setSearchText] = useState('');
  const { data: cities = [] } = useQuery(citiesQuery);
  const nearbyCityIds = locationResult?.status === 'found' ? locationResult.cityIds : [];

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(city);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <SectionList
        // Search results start at the top, wherever the full list was scrolled to.
        key={searchText === '' ? 'all' : 'results'}
        {...scrollProps}
        sections={buildCitySections(cities, searchText, nearbyCityIds)}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          locationResult && locationResult.status !== 'found' && searchText === '' ? (
            <LocationNotice failure={locationResult.status} />
          ) : null
        }
        ListEmptyComponent={EmptyCityList}
        ListFooterComponent={KeyboardSpacer}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={t(`section.${section.key}`)} style={styles.sectionTitle} />
        )}
        renderItem={({ item, index, section }) => (
          <ListCardCell index={index} rowCount={section.data.length}>
            <CityRow city={item} selected={item.id === selectedCityId} onSelect={selectCity} />
          </ListCardCell>
        )}
      />
    </>
  );
}

function EmptyCityList(): ReactElement {
  const { t } = useTranslation('cities');
  const query = useQuery(citiesQuery);
  const refresh = useRefresh(['cities']);
  if (hasLoadFailed(query)) return <ErrorView refresh={refresh} />;
  if (query.data) {
    // The wrapper keeps the message at the top, above the keyboard.
    return (
      <View>
        <EmptyView
          icon="search-outline"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      </View>
    );
  }
  return (
    <LoadingView>
      <SkeletonRows rowCount={8} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  sectionTitle: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
