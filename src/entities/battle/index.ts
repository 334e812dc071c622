export * from './hooks/use-battle';
