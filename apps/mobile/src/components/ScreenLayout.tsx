import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Refresh } from '@/api/use-refresh';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { TitleBar, type TitleBarProps } from './TitleBar';

/** Keeps lines readable on a tablet or an unfolded phone. */
export const MAX_CONTENT_WIDTH = 600;

/** True once the user has scrolled the enclosing ScreenLayout. */
export const HasScrolledContext = createContext(false);

interface ScrollOptions {
  refresh?: Refresh;
  /** True when a tab bar or footer covers the bottom safe-area inset. */
  hasBottomBar?: boolean;
}

/** Gutters, bottom inset, keyboard behaviour and pull-to-refresh for a scroll view or list. */
export function useScrollProps({
  refresh,
  hasBottomBar = false,
}: ScrollOptions = {}): ScrollViewProps {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.xl + (hasBottomBar ? 0 : insets.bottom),
    },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.start}
        tintColor={palette.primary}
        colors={[palette.primary]}
        progressBackgroundColor={palette.card}
      />
    ),
  };
}

interface ScreenLayoutProps extends TitleBarProps, PropsWithChildren {
  /** False for a map, or for a list or form that scrolls itself with `useScrollProps`. */
  scrollable?: boolean;
  refresh?: Refresh;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

export function ScreenLayout({
  scrollable = true,
  refresh,
  footer,
  children,
  ...titleBarProps
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [hasScrolled, setHasScrolled] = useState(false);
  const scrollProps = useScrollProps({
    refresh,
    hasBottomBar: titleBarProps.navigation === 'tab' || Boolean(footer),
  });
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <TitleBar {...titleBarProps} />
      {scrollable ? (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
          onScroll={() => setHasScrolled(true)}
        >
          <HasScrolledContext value={hasScrolled}>{children}</HasScrolledContext>
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
