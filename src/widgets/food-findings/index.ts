export * from './check-label-heading';
export * from './doubt-lines';
export * from './finding-text';
export * from './held-back-note';
