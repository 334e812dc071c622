export * from './avatar';
export * from './picture';
