export * from './check';
export * from './draft';
export * from './form';
export * from './paste';
export * from './post-in-step';
export * from './saved-recipe';
