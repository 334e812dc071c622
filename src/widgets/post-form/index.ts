export * from './post-form';
