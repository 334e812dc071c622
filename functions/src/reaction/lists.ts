import type { Page } from '@cooking/core/contract';
import type { PostCard } from '@cooking/core/post';
import { spellingsOf, type listLikedPosts, type listReactors } from '@cooking/core/reaction';
import type { ListedPerson } from '@cooking/core/relation';
import { handleGetComment } from '../comment/lists';
import { loadPostCards, requireVisiblePost } from '../post/cards';
import { loadListedPeople } from '../relation/people';
import { db } from '../shared/firebase';
import { newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { choicesOn } from './choices';

const PEOPLE_A_PAGE = 30;
const POSTS_A_PAGE = 18;

export async function handleListReactors(
  { group, cursor, ...target }: InputOf<typeof listReactors>,
  caller: Caller,
): Promise<Page<ListedPerson>> {
  const { postId, commentId } = target;
  if (commentId === null) await requireVisiblePost(postId, caller);
  else await handleGetComment({ postId, id: commentId }, caller);
  const choices =
    group === 'like'
      ? choicesOn('likes', target)
      : choicesOn('reactions', target).where('emoji', 'in', spellingsOf(group));
  return newestPage(choices, { cursor, size: PEOPLE_A_PAGE }, (rows) => {
    const ids = rows.map((row): string => row.get('userId'));
    return loadListedPeople(caller.userId, ids);
  });
}

export function handleListLikedPosts(
  { cursor }: InputOf<typeof listLikedPosts>,
  caller: Caller,
): Promise<Page<PostCard>> {
  const likes = db
    .collection('likes')
    .where('userId', '==', caller.userId)
    .where('commentId', '==', null);
  return newestPage(likes, { cursor, size: POSTS_A_PAGE }, async (rows) => {
    const ids = rows.map((row): string => row.get('postId'));
    const cards = await loadPostCards(ids, caller);
    return ids.map((id) => cards.find((card) => card.id === id) ?? null);
  });
}
