import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ScreenLayout';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenLayout navigation="tab" title={t('myCity')} />;
}
