import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme/theme';
import { cornerRadius, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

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

/** Spans the gutters of a screen. Options that do not fit scroll instead of wrapping. */
export function ScrollableSegmentedPicker<Value extends string | number>(
  props: Omit<SegmentedPickerProps<Value>, 'style'>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <SegmentedPicker {...props} style={styles.scrolledGroup} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  scrolledGroup: { flexGrow: 1, flexWrap: 'nowrap' },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: cornerRadius.button,
    paddingHorizontal: spacing.xs,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: cornerRadius.pill,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
