import type { PushGateway } from '@/adapters/push/push-gateway';

export function createDevPushGateway(): PushGateway {
  return {};
}
