import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { usePalette } from '@/theme/theme';

import { TopicCard } from './TopicCard';

const SECTIONS = [
  { section: 'device', topics: ['diary', 'location'] },
  { section: 'server', topics: ['requests', 'alerts'] },
  { section: 'thirdParties', topics: ['delivery', 'widgets', 'maps', 'sponsors'] },
  { section: 'control', topics: ['erasure'] },
] as const;

const TOPIC_PROPS = {
  diary: { icon: 'book-outline' },
  location: { icon: 'navigate-outline' },
  requests: { icon: 'swap-vertical-outline' },
  alerts: { icon: 'notifications-outline' },
  delivery: { icon: 'paper-plane-outline' },
  widgets: { icon: 'grid-outline' },
  maps: { icon: 'map-outline', url: 'https://policies.google.com/privacy' },
  sponsors: { icon: 'storefront-outline' },
  erasure: { icon: 'trash-outline' },
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const palette = usePalette();
  return (
    <ScreenLayout title={t('title')} subtitle={t('subtitle')}>
      <HeroCard tone={{ fill: palette.primary, tint: palette.tonal }}>
        <IconTile name="shield-checkmark-outline" size={52} backgroundColor={palette.card} />
        <AppText variant="header" role="heading" color={palette.primary}>
          {t('summary.title')}
        </AppText>
        <AppText>{t('summary.text')}</AppText>
      </HeroCard>
      {SECTIONS.map(({ section, topics }) => (
        <Section key={section} title={t(`section.${section}`)}>
          {topics.map((topic) => (
            <TopicCard
              key={topic}
              {...TOPIC_PROPS[topic]}
              title={t(`topic.${topic}.title`)}
              text={t(`topic.${topic}.text`)}
            />
          ))}
        </Section>
      ))}
    </ScreenLayout>
  );
}
