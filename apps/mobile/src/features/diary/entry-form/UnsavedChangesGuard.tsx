import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';

/** While `active`, asks before the close button, Android back or a swipe leaves the screen. */
export function UnsavedChangesGuard({ active }: { active: boolean }): ReactElement {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(active, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function resumeNavigation(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      visible={blockedAction !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={resumeNavigation}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
