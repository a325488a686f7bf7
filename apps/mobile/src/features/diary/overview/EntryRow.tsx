import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableView } from '@/components/PressableView';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { DiaryEntry } from '../diary-entry';
import { formatEntryDate } from '../diary-text';
import { openEntryForm } from '../open-entry-form';
import { EntryDetails } from './EntryDetails';
import { EntryHeading } from './EntryHeading';

interface EntryRowProps {
  entry: DiaryEntry;
  today: string;
}

export const EntryRow = memo(function EntryRow({ entry, today }: EntryRowProps): ReactElement {
  const formatter = useFormatter();
  const palette = usePalette();
  return (
    <PressableView onPress={() => openEntryForm(entry.date)} style={styles.row}>
      <EntryHeading
        score={entry.score}
        dateLabel={formatEntryDate(entry.date, today, formatter)}
        trailing={<Icon name="chevron-forward" size={18} color={palette.textSecondary} />}
      />
      <EntryDetails entry={entry} />
    </PressableView>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
});
