import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { capitalizeText } from '@/i18n/formatter';
import { joinPhrases } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConditionTags } from '../conditions/ConditionTags';
import type { DiaryEntry } from '../diary-entry';
import { formatSymptoms } from '../diary-text';
import { useTextContext } from '../use-text-context';

/** An entry's symptoms, the start of its note, and its day's pollen and air. */
export function EntryDetails({ entry }: { entry: DiaryEntry }): ReactElement {
  const context = useTextContext();
  const palette = usePalette();
  const summary = joinPhrases([
    formatSymptoms(entry, context),
    entry.medication && context.t('tookMedication'),
  ]);
  return (
    <View style={styles.details}>
      {summary !== '' && <AppText>{capitalizeText(summary)}</AppText>}
      {entry.note !== '' && (
        <View style={[styles.note, { borderColor: palette.diary[2].fill }]}>
          <AppText variant="small" secondary numberOfLines={2}>
            {entry.note}
          </AppText>
        </View>
      )}
      <ConditionTags conditions={entry.conditions} compact />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  note: { borderLeftWidth: 2, paddingLeft: spacing.sm },
});
