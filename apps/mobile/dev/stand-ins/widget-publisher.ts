import { Platform } from 'react-native';

import type { WidgetPublisher } from '@/adapters/widgets/widget-publisher';

/** Neither a browser nor Expo Go has widgets. Widgets help previews the same layouts. */
export function createDevWidgetPublisher(): WidgetPublisher {
  return {
    publish: () => Promise.resolve(),
    requestPin: Platform.OS === 'ios' ? undefined : () => Promise.resolve(false),
  };
}
