import { diamondsFor, GIFT_COINS, type GiftTarget, type GiftType } from '@cooking/core/gift';
import { Timestamp } from 'firebase-admin/firestore';
import type { Writer } from '../analytics/roll-ups';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { book } from '../wallet/ledger';

export const gifts = db.collection('gifts');

export type Gift = {
  /** The sender's id and the request's, joined. */
  id: string;
  senderId: string;
  receiverId: string;
  target: GiftTarget;
  giftType: GiftType;
  createdAt: number;
};

/** Writes a gift with both its ledger entries. The caller has seen that the sender can pay. */
export function createGift(writer: Writer, { id, target, createdAt, ...gift }: Gift): void {
  const coinValue = GIFT_COINS[gift.giftType];
  writer.create(
    gifts.doc(id),
    versioned({
      ...gift,
      coinValue,
      postId: target.type === 'post' ? target.id : null,
      liveId: target.type === 'live' ? target.id : null,
      createdAt: Timestamp.fromMillis(createdAt),
    }),
  );
  book(writer, {
    id: `sent_${id}`,
    userId: gift.senderId,
    kind: 'gift_sent',
    currency: 'coin',
    amount: -coinValue,
    createdAt,
  });
  book(writer, {
    id: `received_${id}`,
    userId: gift.receiverId,
    kind: 'gift_received',
    currency: 'diamond',
    amount: diamondsFor(coinValue),
    createdAt,
  });
}
