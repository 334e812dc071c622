export * from './diet';
export * from './diet-named';
