import { rollUpSchema, type RollUp } from '@cooking/core/analytics';
import { FieldValue } from 'firebase-admin/firestore';
import type { CollectionReference, DocumentReference, SetOptions } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';

/** A transaction or a batch. */
export type Writer = {
  create: (reference: DocumentReference, fields: object) => unknown;
  set: (reference: DocumentReference, fields: object, how: SetOptions) => unknown;
};

type Steps = { [field: string]: number | Steps };

export function rollUpsOf(userId: string): CollectionReference {
  return db.collection(`analytics/${userId}/days`);
}

function asIncrements(steps: Steps): object {
  return Object.fromEntries(
    Object.entries(steps).map(([field, step]) => [
      field,
      typeof step === 'number' ? FieldValue.increment(step) : asIncrements(step),
    ]),
  );
}

/** Adds to a day's roll-up without reading it, so that many writers can do so at once. */
export function addToDay(
  writer: Writer,
  userId: string,
  day: number,
  steps: Partial<Omit<RollUp, 'day'>>,
): void {
  const fields = versioned({ day, ...asIncrements(steps) });
  writer.set(rollUpsOf(userId).doc(String(day)), fields, { merge: true });
}

export async function loadRollUps(
  userId: string,
  firstDay: number,
  lastDay: number,
): Promise<RollUp[]> {
  const days = rollUpsOf(userId).where('day', '>=', firstDay).where('day', '<=', lastDay);
  return (await days.get()).docs.map((day) => rollUpSchema.parse(day.data()));
}
