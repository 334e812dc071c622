import { targetSchema, type Target } from '@cooking/core/reaction';
import { noteRecount } from '../comment/store';
import { notifyOfChoice } from '../notification/causes';
import { settleCounts } from '../shared/counter';
import type { Written } from '../shared/trigger';
import { choiceOf, countsOfChoice, pathOfTarget, type ChoiceCollection } from './choices';

export async function settleChoice(
  name: ChoiceCollection,
  userId: string,
  target: Target,
): Promise<void> {
  await settleCounts(
    choiceOf(name, userId, target),
    (choice) => countsOfChoice(choice, target),
    pathOfTarget(target),
  );
  if (target.commentId !== null) await noteRecount(target.postId, target.commentId);
}

export async function settleWritten(
  name: ChoiceCollection,
  { before, after }: Written,
): Promise<void> {
  const choice = after.exists ? after : before;
  const userId: string = choice.get('userId');
  const target = targetSchema.parse(choice.data());
  await Promise.all([settleChoice(name, userId, target), notifyOfChoice(name, userId, target)]);
}
