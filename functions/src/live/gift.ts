import { Refusal } from '@cooking/core/contract';
import { GIFT_COINS } from '@cooking/core/gift';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { battles } from '../battle/store';
import type { Gift } from '../gift/new-gift';
import type { Occasion } from '../gift/occasion';
import { loadPeople } from '../relation/people';
import { versioned } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { lines, loadLive, requireVisibleLive } from './store';

/** A gift in a live shows in its chat, and scores while its battle runs. */
export async function liveOccasion(liveId: string, caller: Caller): Promise<Occasion> {
  const [{ hostId, state }, people] = await Promise.all([
    requireVisibleLive(liveId, caller),
    loadPeople([caller.userId]),
  ]);
  const sender = people.get(caller.userId);
  if (state !== 'live' || !sender) throw new Refusal('unavailable');
  const line = { liveId, authorId: sender.id, handle: sender.handle, kind: 'gift' };

  async function alsoWrite(transaction: Transaction, gift: Gift): Promise<void> {
    const live = await loadLive(liveId, transaction);
    if (live?.state !== 'live') return;
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(lines.doc(), versioned({ ...line, body: gift.giftType, createdAt }));
    const { battleId, scoring } = live;
    if (!battleId || !scoring || gift.createdAt >= scoring.until) return;
    const points = FieldValue.increment(GIFT_COINS[gift.giftType]);
    transaction.update(battles.doc(battleId), scoring.field, points);
  }
  return { receiverId: hostId, alsoWrite };
}
