export * from './boost';
export * from './delivery';
