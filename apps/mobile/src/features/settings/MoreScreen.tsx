import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { EraseDiaryRow } from '@/features/diary/EraseDiaryRow';

import { DisplaySettings } from './DisplaySettings';
import { PersonalSettings } from './PersonalSettings';
import { VersionFooter } from './VersionFooter';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'articles', 'diary', 'common']);
  return (
    <ScreenLayout navigation="tab" title={t('common:tab.more')} subtitle={t('more.subtitle')}>
      <PersonalSettings />
      <Section title={t('more.section.learn')}>
        <ListCard>
          <ListRow
            icon="newspaper-outline"
            title={t('articles:title')}
            subtitle={t('articles:subtitle')}
            onPress={() => router.navigate('/articles')}
          />
          <ListRow
            icon="analytics-outline"
            title={t('sources.title')}
            subtitle={t('sources.subtitle')}
            onPress={() => router.navigate('/data-sources')}
          />
        </ListCard>
      </Section>
      <Section title={t('more.section.display')}>
        <DisplaySettings />
      </Section>
      <Section title={t('more.section.data')}>
        <ListCard>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="share-outline"
            title={t('diary:export.title')}
            subtitle={t('diary:export.hint')}
            onPress={() => router.navigate('/diary-export')}
          />
          <EraseDiaryRow />
        </ListCard>
      </Section>
      <VersionFooter />
    </ScreenLayout>
  );
}
