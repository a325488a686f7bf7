import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RoundIconButton } from '@/components/RoundIconButton';
import { useFormatter } from '@/i18n/formatter';

import { useConditionSources } from '../conditions/use-condition-sources';
import type { DiaryEntry, Score } from '../diary-entry';
import { openEntryForm } from '../open-entry-form';
import { ScorePicker } from '../ScorePicker';
import { saveEntry } from '../storage/entry-operations';
import { useAsyncAction } from '../use-async-action';
import { EntryDetails } from './EntryDetails';
import { EntryHeading } from './EntryHeading';

interface TodayCardProps {
  today: string;
  entry: DiaryEntry | undefined;
}

/** Today's entry, or the six scores, of which one tap creates it. */
export function TodayCard({ today, entry }: TodayCardProps): ReactElement {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatter();
  const sources = useConditionSources();
  const saveAction = useAsyncAction(t('form.saveFailed'));
  const dateLabel = t('today.date', { date: formatDate(today, 'long') });

  async function saveScore(score: Score): Promise<void> {
    await saveEntry(today, { score }, sources);
    void notificationAsync();
    AccessibilityInfo.announceForAccessibility(t('form.saved'));
  }

  if (!entry) {
    return (
      <Card>
        <View>
          <AppText variant="small" secondary>
            {dateLabel}
          </AppText>
          <AppText variant="subheader" role="heading">
            {t('today.question')}
          </AppText>
        </View>
        <ScorePicker
          value={undefined}
          onChange={(score) => saveAction.run(() => saveScore(score))}
        />
      </Card>
    );
  }

  const editEntry = (): void => openEntryForm(today);
  const hasDetails = entry.symptoms.length > 0 || entry.medication || entry.note !== '';
  return (
    <Card>
      <EntryHeading
        large
        score={entry.score}
        dateLabel={dateLabel}
        trailing={
          <RoundIconButton icon="create-outline" label={t('today.edit')} onPress={editEntry} />
        }
      />
      <EntryDetails entry={entry} />
      {!hasDetails && (
        <ActionButton variant="tonal" label={t('today.addDetails')} onPress={editEntry} />
      )}
    </Card>
  );
}
