import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { ListCard, ListCardCell } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useScrollProps } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/Section';
import { spacing } from '@/theme/tokens';

import { DiaryCalendar } from '../calendar/DiaryCalendar';
import { openEntryForm } from '../open-entry-form';
import { UnreadableMonthBanners } from '../storage/UnreadableMonthBanners';
import { DiaryIllustration } from './DiaryIllustration';
import { EntryRow } from './EntryRow';
import { TodayCard } from './TodayCard';
import type { DiaryOverview } from './use-diary-overview';

/** The header fills most of the first screen. */
const INITIAL_ROW_COUNT = 3;

interface OverviewProps {
  overview: DiaryOverview;
}

function OverviewHeader({ overview }: OverviewProps): ReactElement {
  const { today, currentRow, isEmpty } = overview;
  const { t } = useTranslation('diary');
  return (
    <View style={styles.header}>
      <UnreadableMonthBanners rows={overview.rows} />
      {currentRow?.status === 'loaded' && (
        <TodayCard today={today} entry={currentRow.entries.find((entry) => entry.date === today)} />
      )}
      {isEmpty && (
        <View style={styles.empty}>
          <EmptyView
            illustration={<DiaryIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </View>
      )}
      <Card style={styles.calendar}>
        <DiaryCalendar
          month={overview.calendarMonth}
          today={today}
          markedDate={today}
          onChangeMonth={overview.showMonth}
          onSelectDate={openEntryForm}
        />
      </Card>
      {!isEmpty && (
        <ListCard>
          <ListRow
            icon="analytics-outline"
            title={t('patterns.title')}
            subtitle={t('patterns.subtitle')}
            onPress={() => router.navigate('/diary-patterns')}
          />
        </ListCard>
      )}
      {overview.listedEntries.length > 0 ? (
        <SectionTitle title={t('earlier.title')} style={styles.listTitle} />
      ) : (
        <AppText variant="small" secondary centered>
          {t('earlier.hint')}
        </AppText>
      )}
    </View>
  );
}

export function OverviewList({ overview }: OverviewProps): ReactElement {
  const { listedEntries, today } = overview;
  const { t } = useTranslation('diary');
  const scrollProps = useScrollProps({ hasBottomBar: true });
  return (
    <FlatList
      {...scrollProps}
      data={listedEntries}
      keyExtractor={(entry) => entry.date}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={<OverviewHeader overview={overview} />}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={listedEntries.length}>
          <EntryRow entry={item} today={today} />
        </ListCardCell>
      )}
      ListFooterComponent={
        overview.hasEarlierEntries ? (
          <ActionButton
            variant="tonal"
            label={t('earlier.showMore')}
            onPress={overview.showEarlierEntries}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  empty: { maxWidth: 280, alignSelf: 'center', marginVertical: -spacing.md },
  calendar: { paddingHorizontal: spacing.sm - 1, paddingVertical: spacing.sm },
  listTitle: { marginTop: spacing.sm },
  footer: { marginTop: spacing.md },
});
