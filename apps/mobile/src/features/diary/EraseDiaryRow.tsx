import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/adapters/services';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/store/toast';

import { eraseDiary } from './storage/diary-store';
import { useAsyncAction } from './use-async-action';

export function EraseDiaryRow(): ReactElement {
  const { t } = useTranslation('diary');
  const { files } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const eraseAction = useAsyncAction(t('erase.failed'));

  async function eraseEntriesAndExports(): Promise<void> {
    setIsConfirming(false);
    await eraseDiary();
    files.deleteTemporaryFiles();
    showToast(t('erase.done'));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('erase.action')}
        trailing={null}
        destructive
        disabled={eraseAction.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        onConfirm={() => eraseAction.run(eraseEntriesAndExports)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
