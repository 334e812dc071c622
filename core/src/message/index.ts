export * from './history';
export * from './lines';
export * from './message';
