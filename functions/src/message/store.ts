import { conversationId } from '@cooking/core/message';
import type { DocumentReference } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';

export const conversations = db.collection('conversations');

export function conversationOf(firstId: string, secondId: string): DocumentReference {
  return conversations.doc(conversationId(firstId, secondId));
}
