export { notificationKeys, watchInbox } from './api/notification-api';
export * from './api/wording';
export * from './hooks/use-notifications';
export * from './hooks/use-silences';
export * from './hooks/use-unread';
