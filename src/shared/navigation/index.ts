export * from './go-back';
export * from './routes';
