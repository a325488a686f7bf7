import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '@/api/use-refresh';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { openHttpsLink } from '@/navigation/external-url';

import { FeedStatusLine } from './FeedStatusLine';
import { IndexLimitsTable } from './IndexLimitsTable';
import { TopicCard } from './TopicCard';

const FEEDS = [
  { feed: 'air', icon: 'cloud-outline', url: 'https://iszz.azo.hr/iskzl' },
  { feed: 'airForecast', icon: 'calendar-outline', url: undefined },
  { feed: 'pollen', icon: 'flower-outline', url: 'https://stampar.hr/hr/peludna-prognoza' },
] as const;

const METHOD_TOPICS = [
  { topic: 'index', icon: 'speedometer-outline' },
  { topic: 'differences', icon: 'git-compare-outline' },
  { topic: 'pollenLevels', icon: 'leaf-outline' },
] as const;

const CREDITS = [
  { credit: 'census', url: 'https://dzs.gov.hr' },
  { credit: 'coordinates', url: 'https://www.geonames.org' },
  { credit: 'outlines', url: 'https://www.naturalearthdata.com' },
] as const;

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'sources' });
  const refresh = useRefresh(['status', 'air']);
  return (
    <ScreenLayout title={t('title')} subtitle={t('subtitle')} refresh={refresh}>
      <Section title={t('section.feeds')}>
        {FEEDS.map(({ feed, icon, url }) => (
          <TopicCard
            key={feed}
            icon={icon}
            url={url}
            title={t(`feed.${feed}.title`)}
            text={t(`feed.${feed}.text`)}
          >
            <FeedStatusLine feed={feed} />
          </TopicCard>
        ))}
      </Section>
      <Section title={t('section.method')}>
        {METHOD_TOPICS.map(({ topic, icon }) => (
          <TopicCard key={topic} icon={icon} title={t(`${topic}.title`)} text={t(`${topic}.text`)}>
            {topic === 'index' && <IndexLimitsTable />}
          </TopicCard>
        ))}
      </Section>
      <Section title={t('section.credits')}>
        <ListCard>
          {CREDITS.map(({ credit, url }) => (
            <ListRow
              key={credit}
              role="link"
              title={t(`credit.${credit}.title`)}
              subtitle={t(`credit.${credit}.text`)}
              trailing={<Icon name="open-outline" size={18} />}
              onPress={() => openHttpsLink(url)}
            />
          ))}
        </ListCard>
      </Section>
      <AppText variant="small" secondary centered>
        {t('disclaimer')}
      </AppText>
    </ScreenLayout>
  );
}
