import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useFormatter } from '@/i18n/formatter';

import { formatMonthList } from '../diary-text';
import { countImportedEntries, type ImportPlan } from './backup-import';

interface ImportPreviewSheetProps {
  plan: ImportPlan;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImportPreviewSheet({
  plan,
  onConfirm,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const formatter = useFormatter();
  const hasChanges = countImportedEntries(plan) > 0;
  const counts = [
    { title: t('import.added'), count: plan.addedEntries.length },
    { title: t('import.replaced'), count: plan.replacingEntries.length },
    { title: t('import.kept'), count: plan.keptCount },
  ];
  const warnings = (['skippedMonths', 'damagedMonths'] as const)
    .filter((key) => plan[key].length > 0)
    .map((key) => t(`import.${key}`, { months: formatMonthList(plan[key], formatter) }));

  return (
    <ModalSheet
      visible
      title={t(hasChanges ? 'import.title' : 'import.nothingNewTitle')}
      onClose={onClose}
    >
      <ListCard>
        {counts.map(({ title, count }) => (
          <ListRow
            key={title}
            accessible
            role="group"
            aria-label={`${title}: ${count}`}
            title={title}
            trailing={
              <AppText variant="header" tabular secondary={count === 0}>
                {count}
              </AppText>
            }
          />
        ))}
      </ListCard>
      {warnings.map((message) => (
        <NoticeBanner key={message} icon="warning-outline" message={message} />
      ))}
      <AppText secondary>{t('import.rule')}</AppText>
      {hasChanges && <ActionButton label={t('import.confirm')} onPress={onConfirm} />}
      <ActionButton
        variant="tonal"
        label={t(hasChanges ? 'common:action.cancel' : 'common:action.done')}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
