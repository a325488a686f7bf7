import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useScrollProps } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConditionTags } from '../conditions/ConditionTags';
import { createConditions } from '../conditions/day-conditions';
import { useConditionSources } from '../conditions/use-condition-sources';
import { MAX_NOTE_LENGTH, type DiaryEntry } from '../diary-entry';
import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryInputs } from './EntryInputs';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useEntryForm, type EntryFormState } from './use-entry-form';

/** Space between the caret and the keyboard, for the note's counter and the save bar. */
const KEYBOARD_BOTTOM_OFFSET = 170;

/** Stays above the keyboard. */
function SaveBar({ form }: { form: EntryFormState }): ReactElement {
  const { t } = useTranslation('diary');
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: palette.background,
    borderColor: palette.divider,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.saveBar, barStyle]}>
        {form.error && (
          <AppText variant="small" weight="medium" centered color={palette.error}>
            {t(`form.${form.error}`, { maxLength: MAX_NOTE_LENGTH })}
          </AppText>
        )}
        <ActionButton label={t('form.save')} busy={form.isWriting} onPress={form.submitDraft} />
      </View>
    </KeyboardStickyView>
  );
}

interface EntryFormProps {
  date: string;
  entry: DiaryEntry | undefined;
}

export function EntryForm({ date, entry }: EntryFormProps): ReactElement {
  const { t } = useTranslation('diary');
  const scrollProps = useScrollProps({ hasBottomBar: true });
  const sources = useConditionSources();
  const form = useEntryForm(date, entry, sources);
  const conditions = entry?.conditions ?? createConditions(date, sources);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        <EntryInputs form={form} />
        <Section title={t('conditions.title')}>
          <ConditionTags conditions={conditions} />
          {conditions.cityName !== null && (
            <AppText variant="caption" secondary>
              {t('conditions.source', { city: conditions.cityName })}
            </AppText>
          )}
        </Section>
        {entry && <DeleteEntryButton onDelete={form.submitDeletion} />}
      </KeyboardAwareScrollView>
      <SaveBar form={form} />
      <UnsavedChangesGuard active={form.hasUnsavedChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  saveBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
