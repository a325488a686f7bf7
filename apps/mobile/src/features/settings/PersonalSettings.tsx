import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useDeliveryStatus } from '@/features/alerts/use-delivery-status';
import { useMyCity } from '@/features/cities/city-queries';
import { usePreferences, type Preferences } from '@/store/preferences';

function getAlertState({ alertAir, alertPollen }: Preferences): 'both' | 'air' | 'pollen' | 'none' {
  if (alertAir.on) return alertPollen.on ? 'both' : 'air';
  return alertPollen.on ? 'pollen' : 'none';
}

export function PersonalSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'alerts', 'common']);
  const city = useMyCity();
  const alertState = usePreferences(getAlertState);
  const deliveryStatus = useDeliveryStatus();
  const hasDeliveryProblem = deliveryStatus !== 'on' && deliveryStatus !== 'off';
  const allergenCount = usePreferences((preferences) => preferences.followedAllergenIds.length);
  return (
    <ListCard>
      <ListRow
        icon="location-outline"
        title={t('common:myCity')}
        subtitle={city?.name}
        onPress={() => router.navigate('/cities')}
      />
      <ListRow
        icon="flower-outline"
        title={t('more.allergens')}
        subtitle={
          allergenCount > 0
            ? t('more.allergenCount', { count: allergenCount })
            : t('more.noAllergens')
        }
        onPress={() => router.navigate('/allergens')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('more.alerts')}
        subtitle={
          hasDeliveryProblem
            ? t(`alerts:status.${deliveryStatus}.title`)
            : t(`more.alertState.${alertState}`)
        }
        onPress={() => router.navigate('/alerts')}
      />
      <ListRow
        icon="grid-outline"
        title={t('more.widgets')}
        subtitle={t('more.widgetsHint')}
        onPress={() => router.navigate('/widgets')}
      />
    </ListCard>
  );
}
