export { noteActivity } from './api/heartbeat';
export { presenceKeys } from './api/presence-api';
export * from './hooks/use-friends';
export * from './hooks/use-my-presence';
