import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '@/adapters/services';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/store/toast';

import { useConditionSources } from '../conditions/use-condition-sources';
import { completeStoredEntries } from '../storage/entry-operations';
import { useAsyncAction } from '../use-async-action';
import { useToday } from '../use-today';
import { MAX_BACKUP_BYTE_COUNT, parseBackup, type BackupError } from './backup-format';
import { applyImport, countImportedEntries, planImport, type ImportPlan } from './backup-import';
import { ImportErrorSheet } from './ImportErrorSheet';
import { ImportPreviewSheet } from './ImportPreviewSheet';

export function ImportBackupRow(): ReactElement {
  const { t } = useTranslation('diary');
  const { files } = useServices();
  const today = useToday();
  const sources = useConditionSources();
  const [plan, setPlan] = useState<ImportPlan>();
  const [error, setError] = useState<BackupError>();
  const previewAction = useAsyncAction(t('import.readFailed'));
  const importAction = useAsyncAction(t('import.failed'));
  const isBusy = previewAction.isRunning || importAction.isRunning;

  async function previewFile(): Promise<void> {
    const file = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (file.status === 'canceled') return;
    if (file.status === 'tooLarge') return setError({ reason: 'tooLarge' });
    const result = parseBackup(file.bytes);
    if ('reason' in result) setError(result);
    else setPlan(await planImport(result, today));
  }

  async function importEntries(confirmedPlan: ImportPlan): Promise<void> {
    setPlan(undefined);
    await applyImport(confirmedPlan);
    await completeStoredEntries(sources);
    showToast(t('import.done', { count: countImportedEntries(confirmedPlan) }));
  }

  return (
    <>
      <ListRow
        icon="folder-open-outline"
        title={t('import.action')}
        subtitle={t('import.hint')}
        disabled={isBusy}
        trailing={isBusy ? <ActivityIndicator size={18} aria-hidden /> : undefined}
        onPress={() => previewAction.run(previewFile)}
      />
      {plan && (
        <ImportPreviewSheet
          plan={plan}
          onConfirm={() => importAction.run(() => importEntries(plan))}
          onClose={() => setPlan(undefined)}
        />
      )}
      {error && <ImportErrorSheet error={error} onClose={() => setError(undefined)} />}
    </>
  );
}
