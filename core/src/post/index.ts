export * from './decor';
export * from './post';
