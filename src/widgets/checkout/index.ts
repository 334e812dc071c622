export * from './coin-shop-sheet';
export * from './offline-note';
export * from './restore-button';
export * from './shop-view';
export * from './use-coin-words';
