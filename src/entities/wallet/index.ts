export { buy, type PurchaseOutcome, type Shop } from './api/purchase-api';
export { withRequestId } from './api/request-id';
export * from './hooks/use-payouts';
export * from './hooks/use-shop';
export * from './hooks/use-wallet';
