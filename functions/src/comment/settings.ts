import { commentSettingsSchema, STARTING_COMMENT_SETTINGS } from '@cooking/core/comment';
import type { CommentSettings, switchComments } from '@cooking/core/comment';
import { Refusal } from '@cooking/core/contract';
import { FieldValue } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { requireVisiblePost } from '../post/cards';
import { loadOne, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { threadOf } from './store';

export async function loadCommentSettings(creatorId: string): Promise<CommentSettings> {
  const chosen = await loadOne('commentSettings', commentSettingsSchema.partial(), creatorId);
  return { ...STARTING_COMMENT_SETTINGS, ...chosen };
}

export async function handleSaveCommentSettings(
  changes: Partial<CommentSettings>,
  { userId }: Caller,
): Promise<null> {
  await requireAccount(userId);
  await db.doc(`commentSettings/${userId}`).set(versioned(changes), { merge: true });
  return null;
}

export async function handleSwitchComments(
  { postId, on }: InputOf<typeof switchComments>,
  caller: Caller,
): Promise<null> {
  const { authorId } = await requireVisiblePost(postId, caller);
  if (authorId !== caller.userId) throw new Refusal('not-allowed');
  await db
    .batch()
    .update(db.doc(`posts/${postId}`), { commentsOn: on })
    .set(threadOf(postId), versioned({ changeCount: FieldValue.increment(1) }), { merge: true })
    .commit();
  return null;
}
