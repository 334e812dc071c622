import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, expect } from 'vitest';

// The test kit has one too, but it loads the whole server.
export { randomUUID as uniqueId } from 'node:crypto';

// The client logs each denial, and these tests cause hundreds.
setLogLevel('silent');

// A project of their own has no triggers, so documents stay exactly as a test arranged them.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${process.pid}`,
  firestore: { rules: readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8') },
});

const server = getFirestore(initializeApp({ projectId: environment.projectId }, 'server'));
const { host, port } = environment.emulators.firestore;
connectFirestoreEmulator(server, host, port, { mockUserToken: 'owner' });

afterAll(() => Promise.all([environment.cleanup(), deleteApp(server.app)]));

/** The database as the app sees it, for a user or for nobody. */
export function clientOf(userId: string | null) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** Stores documents, by path, without the rules. Null deletes one. */
export function arrange(documents: Record<string, object | null>) {
  const batch = writeBatch(server);
  for (const [at, fields] of Object.entries(documents)) {
    if (fields) batch.set(doc(server, at), fields);
    else batch.delete(doc(server, at));
  }
  return batch.commit();
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export async function expectAllowed(request: Promise<unknown>) {
  expect(await isAllowed(request)).toBe(true);
}

export async function expectDenied(request: Promise<unknown>) {
  expect(await isAllowed(request)).toBe(false);
}
