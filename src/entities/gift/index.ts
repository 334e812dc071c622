export * from './hooks/use-gift';
