export * from './double-tap-like';
export * from './emoji';
export * from './inline-buttons';
export * from './rail-buttons';
export * from './reaction-sheet';
