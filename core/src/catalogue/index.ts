export * from './answers';
export * from './catalogue';
export * from './entry';
export * from './indexing';
export * from './set-aside';
export * from './sight';
export * from './trends';
