import { timeSchema } from '@cooking/core/contract';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { deleteAll, loadOne, versioned } from '../../shared/documents';
import { db } from '../../shared/firebase';
import { lockouts } from '../../shared/lockouts';
import { eraseFromCatalogue } from './content';
import { STEPS, type Leaver } from './steps';

/**
 * Everything is erased at once, and again this much later. By then the person's tokens and upload
 * tickets have expired, and triggers have finished with whatever they were writing.
 */
export const LAST_ROUND_AFTER_MS = 2 * 60 * 60 * 1000;

const deletions = db.collection('deletions');

const deletionSchema = z.object({
  handle: z.string(),
  alias: z.string(),
  round: z.enum(['first', 'last']),
  /** The steps of this round that are finished. */
  done: z.array(z.string()),
  dueAt: timeSchema,
});

export function orderErasing(
  transaction: Transaction,
  { userId, handle, now }: Omit<Leaver, 'alias'>,
): void {
  const deletion = { handle, alias: `gone-${randomUUID()}`, round: 'first', done: [] };
  transaction.set(
    deletions.doc(userId),
    versioned({ ...deletion, dueAt: Timestamp.fromMillis(now) }),
  );
}

/** Goes on with one person's round, if it is due, from the step at which it stopped. */
export async function continueErasing(userId: string, now: number): Promise<void> {
  const deletion = await loadOne(deletions.id, deletionSchema, userId);
  if (!deletion || deletion.dueAt > now) return;
  const { handle, alias, round, done } = deletion;
  const record = deletions.doc(userId);
  for (const [name, step] of Object.entries(STEPS)) {
    if (done.includes(name)) continue;
    await step({ userId, handle, alias, now });
    done.push(name);
    // With its round, so that a slower twin of this run cannot tick off steps of the next.
    await record.update({ round, done });
  }
  if (round === 'first') {
    const dueAt = Timestamp.fromMillis(now + LAST_ROUND_AFTER_MS);
    await record.update({ round: 'last', done: [], dueAt });
    return;
  }
  await eraseFromCatalogue(userId);
  await deleteAll([lockouts.doc(userId), record]);
}

/** One account that fails does not hold up the others. */
export async function eraseDueAccounts(now: number): Promise<void> {
  const { docs } = await deletions.where('dueAt', '<=', Timestamp.fromMillis(now)).select().get();
  const faults: unknown[] = [];
  for (const { id } of docs) await continueErasing(id, now).catch((fault) => faults.push(fault));
  if (faults.length > 0) throw new AggregateError(faults, 'Some accounts are not yet erased.');
}
