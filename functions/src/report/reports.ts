import { Refusal } from '@cooking/core/contract';
import { reportId, type NewReport, type Report } from '@cooking/core/report';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { lines } from '../live/store';
import { failedWith, versioned } from '../shared/documents';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';

export const reports = db.collection('reports');

const TARGETS = {
  post: { collection: 'posts', owner: 'authorId', words: ['caption'] },
  comment: { collection: 'comments', owner: 'authorId', words: ['text'] },
  user: { collection: 'profiles', owner: null, words: ['displayName', 'bio'] },
  live: { collection: 'lives', owner: 'hostId', words: ['title'] },
};

async function saidInChat(authorId: string, lineId?: string | null): Promise<string> {
  const line = lineId ? await lines.doc(lineId).get() : null;
  return line?.get('authorId') === authorId ? line.get('body') : '';
}

/**
 * It needs no sight of the target, so that blocking a reporter does not stop the report. The
 * answer is the same for a target that is gone, and so tells nothing about it.
 */
export async function handleSendReport(
  { chatLineId, ...input }: NewReport,
  { userId, now }: Caller,
): Promise<null> {
  const { collection, owner, words } = TARGETS[input.targetType];
  const [target] = await Promise.all([
    db.collection(collection).doc(input.targetId).get(),
    requireAccount(userId),
  ]);
  const ownerId: string | null = target.exists ? (owner ? target.get(owner) : target.id) : null;
  if (ownerId === null) return null;
  if (ownerId === userId) throw new Refusal('not-allowed');
  const quoted = [
    ...words.map((field) => target.get(field)),
    await saidInChat(ownerId, chatLineId),
  ];
  const report: Omit<Report, 'id' | 'createdAt'> = {
    ...input,
    reporterId: userId,
    ownerId,
    excerpt: quoted.join('\n').trim(),
    status: 'open',
  };
  try {
    const createdAt = Timestamp.fromMillis(now);
    await reports.doc(reportId(userId, input)).create(versioned({ ...report, createdAt }));
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
  return null;
}

/** Removes the reports by a person, and those that quote them. */
export async function eraseReportsOf(userId: string): Promise<void> {
  await drain(reports.where('reporterId', '==', userId));
  await drain(reports.where('ownerId', '==', userId));
}
