import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ModalSheet } from '@/components/ModalSheet';

import type { TextContext } from '../diary-text';
import { useTextContext } from '../use-text-context';
import { MAX_BACKUP_MEGABYTES, type BackupError } from './backup-format';

function formatBackupError(error: BackupError, { t }: TextContext): string {
  switch (error.reason) {
    case 'tooLarge':
      return t('import.error.tooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
    case 'field':
      return t('import.error.field', { field: error.field });
    case 'entry':
      return t('import.error.entry', { entryNumber: error.entryNumber, field: error.field });
    default:
      return t(`import.error.${error.reason}`);
  }
}

interface ImportErrorSheetProps {
  error: BackupError;
  onClose: () => void;
}

export function ImportErrorSheet({ error, onClose }: ImportErrorSheetProps): ReactElement {
  const context = useTextContext();
  const { t } = context;
  return (
    <ModalSheet visible title={t('import.errorTitle')} onClose={onClose}>
      <AppText variant="prose">{formatBackupError(error, context)}</AppText>
      <AppText variant="prose" secondary>
        {t('import.unchanged')}
      </AppText>
      <ActionButton variant="tonal" label={t('common:action.done')} onPress={onClose} />
    </ModalSheet>
  );
}
