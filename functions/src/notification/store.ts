import type { InboxPart } from '@cooking/core/notification';
import { FieldValue, type DocumentReference, type SetOptions } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';

/** One for each thing that a person was told. It outlives a withdrawal, so none is told twice. */
export const notices = db.collection('notices');

export const notifications = db.collection('notifications');

export function settingsOf(userId: string): DocumentReference {
  return db.doc(`notificationSettings/${userId}`);
}

export function inboxOf(userId: string): DocumentReference {
  return db.doc(`inboxes/${userId}`);
}

type Writer = { set: (reference: DocumentReference, fields: object, how: SetOptions) => unknown };

/** Makes a person's devices ask again for one part of their inbox. */
export function signalInbox(writer: Writer, userId: string, part: InboxPart): void {
  writer.set(inboxOf(userId), versioned({ [part]: FieldValue.serverTimestamp() }), { merge: true });
}
