import { useState, type ReactElement } from 'react';

import { useServices } from '@/adapters/services';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';

import { createPeriod, listPeriodMonths } from '../diary-dates';
import { readMonths } from '../storage/diary-store';
import { listPeriodEntries, listUnreadableMonths } from '../storage/month-storage';
import { useAsyncAction } from '../use-async-action';
import { useTextContext } from '../use-text-context';
import { useToday } from '../use-today';
import { PeriodPicker } from './PeriodPicker';
import { renderReport } from './report-html';

const DEFAULT_DAY_COUNT = 30;

export function ReportSection(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { files } = useServices();
  const today = useToday();
  const followedAllergenIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const [period, setPeriod] = useState(createPeriod(today, DEFAULT_DAY_COUNT));
  const [includesNotes, setIncludesNotes] = useState(false);
  const shareAction = useAsyncAction(t('report.failed'));

  async function shareReport(): Promise<void> {
    const rows = await readMonths(listPeriodMonths(period));
    const entries = listPeriodEntries(rows, period);
    const unreadableMonths = listUnreadableMonths(rows);
    if (entries.length === 0) {
      return showToast(
        t(unreadableMonths.length > 0 ? 'storage.unavailableTitle' : 'report.noEntries'),
      );
    }
    const input = { period, entries, unreadableMonths, followedAllergenIds, includesNotes, today };
    await files.sharePdf(t('report.fileName', { ...period }), renderReport(input, context));
  }

  return (
    <Section title={t('report.section')}>
      <Card>
        <AppText secondary>{t('report.description')}</AppText>
        <PeriodPicker period={period} today={today} onChange={setPeriod} />
        <SwitchRow
          title={t('report.includeNotes')}
          value={includesNotes}
          onValueChange={setIncludesNotes}
        />
        <ActionButton
          icon="document-text-outline"
          label={t('report.share')}
          busy={shareAction.isRunning}
          onPress={() => shareAction.run(shareReport)}
        />
      </Card>
    </Section>
  );
}
