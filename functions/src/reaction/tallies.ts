import { reactionOf, tallyOf } from '@cooking/core/reaction';
import type { Counters, getPostTally, Tally, Target } from '@cooking/core/reaction';
import type { DocumentReference } from 'firebase-admin/firestore';
import { visitPost, type Viewing } from '../comment/visit';
import { countedBy, markerOf } from '../shared/counter';
import { existingAsOf } from '../shared/moment';
import type { Caller, InputOf } from '../shared/serve';
import { CHOICE_COLLECTIONS, choiceOf, choicesCounted } from './choices';

/** `counters` must have been read at the viewing's moment. */
export type TallyFor = (target: Target, counters: Counters) => Tally;

export async function loadTallies(
  targets: readonly Target[],
  { viewerId, readTime }: Viewing,
): Promise<TallyFor> {
  const choicesOf = (target: Target): DocumentReference[] =>
    CHOICE_COLLECTIONS.map((name) => choiceOf(name, viewerId, target));
  const choices = targets.flatMap(choicesOf);
  const found = await existingAsOf(readTime, [...choices, ...choices.map(markerOf)]);
  return (target, counters) => {
    const [like, reaction] = choicesOf(target).map(({ path }) => found.get(path));
    const counts = choicesOf(target).flatMap((own) => countedBy(found.get(markerOf(own).path)));
    const own = { liked: like !== undefined, reaction: reactionOf(reaction?.get('emoji')) };
    return tallyOf(counters, own, choicesCounted(counts));
  };
}

export async function handleGetPostTally(
  { postId }: InputOf<typeof getPostTally>,
  caller: Caller,
): Promise<Tally> {
  const visit = await visitPost(postId, caller);
  const target = { postId, commentId: null };
  return (await loadTallies([target], visit))(target, visit.post);
}
