export * from './account';
export * from './age';
export * from './interests';
export * from './leaving';
