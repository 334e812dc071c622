import { Refusal } from '@cooking/core/contract';
import type { GiftRefusalCode, GiftTarget } from '@cooking/core/gift';
import type { Transaction } from 'firebase-admin/firestore';
import { liveOccasion } from '../live/gift';
import { requireVisiblePost } from '../post/cards';
import type { Caller } from '../shared/serve';
import { loadHostingFault } from './hosting';
import type { Gift } from './new-gift';

/** What is known of a gift's post or live before its transaction begins. */
export type Occasion = {
  receiverId: string;
  /** Commits with the gift, exactly once. It must read no document that other gifts write. */
  alsoWrite?: (transaction: Transaction, gift: Gift) => Promise<void>;
};

async function postOccasion(postId: string, caller: Caller): Promise<Occasion> {
  return { receiverId: (await requireVisiblePost(postId, caller)).authorId };
}

/** Refuses what the sender may not see, as across a block, and anyone who may not be given gifts. */
export async function requireOccasion({ type, id }: GiftTarget, caller: Caller): Promise<Occasion> {
  const occasion = await (type === 'live' ? liveOccasion(id, caller) : postOccasion(id, caller));
  if (occasion.receiverId === caller.userId) throw new Refusal<GiftRefusalCode>('gift-to-self');
  if (await loadHostingFault(occasion.receiverId, caller.now)) {
    throw new Refusal<GiftRefusalCode>('cannot-receive-gifts');
  }
  return occasion;
}
