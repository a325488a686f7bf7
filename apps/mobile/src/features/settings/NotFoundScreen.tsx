import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { usePreferences } from '@/store/preferences';

import { LahorLogo } from './LahorLogo';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('settings');
  // The router ignores navigation to a protected route, which "/" is until onboarding ends.
  const startPath = usePreferences(({ isOnboarded }) => (isOnboarded ? '/' : '/onboarding'));
  return (
    <EmptyView
      illustration={<LahorLogo size={120} />}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo(startPath) }}
    />
  );
}
