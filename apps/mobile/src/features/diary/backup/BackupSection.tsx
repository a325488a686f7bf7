import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '@/adapters/services';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { Section } from '@/components/Section';
import { showToast } from '@/store/toast';
import { useNow } from '@/time/use-now';

import { getLocalDate } from '../diary-dates';
import { formatMonthList } from '../diary-text';
import { useAsyncAction } from '../use-async-action';
import { useTextContext } from '../use-text-context';
import { collectBackup } from './backup-export';
import { serializeBackup } from './backup-format';
import { ImportBackupRow } from './ImportBackupRow';

export function BackupSection(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { files } = useServices();
  const now = useNow();
  const [reportedMonths, setReportedMonths] = useState<string[]>([]);
  const shareAction = useAsyncAction(t('backup.failed'));

  async function shareBackup({ allowIncomplete = false } = {}): Promise<void> {
    setReportedMonths([]);
    const { backup, incompleteMonths } = await collectBackup();
    if (incompleteMonths.length > 0 && !allowIncomplete) return setReportedMonths(incompleteMonths);
    if (backup.entries.length + backup.unreadableMonths.length === 0) {
      return showToast(t('backup.noEntries'));
    }
    const fileName = t('backup.fileName', { date: getLocalDate(now) });
    await files.shareJson(fileName, serializeBackup(backup, now));
  }

  return (
    <Section title={t('backup.section')}>
      {reportedMonths.length > 0 && (
        <NoticeBanner
          icon="warning-outline"
          title={t('backup.incompleteTitle')}
          message={t('backup.incompleteMessage', {
            months: formatMonthList(reportedMonths, context),
          })}
          action={{
            label: t('backup.saveAnyway'),
            onPress: () => shareAction.run(() => shareBackup({ allowIncomplete: true })),
          }}
        />
      )}
      <ListCard>
        <ListRow
          icon="download-outline"
          title={t('backup.save')}
          subtitle={t('backup.saveHint')}
          disabled={shareAction.isRunning}
          trailing={shareAction.isRunning ? <ActivityIndicator size={18} aria-hidden /> : undefined}
          onPress={() => shareAction.run(shareBackup)}
        />
        <ImportBackupRow />
      </ListCard>
      <AppText variant="small" secondary>
        {t('backup.description')}
      </AppText>
    </Section>
  );
}
