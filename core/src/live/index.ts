export * from './chat';
export * from './contracts';
export * from './live';
export * from './video';
