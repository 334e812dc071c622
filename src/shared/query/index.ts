export * from './fetched';
export * from './query-client';
export * from './use-online';
export * from './use-paged-query';
export * from './use-refresh-on-return';
