export * from './hooks/use-nearby';
