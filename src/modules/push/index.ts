export * from './local-gateway';
export type { Push, PushGateway } from './types';
