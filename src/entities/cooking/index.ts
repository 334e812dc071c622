export * from './hooks/use-cooking';
