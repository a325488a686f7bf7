import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { NoticeBanner } from '@/components/NoticeBanner';

import type { LocationFailure } from './nearest-cities';

const FAILURE_ICONS: Record<LocationFailure, IconName> = {
  denied: 'lock-closed-outline',
  timeout: 'time-outline',
  unavailable: 'locate-outline',
  abroad: 'earth-outline',
};

export function isLocationFailure(value: unknown): value is LocationFailure {
  return Object.keys(FAILURE_ICONS).some((failure) => failure === value);
}

export function LocationNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation('cities');
  return (
    <NoticeBanner
      icon={FAILURE_ICONS[failure]}
      title={t(`locationFailure.${failure}.title`)}
      message={t(`locationFailure.${failure}.message`)}
    />
  );
}
