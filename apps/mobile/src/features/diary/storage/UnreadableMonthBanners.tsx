import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useFormatter } from '@/i18n/formatter';
import { showToast } from '@/store/toast';

import { formatMonthTitle } from '../diary-text';
import { useAsyncAction } from '../use-async-action';
import { loadMonths, repairMonth } from './diary-store';
import type { MonthRow } from './month-storage';

/** Names each month of `rows` that could not be read, with a retry or a repair. */
export function UnreadableMonthBanners({ rows }: { rows: readonly MonthRow[] }): ReactElement[] {
  const { t } = useTranslation(['diary', 'common']);
  const formatter = useFormatter();
  const repairAction = useAsyncAction(t('storage.repairFailed'));

  function startRepair(month: string): void {
    repairAction.run(async () => {
      await repairMonth(month);
      showToast(t('storage.repaired'));
    });
  }

  return rows
    .filter(({ status }) => status !== 'loaded')
    .map(({ month, status }) => (
      <NoticeBanner
        key={month}
        icon="warning-outline"
        title={t('storage.failedTitle', { month: formatMonthTitle(month, formatter) })}
        message={t(status === 'corrupt' ? 'storage.corruptMessage' : 'storage.failedMessage')}
        action={
          status === 'corrupt'
            ? { label: t('storage.repair'), onPress: () => startRepair(month) }
            : { label: t('common:action.retry'), onPress: () => void loadMonths([month]) }
        }
      />
    ));
}
