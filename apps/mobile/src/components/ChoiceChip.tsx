import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableView } from './PressableView';

interface ChoiceChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, role, selected, onPress }: ChoiceChipProps): ReactElement {
  const palette = usePalette();
  const colors = selected
    ? { backgroundColor: palette.tonal, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.neutral.fill };
  return (
    <PressableView
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      {selected && <Icon name="checkmark" size={16} />}
      <AppText
        weight={selected ? 'semibold' : 'medium'}
        color={selected ? palette.primary : palette.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
