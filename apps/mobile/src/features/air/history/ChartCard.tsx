import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** A picker or link beside the title. */
  control?: ReactNode;
}

export function ChartCard({ title, control, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="subheader" role="heading" style={styles.title}>
          {title}
        </AppText>
        {control}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
