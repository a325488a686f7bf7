import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { spacing } from '@/theme/tokens';

import type { PollenCatalog } from '../use-pollen-catalog';

interface RegionFilterProps {
  catalog: PollenCatalog;
  /** Null selects all regions. */
  regionId: string | null;
  onChange: (regionId: string | null) => void;
}

export function RegionFilter({ catalog, regionId, onChange }: RegionFilterProps): ReactElement {
  const { t } = useTranslation('pollen');
  const { regions, myRegion } = catalog;
  const options = [
    { id: null, name: t('week.allRegions') },
    ...regions.filter((region) => region === myRegion),
    ...regions.filter((region) => region !== myRegion),
  ];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t('week.regionLabel')} style={styles.options}>
        {options.map(({ id, name }) => (
          <ChoiceChip
            key={name}
            role="radio"
            label={name}
            selected={id === regionId}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  options: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
