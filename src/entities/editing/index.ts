export { addClip, addPhoto, changeProject } from './api/footage';
export * from './hooks/use-remix-source';
export * from './hooks/use-rendering';
export * from './hooks/use-track-sample';
