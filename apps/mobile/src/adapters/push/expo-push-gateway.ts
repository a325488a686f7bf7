import type { PushGateway } from './push-gateway';

export function createExpoPushGateway(): PushGateway {
  return {};
}
