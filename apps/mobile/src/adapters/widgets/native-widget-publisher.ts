import type { WidgetPublisher } from './widget-publisher';

export function createNativeWidgetPublisher(): WidgetPublisher {
  return {};
}
