import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ScreenLayout';
import { usePreferences } from '@/store/preferences';

import { AllergenChecklist } from './AllergenChecklist';

export function AllergenPickerScreen(): ReactElement {
  const { t } = useTranslation('pollen');
  const count = usePreferences(({ followedAllergenIds }) => followedAllergenIds.length);
  return (
    <ScreenLayout
      title={t('picker.title')}
      subtitle={count === 0 ? t('picker.noneFollowed') : t('picker.followedCount', { count })}
      scrollable={false}
    >
      <AllergenChecklist />
    </ScreenLayout>
  );
}
