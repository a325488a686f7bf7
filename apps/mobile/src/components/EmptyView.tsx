import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyView({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile name={icon} size={64} /> : illustration}
      <View style={styles.text}>
        <AppText variant="subheader" role="heading" centered>
          {title}
        </AppText>
        {message ? (
          <AppText secondary centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <ActionButton variant="tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
});
