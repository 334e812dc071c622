export * from './hooks/use-shopping-list';
