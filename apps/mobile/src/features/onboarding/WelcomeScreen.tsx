import { useQuery } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/connectivity';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { MAX_CONTENT_WIDTH, useScrollProps } from '@/components/ScreenLayout';
import { citiesQuery } from '@/features/cities/city-queries';
import { useCityLocator } from '@/features/cities/use-city-locator';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { contentContainerStyle } = useScrollProps();
  const areCitiesUnavailable = hasLoadFailed(useQuery(citiesQuery));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.screen, { marginTop: insets.top }]}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      <WelcomeIllustration />
      <View style={styles.group}>
        <AppText variant="overline" color={palette.primary}>
          Lahor
        </AppText>
        <AppText variant="title" role="heading">
          {t('welcome.title')}
        </AppText>
        <AppText variant="prose" secondary>
          {t('welcome.message')}
        </AppText>
      </View>
      <View style={styles.group}>
        {areCitiesUnavailable ? <ConnectionNotice /> : <CityActions />}
      </View>
    </ScrollView>
  );
}

function CityActions(): ReactElement {
  const { t } = useTranslation(['onboarding', 'cities']);
  const navigation = useNavigation();
  const { isLocating, locateCities } = useCityLocator();

  async function suggestCity(): Promise<void> {
    const result = await locateCities();
    // The user may have opened the city list while the position was pending.
    if (!navigation.isFocused()) return;
    router.navigate(
      result.status === 'found'
        ? { pathname: '/onboarding/nearest', params: { cityIds: result.cityIds.join(',') } }
        : { pathname: '/onboarding/city', params: { failure: result.status } },
    );
  }

  return (
    <>
      <ActionButton
        icon="navigate-outline"
        label={t(isLocating ? 'cities:locating' : 'cities:useLocation')}
        busy={isLocating}
        onPress={() => void suggestCity()}
      />
      <ActionButton
        variant="tonal"
        label={t('pickCity')}
        onPress={() => router.navigate('/onboarding/city')}
      />
      <AppText variant="caption" secondary centered>
        {t('welcome.privacy')}
      </AppText>
    </>
  );
}

/** The query client repeats the failed request on reconnection and at an interval. */
function ConnectionNotice(): ReactElement {
  const { t } = useTranslation(['common', 'onboarding']);
  const refresh = useRefresh(['cities']);
  const isOnline = useIsOnline();
  return (
    <>
      <NoticeBanner
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(isOnline ? 'loadError.server.title' : 'loadError.offline.title')}
        message={t(isOnline ? 'loadError.server.message' : 'onboarding:welcome.offline')}
      />
      <ActionButton
        variant="tonal"
        label={t('action.retry')}
        busy={refresh.isRefreshing}
        onPress={refresh.start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: spacing.xl, paddingTop: spacing.gutter },
  group: { gap: spacing.sm },
});
