import type { WidgetPublisher } from '@/adapters/widgets/widget-publisher';

export function createDevWidgetPublisher(): WidgetPublisher {
  return {};
}
