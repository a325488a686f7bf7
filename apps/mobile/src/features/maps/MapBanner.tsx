import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { spacing } from '@/theme/tokens';

export function MapBanner(props: ComponentProps<typeof FreshnessBanner>): ReactElement {
  return (
    <View style={styles.container}>
      <FreshnessBanner {...props} />
      {/* The gap before this view exists only while the banner is shown. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
