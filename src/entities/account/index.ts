export * from './hooks/use-account';
export { watchAccount } from './api/account-api';
export * from './hooks/use-leaving';
