import { Refusal } from '@cooking/core/contract';
import { postSchema, type Post } from '@cooking/core/post';
import { maySee, type Standing } from '@cooking/core/visibility';
import type { Timestamp } from 'firebase-admin/firestore';
import { loadStanding } from '../relation/standings';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';

/** Who is looking, and the one moment at which everything that they are shown is read. */
export type Viewing = { viewerId: string; readTime: Timestamp };

export type Visit = Viewing & { post: Post; standing: Standing };

export async function visitPost(postId: string, { userId, now }: Caller): Promise<Visit> {
  const snapshot = await db.doc(`posts/${postId}`).get();
  const post = parsed(postSchema, snapshot);
  const standing = post && (await loadStanding(userId, post.authorId));
  if (!post || !standing || !maySee(standing, post, now)) throw new Refusal('unavailable');
  return { post, standing, viewerId: userId, readTime: snapshot.readTime };
}
