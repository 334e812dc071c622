import { Refusal } from '@cooking/core/contract';
import { FieldPath } from 'firebase-admin/firestore';
import { loadSignIn } from '../../functions/src/account/sign-in';
import { auth, db } from '../../functions/src/shared/firebase';
import { requireLocal } from './local';

/** Written by the seed: the `userId` of the cook whom anyone may enter as. */
export const demoEntrance = db.doc('demo/entrance');

/** If the demo cook's account was deleted, the entrance leads to the next of the seeded cooks. */
async function demoCookId(): Promise<string | undefined> {
  const chosenId: string | undefined = (await demoEntrance.get()).get('userId');
  if (!chosenId || (await db.doc(`profiles/${chosenId}`).get()).exists) return chosenId;
  const seeded = db.collection('profiles').orderBy(FieldPath.documentId());
  return (await seeded.startAt('cook-').endBefore('cook.').limit(1).get()).docs[0]?.id;
}

export async function handleEnterAsDemoCook(): Promise<{ token: string }> {
  requireLocal();
  const uid = await demoCookId();
  if (!uid) throw new Refusal('unavailable');
  // With an address, the cook can sign in again as anyone does. An import is safe to repeat.
  if (!(await loadSignIn(uid))) await auth.importUsers([{ uid, email: `${uid}@example.com` }]);
  return { token: await auth.createCustomToken(uid) };
}
