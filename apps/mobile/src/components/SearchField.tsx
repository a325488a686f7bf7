import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing, textVariants } from '@/theme/tokens';

import { Icon } from './Icon';
import { RoundIconButton } from './RoundIconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.tonal }]}>
      <Icon name="search-outline" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        // Android draws this colour opaque behind selected text.
        selectionColor={Platform.select({ ios: palette.primary })}
        cursorColor={palette.primary}
        selectionHandleColor={palette.primary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <RoundIconButton
          icon="close-circle"
          label={t('action.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: cornerRadius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontFamily: textVariants.prose.fontFamily,
    fontSize: textVariants.prose.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
