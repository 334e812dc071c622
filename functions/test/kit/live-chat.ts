import { doc, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore';
import { uniqueId } from './make';

type Speaker = { id: string; handle: string; db: Firestore };
type Choices = { lines?: number; gated?: boolean; [field: string]: unknown };

export const gatePath = (liveId: string, user: Speaker, kind = 'text') =>
  `liveGates/${liveId}_${user.id}_${kind}`;

/** Writes a chat line as the app does, through the client in `user.db`. Any field can be chosen. */
export function say(
  user: Speaker,
  liveId: string,
  { lines = 1, gated = true, ...choices }: Choices = {},
) {
  const at = serverTimestamp();
  const mine = { v: 1, liveId, authorId: user.id, handle: user.handle, createdAt: at };
  const line = { ...mine, kind: 'text', body: 'Hello', ...choices };
  const ids = Array.from({ length: lines }, uniqueId);
  const batch = writeBatch(user.db);
  for (const id of ids) batch.set(doc(user.db, 'liveLines', id), line);
  const gate = { v: 1, liveId, userId: user.id, kind: line.kind, lineId: ids[0], at };
  if (gated) batch.set(doc(user.db, gatePath(liveId, user, line.kind)), gate);
  return batch.commit();
}
