import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { useAirText } from '../air-text';
import { listAdvice, type AdviceItem } from './advice';
import type { CurrentReading } from './current-reading';

export function AdviceList(current: CurrentReading): ReactElement {
  const text = useAirText();
  const palette = usePalette();
  const appearances: Record<AdviceItem['kind'], { icon: IconName; color?: string }> = {
    stale: { icon: 'time-outline', color: palette.warning.onTint },
    partial: { icon: 'alert-circle-outline', color: palette.warning.onTint },
    spike: { icon: 'trending-up-outline', color: palette.air.poor.onTint },
    everyone: { icon: 'walk-outline' },
    sensitive: { icon: 'heart-outline' },
  };
  return (
    <View style={styles.list}>
      {listAdvice(current, text).map(({ kind, title, message }) => (
        <View
          key={kind}
          accessible
          style={[
            styles.item,
            kind === 'spike' && [styles.highlight, { backgroundColor: palette.air.poor.tint }],
          ]}
        >
          <Icon name={appearances[kind].icon} color={appearances[kind].color} />
          <View style={styles.text}>
            <AppText weight="semibold" color={appearances[kind].color}>
              {title}
            </AppText>
            <AppText>{message}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  highlight: {
    margin: -spacing.sm,
    marginBottom: 0,
    padding: spacing.sm,
    borderRadius: cornerRadius.button,
  },
  text: { flex: 1 },
});
