import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { AllergenChecklist } from '@/features/pollen/allergens/AllergenChecklist';
import { updatePreferences, usePreferences } from '@/store/preferences';

export function AllergenStepScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const hasCity = usePreferences(({ cityId }) => cityId !== null);
  const hasAllergens = usePreferences(({ followedAllergenIds }) => followedAllergenIds.length > 0);
  if (!hasCity) return <Redirect href="/onboarding/city" />;

  return (
    <ScreenLayout
      title={t('allergens.title')}
      subtitle={t('step', { number: 2 })}
      scrollable={false}
      footer={
        <ActionButton
          variant={hasAllergens ? 'primary' : 'tonal'}
          label={t(hasAllergens ? 'allergens.continue' : 'allergens.skip')}
          onPress={() => updatePreferences({ isOnboarded: true })}
        />
      }
    >
      <AllergenChecklist hasBottomBar />
    </ScreenLayout>
  );
}
