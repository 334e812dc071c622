import type { Comment, searchComments } from '@cooking/core/comment';
import { digestsMatching, newestFirst, unpackDigest } from '@cooking/core/comment-words';
import type { Digest } from '@cooking/core/comment-words';
import type { Page } from '@cooking/core/contract';
import { inGroupsOf } from '../shared/documents';
import { cursorParts } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { PAGE_SIZE } from './lists';
import { showComments } from './show';
import { commentsAsOf, digestsOf } from './store';
import { visitPost } from './visit';

/** The words of every comment on a post, at one read for each 250. They only ever propose. */
export async function loadDigests(postId: string): Promise<Digest[]> {
  const { docs } = await digestsOf(postId).get();
  return docs
    .flatMap((digests) => Object.entries<string>(digests.get('byId') ?? {}))
    .map(([id, packed]) => unpackDigest(id, packed));
}

function after(cursor: string | null, digests: Digest[]): Digest[] {
  if (cursor === null) return digests;
  const [createdAt, id = ''] = cursorParts(cursor, /^(\d{1,13}):([\w-]{1,128})$/);
  return digests.filter((digest) => newestFirst({ id, createdAt: Number(createdAt) }, digest) < 0);
}

export async function handleSearchComments(
  { postId, text, cursor }: InputOf<typeof searchComments>,
  caller: Caller,
): Promise<Page<Comment>> {
  const visit = await visitPost(postId, caller);
  const matches = after(cursor, digestsMatching(await loadDigests(postId), text));
  const matchIds = matches.map(({ id }) => id);
  for (const ids of inGroupsOf(PAGE_SIZE, matchIds)) {
    const items = await showComments(await commentsAsOf(visit.readTime, ids), visit, visit.post);
    const last = items.at(-1);
    if (!last) continue;
    return { items, next: ids.at(-1) === matchIds.at(-1) ? null : `${last.createdAt}:${last.id}` };
  }
  return { items: [], next: null };
}
