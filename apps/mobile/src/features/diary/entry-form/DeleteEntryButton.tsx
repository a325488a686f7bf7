import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation('diary');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <ActionButton
        variant="destructiveText"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
