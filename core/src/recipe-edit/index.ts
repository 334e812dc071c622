export * from './check';
export * from './form';
export * from './paste';
export * from './post-in-step';
