import { CHAT_PAGE, chatLineSchema, type listLiveChat } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { loadStandings } from '../relation/standings';
import { parsed } from '../shared/documents';
import type { Caller, InputOf, OutputOf } from '../shared/serve';
import { lines, requireVisibleLive } from './store';

/** A line is stamped a moment before it can be read, so each request looks this far back. */
const OVERLAP_MS = 2000;

export async function handleListLiveChat(
  { liveId, since }: InputOf<typeof listLiveChat>,
  caller: Caller,
): Promise<OutputOf<typeof listLiveChat>> {
  await requireVisibleLive(liveId, caller);
  const { docs, readTime } = await lines
    .where('liveId', '==', liveId)
    .where('createdAt', '>=', Timestamp.fromMillis(since))
    .orderBy('createdAt', 'desc')
    .limit(CHAT_PAGE)
    .get();
  const latest = docs.flatMap((line) => parsed(chatLineSchema, line) ?? []);
  const authorIds = latest.map(({ authorId }) => authorId);
  const standingTo = await loadStandings(caller.userId, authorIds);
  return {
    lines: latest.filter(({ authorId }) => !standingTo(authorId).blocked),
    nextSince: readTime.toMillis() - OVERLAP_MS,
  };
}
