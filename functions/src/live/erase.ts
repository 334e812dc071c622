import { FieldValue } from 'firebase-admin/firestore';
import { battles } from '../battle/store';
import { deleteRows, drain } from '../shared/drain';
import { closeLive } from './close';
import { gates, guestLists, lines, lives, mutes, signals, viewers } from './store';

/** Removes a person's lives and battles, and all that they left in others' lives. Safe to repeat. */
export async function eraseLivesOf(userId: string, now: number): Promise<void> {
  await drain(lives.where('hostId', '==', userId), async (hosted) => {
    for (const { id } of hosted) await closeLive(id, now);
    await deleteRows(hosted);
  });
  const traces = [
    [battles, 'hostAId'],
    [battles, 'hostBId'],
    [viewers, 'userId'],
    [signals, 'fromId'],
    [signals, 'toId'],
    [lines, 'authorId'],
    [gates, 'userId'],
    [mutes, 'userId'],
  ] as const;
  await Promise.all(traces.map(([rows, field]) => drain(rows.where(field, '==', userId))));
  await drain(guestLists.where('userIds', 'array-contains', userId), async (lists) => {
    await Promise.all(
      lists.map(({ ref }) => ref.update('userIds', FieldValue.arrayRemove(userId))),
    );
  });
}
