import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { NoticeBanner } from '@/components/NoticeBanner';

import { formatMonthList, type TextContext } from '../diary-text';
import { useTextContext } from '../use-text-context';
import { countImportedEntries, type ImportPlan } from './backup-import';

function listWarnings(plan: ImportPlan, context: TextContext): string[] {
  const { t, formatDate } = context;
  const monthWarnings = (['skippedMonths', 'incompleteMonths'] as const)
    .filter((key) => plan[key].length > 0)
    .map((key) => t(`import.${key}`, { months: formatMonthList(plan[key], context) }));
  const [firstFutureDate] = plan.futureDates;
  if (!firstFutureDate) return monthWarnings;
  const date = formatDate(firstFutureDate, 'withYear');
  return [...monthWarnings, t('import.futureDates', { count: plan.futureDates.length, date })];
}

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
  const context = useTextContext();
  const { t } = context;
  const hasChanges = countImportedEntries(plan) > 0;
  const counts = [
    { title: t('import.added'), count: plan.addedEntries.length },
    { title: t('import.replaced'), count: plan.replacingEntries.length },
    { title: t('import.kept'), count: plan.keptCount },
  ];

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
      {listWarnings(plan, context).map((message) => (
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
