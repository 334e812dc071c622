export * from './post-decor';
