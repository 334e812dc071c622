// Apart from `live`, which Home loads, so that WebRTC comes only with a live's own screen.
export * from './hooks/use-stills';
export * from './hooks/use-stream';
