import { requireAccount } from '../account/accounts';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';

export async function handleBecomeCreator(_: null, { userId }: Caller): Promise<null> {
  await requireAccount(userId);
  await db.doc(`profiles/${userId}`).update({ isCreator: true });
  return null;
}
