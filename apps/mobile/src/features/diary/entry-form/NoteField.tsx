import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { usePalette } from '@/theme/theme';
import { spacing, textVariants } from '@/theme/tokens';

import { countCharacters, isNoteValid, MAX_NOTE_LENGTH } from '../diary-entry';

interface NoteFieldProps {
  value: string;
  onChange: (note: string) => void;
}

/** Has no `maxLength`, which would silently cut a pasted text. An overlong note shows an error. */
export function NoteField({ value, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation('diary');
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const errorColor = isNoteValid(value) ? undefined : palette.error;
  const borderColor = errorColor ?? (isFocused ? palette.primary : palette.divider);
  return (
    <Card style={[styles.card, { borderColor }]}>
      <TextInput
        multiline
        aria-label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        placeholderTextColor={palette.textSecondary}
        // Android draws `selectionColor` opaque, which would hide the selected text.
        selectionColor={Platform.select({ ios: palette.primary })}
        cursorColor={palette.primary}
        selectionHandleColor={palette.primary}
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.text }]}
      />
      <AppText variant="caption" secondary tabular color={errorColor} style={styles.counter}>
        {`${countCharacters(value)} / ${MAX_NOTE_LENGTH}`}
      </AppText>
      {errorColor && (
        <AppText variant="small" role="alert" color={errorColor}>
          {t('form.noteTooLong', { maxLength: MAX_NOTE_LENGTH })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  input: {
    minHeight: 76,
    padding: 0,
    fontFamily: textVariants.prose.fontFamily,
    fontSize: textVariants.prose.fontSize,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { textAlign: 'right' },
});
