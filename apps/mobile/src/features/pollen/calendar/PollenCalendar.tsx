import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Climate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { useScrollProps } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { usePreferences } from '@/store/preferences';
import { spacing } from '@/theme/tokens';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { getMonthOfDate } from '../season-months';
import type { LocalPollenCatalog } from '../use-pollen-catalog';
import { buildCalendarSections } from './calendar-sections';
import { MonthAxis } from './MonthAxis';
import { SEASON_PHASES, SeasonBar } from './SeasonBar';
import { SeasonRow } from './SeasonRow';

const CLIMATES: readonly Climate[] = ['continental', 'coastal'];
const MONTH_AXIS_INDEX = 1;

export function PollenCalendar({ catalog }: { catalog: LocalPollenCatalog }): ReactElement {
  const { t } = useTranslation('pollen');
  const scrollProps = useScrollProps();
  const [selectedClimate, setSelectedClimate] = useState<Climate>();
  const climate = selectedClimate ?? catalog.myRegion?.climate ?? 'continental';
  const followedAllergenIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const month = getMonthOfDate(getZagrebDate(useNow()));
  const sections = buildCalendarSections(catalog.allergens, followedAllergenIds, climate, month);

  return (
    <ScrollView {...scrollProps} stickyHeaderIndices={[MONTH_AXIS_INDEX]}>
      <View style={styles.group}>
        <SegmentedPicker
          label={t('calendar.climateLabel')}
          options={CLIMATES.map((value) => ({ value, label: t(`calendar.climate.${value}`) }))}
          value={climate}
          onChange={setSelectedClimate}
        />
        <CalendarLegend />
      </View>
      <MonthAxis currentMonth={month} />
      <View style={styles.group}>
        {sections.map(({ key, allergens }) => (
          <Section key={key} title={t(`calendar.section.${key}`)}>
            {key === 'rare' ? (
              <Card>
                <AppText>{allergens.map(({ name }) => name).join(', ')}</AppText>
              </Card>
            ) : (
              <ListCard>
                {allergens.map(({ id, name, season }) => (
                  <SeasonRow key={id} name={name} season={season[climate]} currentMonth={month} />
                ))}
              </ListCard>
            )}
          </Section>
        ))}
        <AppText variant="caption" secondary>
          {t('calendar.footnote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

function CalendarLegend(): ReactElement {
  const { t } = useTranslation('pollen');
  return (
    <View aria-hidden style={styles.legend}>
      {SEASON_PHASES.map((phase) => (
        <View key={phase} style={styles.legendItem}>
          <SeasonBar phase={phase} style={styles.legendBar} />
          <AppText variant="caption" secondary>
            {t(`calendar.phase.${phase}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginBottom: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendBar: { width: 24 },
});
