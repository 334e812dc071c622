export { localNotifications } from './notifications';
export type { Channel } from './types';
export * from './use-notifications';
