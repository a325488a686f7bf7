import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface DigitBadgeProps {
  text: string;
  colors: { fill: string; onFill: string; outline?: string };
  size?: number;
}

export function DigitBadge({ text, colors, size = 32 }: DigitBadgeProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      style={[
        styles.badge,
        shape,
        { backgroundColor: colors.fill, borderColor: colors.outline ?? colors.fill },
      ]}
    >
      <AppText
        weight="bold"
        tabular
        color={colors.onFill}
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
