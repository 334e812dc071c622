export * from './hooks/use-stories';
