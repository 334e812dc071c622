import { idSchema } from '@cooking/core/contract';
import { conflictSchema, type Conflict } from '@cooking/core/recipe';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed, versioned, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';

/** A device that lost an answer sends again long before its others have made this many edits. */
const EDITS_REMEMBERED = 500;

const editLogSchema = z.object({
  appliedIds: z.array(idSchema),
  conflicts: z.array(conflictSchema),
});
export type EditLog = z.infer<typeof editLogSchema>;

/** Apart from the recipes, which other people read. */
export function editLogsOf(userId: string): CollectionReference {
  return db.collection(`accounts/${userId}/recipeEdits`);
}

export async function loadEditLog(reader: Reader, userId: string, id: string): Promise<EditLog> {
  const [snapshot] = await reader.getAll(editLogsOf(userId).doc(id));
  return (snapshot && parsed(editLogSchema, snapshot)) ?? { appliedIds: [], conflicts: [] };
}

export function writeEditLog(
  transaction: Transaction,
  userId: string,
  id: string,
  { appliedIds, conflicts }: EditLog,
): void {
  const log = { appliedIds: appliedIds.slice(-EDITS_REMEMBERED), conflicts };
  transaction.set(editLogsOf(userId).doc(id), versioned({ ...log, open: conflicts.length > 0 }));
}

/** By recipe, for all of someone's recipes that have any. */
export async function loadConflicts(userId: string): Promise<Map<string, Conflict[]>> {
  const { docs } = await editLogsOf(userId).where('open', '==', true).get();
  return new Map(docs.map((log) => [log.id, parsed(editLogSchema, log)?.conflicts ?? []]));
}
