import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertKind } from '@/adapters/push/push-gateway';
import { useServices } from '@/adapters/services';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SwitchRow } from '@/components/SwitchRow';
import { spacing } from '@/theme/tokens';

import { isAnyKindPermitted, useDeliveryStore } from './delivery-store';
import { useAlertToggle } from './use-alert-toggle';
import { useDeliveryStatus } from './use-delivery-status';

interface AlertSwitchProps {
  kind: AlertKind;
  /** The city whose measurements trigger the alert. */
  sourceName: string | undefined;
}

/** The toggle of one kind of alert, with the explanation of a denied permission below it. */
export function AlertSwitch({ kind, sourceName }: AlertSwitchProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { pushGateway } = useServices();
  const { isOn, isTurningOn, isDenied, setOn } = useAlertToggle(kind);
  const isUnavailable = useDeliveryStatus() === 'unavailable';
  const isOtherKindPermitted = useDeliveryStore(isAnyKindPermitted);
  const schedule = sourceName && t(`${kind}.schedule`, { city: sourceName });
  return (
    <View>
      <SwitchRow
        title={t(`${kind}.toggle`)}
        subtitle={isTurningOn ? t('turningOn') : schedule}
        value={isOn}
        disabled={isTurningOn || (isUnavailable && !isOn)}
        onValueChange={setOn}
      />
      {isDenied && (
        <View style={styles.notice}>
          <NoticeBanner
            icon="notifications-off-outline"
            title={t('denied.title')}
            message={t(isOtherKindPermitted ? `status.${kind}Blocked.message` : 'denied.message')}
            action={{ label: t('openSettings'), onPress: () => void pushGateway.openSettings() }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
