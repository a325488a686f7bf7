import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ScreenLayout';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenLayout navigation="tab" title={t('tab.more')} />;
}
