import { pairId } from '@cooking/core/contract';
import {
  gathersComments,
  isWanted,
  noticeKey,
  notificationSettingsSchema,
  rowKey,
} from '@cooking/core/notification';
import type { Notice } from '@cooking/core/notification';
import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { inTurn } from '../shared/turns';
import { notices, notifications, settingsOf, signalInbox } from './store';

function idOf(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

function create(transaction: Transaction, record: DocumentReference, notice: Notice): void {
  const { recipientId, kind, actorId, values = {} } = notice;
  const { postId = null, commentId = null, subjectId = null } = notice;
  const rowId = idOf(rowKey(notice, Date.now()));
  const createdAt = FieldValue.serverTimestamp();
  const common = versioned({ recipientId, kind, postId, subjectId, createdAt });
  const row = {
    ...common,
    commentId: gathersComments(kind) ? null : commentId,
    values,
    count: FieldValue.increment(1),
  };
  transaction.create(record, { ...common, commentId, actorId, rowId, stands: true });
  transaction.set(notifications.doc(rowId), row, { merge: true });
  signalInbox(transaction, recipientId, 'notifications');
}

/** One that stands again keeps its first time, so it is neither unread nor pushed anew. */
export function setStanding(
  transaction: Transaction,
  record: DocumentSnapshot,
  stands: boolean,
): void {
  if (record.get('stands') === stands) return;
  const recipientId: string = record.get('recipientId');
  const row = versioned({ recipientId, count: FieldValue.increment(stands ? 1 : -1) });
  transaction.update(record.ref, { stands });
  transaction.set(notifications.doc(record.get('rowId')), row, { merge: true });
  signalInbox(transaction, recipientId, 'notifications');
}

type Cause = { source: DocumentReference; holds: (source: DocumentSnapshot) => boolean };

async function settle(notice: Notice, cause: boolean | Cause): Promise<void> {
  const { recipientId, actorId } = notice;
  if (recipientId === actorId) return;
  const record = notices.doc(idOf(noticeKey(notice)));
  const pairIds = actorId ? [pairId(recipientId, actorId), pairId(actorId, recipientId)] : [];
  const blocks = pairIds.map((id) => db.doc(`blocks/${id}`));
  const sources = typeof cause === 'boolean' ? [] : [cause.source];

  async function readAndWrite(transaction: Transaction): Promise<void> {
    const read = await transaction.getAll(record, settingsOf(recipientId), ...blocks, ...sources);
    const [earlier, chosen] = read;
    const isThere = ({ path }: DocumentReference): boolean =>
      read.some(({ exists, ref }) => exists && ref.path === path);
    const source = read.at(-1);
    const stands = typeof cause === 'boolean' ? cause : !!source?.exists && cause.holds(source);
    if (earlier?.exists) return setStanding(transaction, earlier, stands);
    const settings = notificationSettingsSchema.parse(chosen?.data() ?? {});
    if (stands && !blocks.some(isThere) && isWanted(notice, settings)) {
      create(transaction, record, notice);
    }
  }
  await inTurn(`inbox/${recipientId}`, () => db.runTransaction(readAndWrite));
}

/**
 * Tells someone, once however often it is called. It tells nobody of their own act, across a
 * block, about a post that they muted, or of a kind that they turned off.
 */
export function notify(notice: Notice): Promise<void> {
  return settle(notice, true);
}

export function withdraw(notice: Notice): Promise<void> {
  return settle(notice, false);
}

/** For events that come in any order: the notice stands while `source` exists and `holds`. */
export function notifyWhile(
  source: DocumentReference,
  notice: Notice,
  holds: Cause['holds'] = () => true,
): Promise<void> {
  return settle(notice, { source, holds });
}
