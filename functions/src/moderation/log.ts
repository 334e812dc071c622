import type { LogEntry } from '@cooking/core/moderation';
import { Timestamp } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';

export const moderationLog = db.collection('moderationLog');

export async function addToLog({ createdAt, ...entry }: LogEntry): Promise<void> {
  await moderationLog.add(versioned({ ...entry, createdAt: Timestamp.fromMillis(createdAt) }));
}
