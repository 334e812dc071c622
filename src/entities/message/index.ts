export { messageKeys, summaryOf, wishMessage } from './api/message-api';
export * from './hooks/use-chat';
export { forgetHistory, type Older } from './hooks/use-history';
export * from './hooks/use-message-draft';
export * from './hooks/use-threads';
export { useIsTyping } from './hooks/use-typing';
