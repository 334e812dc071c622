export * from './hooks/use-analytics';
