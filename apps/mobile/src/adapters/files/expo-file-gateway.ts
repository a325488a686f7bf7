import type { FileGateway } from './file-gateway';

export function createExpoFileGateway(): FileGateway {
  return {};
}
