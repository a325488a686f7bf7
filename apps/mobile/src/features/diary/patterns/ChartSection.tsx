import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';
import { usePreferences } from '@/store/preferences';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { Period } from '../diary-dates';
import type { DiaryEntry } from '../diary-entry';
import { getAllergenName } from '../diary-text';
import { useTextContext } from '../use-text-context';
import { listLegendGroups } from './chart-legend';
import { findMainAllergenId, listRelevantAllergenIds } from './diary-statistics';
import { ScoreChart } from './ScoreChart';

function ScoreLegend(): ReactElement {
  const groups = listLegendGroups(usePalette(), useTextContext());
  return (
    <View aria-hidden style={styles.legend}>
      {groups.map(({ title, shape, items }) => (
        <View key={shape} style={styles.legendGroup}>
          {title !== undefined && (
            <AppText variant="caption" secondary>
              {title}
            </AppText>
          )}
          <View style={styles.legendGroup}>
            {items.map(({ label, color }) => (
              <View key={label} style={styles.legendItem}>
                <View style={[styles[shape], { backgroundColor: color }]} />
                <AppText variant="caption" secondary>
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

interface ChartSectionProps {
  period: Period;
  entries: readonly DiaryEntry[];
}

/** The chart with its choice of allergen, which starts at the strongest followed one. */
export function ChartSection({ period, entries }: ChartSectionProps): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const allergenIds = listRelevantAllergenIds(entries, followedIds);
  const [selection, setSelection] = useState<{ allergenId: string | undefined }>();
  const chartedId = selection
    ? allergenIds.find((id) => id === selection.allergenId)
    : findMainAllergenId(entries, followedIds);

  return (
    <Section title={t('patterns.chart')}>
      {allergenIds.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('patterns.allergen')}
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {[undefined, ...allergenIds].map((id) => (
            <ChoiceChip
              key={id ?? ''}
              role="radio"
              label={id ? getAllergenName(id, context) : t('patterns.strongestPollen')}
              selected={id === chartedId}
              onPress={() => setSelection({ allergenId: id })}
            />
          ))}
        </ScrollView>
      )}
      <Card>
        <ScoreChart period={period} entries={entries} allergenId={chartedId} />
        <ScoreLegend />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  legend: { gap: spacing.xs },
  legendGroup: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
  bar: { width: 7, height: 12, borderRadius: 2 },
});
