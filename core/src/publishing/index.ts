export * from './contracts';
export * from './details';
export * from './draft';
export * from './remix';
