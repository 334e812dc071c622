// Loading the server's code connects to Firebase, so this is imported once the project is known.
import { requireOwnerOf } from '../../functions/src/account/accounts';
import { addToLog } from '../../functions/src/moderation/log';
import { setModerator } from '../../functions/src/moderation/role';
import { auth } from '../../functions/src/shared/firebase';
import { OPERATOR_ID } from './printing';

export async function changeRole(action: 'grant' | 'revoke', handle: string): Promise<void> {
  const ownerId = await requireOwnerOf(handle);
  const target = { targetType: 'user', targetId: ownerId, ownerId } as const;
  await addToLog({
    ...target,
    action,
    moderatorId: OPERATOR_ID,
    reason: null,
    createdAt: Date.now(),
  });
  await setModerator(ownerId, action === 'grant');
}

export async function tokenOf(handle: string): Promise<string> {
  return auth.createCustomToken(await requireOwnerOf(handle));
}
