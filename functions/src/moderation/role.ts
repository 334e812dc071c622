import { Refusal } from '@cooking/core/contract';
import { loadSignIn } from '../account/sign-in';
import { auth } from '../shared/firebase';
import { serve } from '../shared/serve';

/** The claim is read from the sign-in record and not the token, so a revoked role ends at once. */
export const serveModerators: typeof serve = (contract, handler) =>
  serve(contract, async (input, caller) => {
    const signIn = await loadSignIn(caller.userId);
    if (signIn?.customClaims?.moderator !== true || signIn.disabled)
      throw new Refusal('not-allowed');
    return handler(input, caller);
  });

/** No callable reaches this: it needs the project's own credentials, which only its operator has. */
export async function setModerator(userId: string, moderator: boolean): Promise<void> {
  // A seeded cook has no sign-in until someone enters as them.
  const { customClaims } = (await loadSignIn(userId)) ?? (await auth.createUser({ uid: userId }));
  await auth.setCustomUserClaims(userId, { ...customClaims, moderator });
}
