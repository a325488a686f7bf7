import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout';

import { AirAlertSection } from './AirAlertSection';
import { DeliveryHero } from './DeliveryHero';
import { PollenAlertSection } from './PollenAlertSection';
import { QuietHoursSection } from './QuietHoursSection';
import { SentDataSection } from './SentDataSection';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  return (
    <ScreenLayout title={t('title')}>
      {!isOnline && (
        <NoticeBanner
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      <DeliveryHero />
      <AirAlertSection />
      <PollenAlertSection />
      <QuietHoursSection />
      <SentDataSection />
    </ScreenLayout>
  );
}
