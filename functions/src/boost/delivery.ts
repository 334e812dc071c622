import { BOOST_EVERY, boostFault, boostSchema, drawBoosts, reachOwed } from '@cooking/core/boost';
import { FEED_PAGE_SIZE } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { loadPostCards } from '../post/cards';
import { loadMany, loadOne } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { boosts, likelyActiveBoosts } from './store';

const SLOTS_A_PAGE = Math.ceil(FEED_PAGE_SIZE / BOOST_EVERY);

/** Boosted posts for one page: other people's, which the caller may see and has not met. */
export async function loadBoostedCards(
  hasMet: (postId: string) => boolean,
  caller: Caller,
): Promise<(PostCard & { boostId?: string })[]> {
  const { userId, now } = caller;
  const candidates = (await likelyActiveBoosts()).filter(
    ({ buyerId, postId }) => buyerId !== userId && !hasMet(postId),
  );
  const drawnIds = drawBoosts(candidates, SLOTS_A_PAGE, now).map(({ id }) => id);
  const fresh = await loadMany('boosts', boostSchema, drawnIds);
  const owed = [...fresh.values()].filter((boost) => reachOwed(boost, now) > 0);
  const boostIdOf = new Map(owed.map(({ id, postId }) => [postId, id]));
  return (await loadPostCards(boostIdOf.keys(), caller))
    .filter((card) => boostFault(card, card.authorId) === null)
    .map((card) => ({ ...card, boostId: boostIdOf.get(card.id) }));
}

/** Call it in the transaction that records a person's first view of the post. */
export async function countReach(
  transaction: Transaction,
  boostId: string,
  postId: string,
): Promise<void> {
  // Read outside the transaction, since all the boost's viewers share the document.
  const boost = await loadOne('boosts', boostSchema, boostId);
  if (boost?.state !== 'active' || boost.postId !== postId) return;
  transaction.update(boosts.doc(boostId), { reach: FieldValue.increment(1) });
}
