export type FileGateway = object;
