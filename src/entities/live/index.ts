export * from './hooks/use-beat';
export * from './hooks/use-chat';
export * from './hooks/use-live';
export * from './hooks/use-lives';
export * from './hooks/use-watched';
export * from './store/server-clock';
