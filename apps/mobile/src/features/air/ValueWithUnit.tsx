import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, type TextVariant } from '@/theme/tokens';

interface ValueWithUnitProps {
  /** Undefined renders a dash without the unit. */
  valueText: string | undefined;
  unit: string;
  variant: TextVariant;
  color?: string;
}

export function ValueWithUnit({
  valueText,
  unit,
  variant,
  color,
}: ValueWithUnitProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant={variant} tabular color={color}>
        {valueText ?? '—'}
      </AppText>
      {valueText !== undefined && (
        <AppText variant="caption" secondary color={color}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
