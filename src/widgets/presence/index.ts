export * from './presence-avatar';
export * from './presence-switch';
