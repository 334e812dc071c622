export * from './ledger';
export * from './products';
export * from './region';
export * from './withdrawal';
