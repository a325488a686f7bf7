import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RoundIconButton } from '@/components/RoundIconButton';
import { spacing } from '@/theme/tokens';

import {
  dismissNotification,
  openNotification,
  useNotificationTray,
} from '../stand-ins/push-gateway';

/** Draws the push stand-in's notifications where the system would show its banners. */
export function NotificationTray(): ReactElement {
  const notifications = useNotificationTray((tray) => tray.notifications);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tray, { top: insets.top + spacing.sm }]}>
      {notifications.map((notification) => (
        <Card key={notification.kind} role="alert" style={styles.banner}>
          <View style={styles.message}>
            <ListRow
              icon="notifications"
              title={notification.title}
              subtitle={notification.body}
              trailing={null}
              onPress={() => openNotification(notification)}
            />
          </View>
          <RoundIconButton
            icon="close"
            label="Dismiss notification"
            onPress={() => dismissNotification(notification)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', left: spacing.sm, right: spacing.sm, gap: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1 },
});
