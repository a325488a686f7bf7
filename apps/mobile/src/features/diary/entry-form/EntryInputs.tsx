import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { SYMPTOMS, type Symptom } from '../diary-entry';
import { ScorePicker } from '../ScorePicker';
import { NoteField } from './NoteField';
import type { EntryFormState } from './use-entry-form';

export function EntryInputs({ form }: { form: EntryFormState }): ReactElement {
  const { score, symptoms, medication, note } = form.draft;
  const { t } = useTranslation('diary');
  const palette = usePalette();
  const scoreErrorColor = form.error === 'scoreRequired' ? palette.error : undefined;

  function toggleSymptomSelection(toggledSymptom: Symptom): void {
    form.updateDraft({
      symptoms: SYMPTOMS.filter(
        (symptom) => symptoms.includes(symptom) !== (symptom === toggledSymptom),
      ),
    });
  }

  return (
    <>
      <Section title={t('form.overall')}>
        <Card style={{ borderColor: scoreErrorColor ?? palette.divider }}>
          <AppText variant="label" centered secondary={score === undefined} color={scoreErrorColor}>
            {score === undefined ? t('form.chooseScore') : t(`score.${score}`)}
          </AppText>
          <ScorePicker value={score} onChange={(score) => form.updateDraft({ score })} />
        </Card>
      </Section>
      <Section title={t('form.symptoms')}>
        <View style={styles.chips}>
          {SYMPTOMS.map((symptom) => (
            <ChoiceChip
              key={symptom}
              role="checkbox"
              label={t(`symptom.${symptom}`)}
              selected={symptoms.includes(symptom)}
              onPress={() => toggleSymptomSelection(symptom)}
            />
          ))}
        </View>
      </Section>
      <ListCard>
        <SwitchRow
          icon="medkit-outline"
          title={t('form.medication')}
          value={medication}
          onValueChange={(medication) => form.updateDraft({ medication })}
        />
      </ListCard>
      <Section title={t('form.note')}>
        <NoteField value={note} onChange={(note) => form.updateDraft({ note })} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
