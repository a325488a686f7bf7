import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/theme/theme';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { routeName: 'index', labelKey: 'tab.air', icon: 'cloud' },
  { routeName: 'pollen', labelKey: 'tab.pollen', icon: 'flower' },
  { routeName: 'diary', labelKey: 'tab.diary', icon: 'book' },
  { routeName: 'more', labelKey: 'tab.more', icon: 'ellipsis-horizontal-circle' },
] as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const getColor = (focused: boolean): string =>
    focused ? palette.primary : palette.textSecondary;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="caption"
                weight={focused ? 'semibold' : 'regular'}
                color={getColor(focused)}
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
