import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  return (
    <ListCard>
      <ChoiceRow
        icon="language-outline"
        title={t('language.title')}
        options={[
          { value: 'system', label: t('systemDefault') },
          { value: 'hr', label: t('language.hr') },
          { value: 'en', label: t('language.en') },
        ]}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('appearance.title')}
        options={[
          { value: 'system', label: t('systemDefault') },
          { value: 'light', label: t('appearance.light') },
          { value: 'dark', label: t('appearance.dark') },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
    </ListCard>
  );
}
