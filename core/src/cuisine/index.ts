export * from './cuisine';
export * from './cuisine-named';
