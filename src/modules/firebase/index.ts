export * from './call';
export * from './read';
export * from './read-page';
export * from './refusals';
export { auth, firestore } from './services';
export { maySend, useIsTooOld } from './too-old';
