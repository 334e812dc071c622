export { wishAction, wishCommentsOn, wishEdit } from './api/comment-api';
export type { ShownComment } from './api/comment-api';
export * from './hooks/use-comment-settings';
export * from './hooks/use-draft';
export * from './hooks/use-help';
export * from './hooks/use-queue';
export type { RepliesStatus } from './hooks/use-replies';
export * from './hooks/use-thread';
