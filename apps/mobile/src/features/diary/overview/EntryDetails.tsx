import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConditionTags } from '../conditions/ConditionTags';
import type { DiaryEntry } from '../diary-entry';
import { formatSymptoms } from '../diary-text';
import { useTextContext } from '../use-text-context';

/** An entry's symptoms and medication, the start of its note, and its day's pollen and air. */
export function EntryDetails({ entry }: { entry: DiaryEntry }): ReactElement {
  const context = useTextContext();
  const palette = usePalette();
  const symptoms = formatSymptoms(entry, context);
  return (
    <View style={styles.details}>
      {(symptoms !== '' || entry.medication) && (
        <View style={styles.summary}>
          {symptoms !== '' && <AppText style={styles.symptoms}>{symptoms}</AppText>}
          {entry.medication && (
            <View style={styles.medication}>
              <Icon name="medkit-outline" size={16} />
              <AppText weight="medium" color={palette.primary}>
                {context.t('tookMedication')}
              </AppText>
            </View>
          )}
        </View>
      )}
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
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  symptoms: { maxWidth: '100%' },
  medication: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  note: { borderLeftWidth: 2, paddingLeft: spacing.sm },
});
