import type { UserRecord } from 'firebase-admin/auth';
import { failedWith } from '../shared/documents';
import { auth } from '../shared/firebase';

function nullIfMissing(error: unknown): null {
  if (failedWith(error, 'auth/user-not-found')) return null;
  throw error;
}

export function loadSignIn(userId: string): Promise<UserRecord | null> {
  return auth.getUser(userId).catch(nullIfMissing);
}

export async function eraseSignIn(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(nullIfMissing);
}
