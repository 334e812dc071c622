import { isListed, postSchema } from '@cooking/core/post';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { settleCounts, type Count } from '../shared/counter';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Written } from '../shared/trigger';

export function postCounts(authorId: string): Count[] {
  return [{ path: `profiles/${authorId}`, field: 'postCount' }];
}

function countsOf(snapshot: DocumentSnapshot): Count[] {
  const post = parsed(postSchema, snapshot);
  return post && isListed(post) ? postCounts(post.authorId) : [];
}

export async function settlePostCount({ id, before, after }: Written): Promise<void> {
  // Most writes are likes and views, and a transaction that read the post would hold those up.
  if (isDeepStrictEqual(countsOf(before), countsOf(after))) return;
  await settleCounts(db.doc(`posts/${id}`), countsOf);
}
