import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DeveloperPanel } from './panel/DeveloperPanel';
import { NotificationTray } from './panel/NotificationTray';
import { usePanelStore } from './panel/panel-store';
import { SampleDataMark } from './panel/SampleDataMark';

/** The overlay is outside the router's SafeAreaProvider, and a second one would intercept touches. */
const insets = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

export function DeveloperOverlay(): ReactElement {
  const isPanelOpen = usePanelStore((panel) => panel.isOpen);
  return (
    <SafeAreaInsetsContext value={insets}>
      <SampleDataMark />
      <NotificationTray />
      {isPanelOpen && <DeveloperPanel />}
    </SafeAreaInsetsContext>
  );
}
