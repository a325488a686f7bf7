import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableView } from './PressableView';

const UNSELECTED_ICONS = { checkbox: 'add', radio: 'ellipse-outline' } as const;

interface ChoiceChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
}

/** Both states have the same width, so a tap never moves the neighbouring chips. */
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
      <Icon
        name={selected ? 'checkmark' : UNSELECTED_ICONS[role]}
        size={16}
        color={selected ? palette.primary : palette.textSecondary}
      />
      <AppText
        weight="medium"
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
