import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { config } from '@/shared/config';
import { sessionPersistence } from './session-persistence';

const app = initializeApp({
  apiKey: config.firebaseApiKey,
  projectId: config.firebaseProjectId,
  authDomain: config.firebaseAuthDomain,
});

export const auth = initializeAuth(app, { persistence: sessionPersistence });
// The app never reads Firestore's cache, which by default keeps every document that it has seen.
export const firestore = initializeFirestore(app, {
  localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
});
export const functions = getFunctions(app);
