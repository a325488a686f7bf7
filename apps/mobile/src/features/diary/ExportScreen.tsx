import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout';

import { BackupSection } from './backup/BackupSection';
import { ReportSection } from './report/ReportSection';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <ScreenLayout title={t('export.title')}>
      <NoticeBanner severity="info" icon="lock-closed-outline" message={t('export.privacy')} />
      <ReportSection />
      <BackupSection />
    </ScreenLayout>
  );
}
