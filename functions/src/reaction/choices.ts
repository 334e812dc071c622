import {
  reactionOf,
  REACTIONS,
  reactorId,
  type OwnChoices,
  type Reaction,
  type Target,
} from '@cooking/core/reaction';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import type { Count } from '../shared/counter';
import { db } from '../shared/firebase';

/** A like and a reaction are stored alike, each written by the person who chose it. */
export const CHOICE_COLLECTIONS = ['likes', 'reactions'] as const;
export type ChoiceCollection = (typeof CHOICE_COLLECTIONS)[number];

export function choiceOf(
  name: ChoiceCollection,
  userId: string,
  target: Target,
): DocumentReference {
  return db.collection(name).doc(reactorId(userId, target));
}

export function choicesOn(name: ChoiceCollection, { postId, commentId }: Target): Query {
  return db.collection(name).where('postId', '==', postId).where('commentId', '==', commentId);
}

export function pathOfTarget({ postId, commentId }: Target): string {
  return commentId === null ? `posts/${postId}` : `comments/${commentId}`;
}

function counterFor(reaction: Reaction | null): string {
  return reaction === null ? 'likeCount' : `reactionCounts.${reaction}`;
}

export function countsOfChoice(choice: DocumentSnapshot, target: Target): Count[] {
  if (!choice.exists) return [];
  const fields = [counterFor(reactionOf(choice.get('emoji')))];
  if (target.commentId !== null) fields.push('score');
  return fields.map((field) => ({ path: pathOfTarget(target), field }));
}

export function choicesCounted(counts: Count[]): OwnChoices {
  const has = (reaction: Reaction | null): boolean =>
    counts.some(({ field }) => field === counterFor(reaction));
  return { liked: has(null), reaction: REACTIONS.find(has) ?? null };
}
