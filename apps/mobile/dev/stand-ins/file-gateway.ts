import type { FileGateway } from '@/adapters/files/file-gateway';

export function createDevFileGateway(): FileGateway {
  return {};
}
