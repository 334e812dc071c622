export * from './caching';
export * from './contracts';
export * from './following';
export * from './place';
export * from './ranking';
export * from './score';
export * from './view';
