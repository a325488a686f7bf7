import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { PressableView } from './PressableView';

interface SegmentedPickerProps<Value> {
  /** Screen reader label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedPickerProps<Value>): ReactElement {
  const { palette, dark } = useAppTheme();
  const selectedStyle = [
    styles.selected,
    { backgroundColor: dark ? palette.neutral.fill : palette.card },
  ];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.tonal }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableView
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText variant="small" weight="semibold" secondary={!isSelected} centered>
                {option.label}
              </AppText>
            </View>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: cornerRadius.button,
    paddingHorizontal: spacing.xs,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: cornerRadius.pill,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
