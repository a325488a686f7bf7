import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Allergen } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { Icon } from '@/components/Icon';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { LoadingView, SkeletonRows } from '@/components/LoadingView';
import { useScrollProps } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { allergensQuery } from '../pollen-queries';
import { groupAllergens } from './allergen-groups';

/** The searchable allergen catalogue. Each tap is saved at once. */
export function AllergenChecklist({ hasBottomBar }: { hasBottomBar?: boolean }): ReactElement {
  const { t } = useTranslation('pollen');
  const scrollProps = useScrollProps({ hasBottomBar });
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('picker.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        <AllergenGroups searchText={searchText} />
        <KeyboardSpacer />
      </ScrollView>
    </>
  );
}

function AllergenGroups({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation('pollen');
  const query = useQuery(allergensQuery);
  const refresh = useRefresh(['allergens']);

  if (hasLoadFailed(query)) return <ErrorView refresh={refresh} />;
  if (!query.data) {
    return (
      <LoadingView>
        <SkeletonRows rowCount={1} />
        <SkeletonRows rowCount={7} />
      </LoadingView>
    );
  }

  const groups = groupAllergens(query.data, searchText);
  return (
    <>
      {searchText === '' && <AppText secondary>{t('picker.introduction')}</AppText>}
      {groups.map(({ group, allergens }) => (
        <Section key={group} title={t(`picker.group.${group}`)}>
          <ListCard>
            {allergens.map((allergen) => (
              <AllergenCheckbox key={allergen.id} allergen={allergen} />
            ))}
          </ListCard>
        </Section>
      ))}
      {groups.length === 0 && (
        <View>
          <EmptyView
            icon="search-outline"
            title={t('picker.noMatch.title')}
            message={t('picker.noMatch.message')}
          />
        </View>
      )}
    </>
  );
}

function toggleAllergen(allergenId: string): void {
  const { followedAllergenIds } = usePreferences.getState();
  updatePreferences({
    followedAllergenIds: followedAllergenIds.includes(allergenId)
      ? followedAllergenIds.filter((id) => id !== allergenId)
      : [...followedAllergenIds, allergenId],
  });
}

function AllergenCheckbox({ allergen }: { allergen: Allergen }): ReactElement {
  const palette = usePalette();
  const isFollowed = usePreferences(({ followedAllergenIds }) =>
    followedAllergenIds.includes(allergen.id),
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isFollowed}
      title={allergen.name}
      subtitle={allergen.latinName}
      onPress={() => toggleAllergen(allergen.id)}
      trailing={
        <Icon
          name={isFollowed ? 'checkbox' : 'square-outline'}
          size={26}
          color={isFollowed ? palette.primary : palette.controlBorder}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md },
});
