export * from './digest';
export * from './filtered';
export * from './similar';
