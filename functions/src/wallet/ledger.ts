import { dayOf } from '@cooking/core/day';
import { ledgerEntrySchema, walletSchema } from '@cooking/core/wallet';
import type { LedgerEntry, Wallet } from '@cooking/core/wallet';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { addToDay, type Writer } from '../analytics/roll-ups';
import { parsed, versioned, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';
import { inTurn } from '../shared/turns';

export const ledger = db.collection('transactions');

export function walletOf(userId: string): DocumentReference {
  return db.doc(`wallets/${userId}`);
}

export async function loadWallet(userId: string, reader: Reader = db): Promise<Wallet> {
  const [wallet] = await reader.getAll(walletOf(userId));
  return walletSchema.parse(wallet?.data() ?? {});
}

export async function loadEntry(id: string, reader: Reader = db): Promise<LedgerEntry | null> {
  const [entry] = await reader.getAll(ledger.doc(id));
  return entry ? parsed(ledgerEntrySchema, entry) : null;
}

/** A transaction on one person's money. Theirs wait for each other instead of colliding. */
export function transactFor<Result>(
  userId: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTurn(`wallet/${userId}`, () => db.runTransaction(work));
}

type Optional = 'money' | 'status' | 'externalRef';
export type NewEntry = Omit<LedgerEntry, Optional> & Partial<Pick<LedgerEntry, Optional>>;

/**
 * Writes a ledger entry and moves its balance, without reading either. The id comes from the
 * request, and a second entry with it fails the whole commit.
 */
export function book(writer: Writer, newEntry: NewEntry): LedgerEntry {
  const entry: LedgerEntry = { money: null, status: 'succeeded', externalRef: null, ...newEntry };
  const { id, createdAt, ...fields } = entry;
  const { userId, amount, currency } = fields;
  writer.create(
    ledger.doc(id),
    versioned({ ...fields, createdAt: Timestamp.fromMillis(createdAt) }),
  );
  if (currency === 'money') return entry;

  const balance = { [currency === 'coin' ? 'coins' : 'diamonds']: FieldValue.increment(amount) };
  writer.set(walletOf(userId), versioned({ userId, ...balance }), { merge: true });
  if (currency === 'diamond' && amount > 0) {
    addToDay(writer, userId, dayOf(createdAt), { diamonds: amount });
  }
  return entry;
}
