export * from './audience';
export * from './contracts';
export * from './roll-up';
