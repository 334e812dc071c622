import { pairId, type Page } from '@cooking/core/contract';
import { postSchema, type Post } from '@cooking/core/post';
import { RINGS_IN_VIEW, type listStories, type Ring } from '@cooking/core/story';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { cardsOf } from '../post/cards';
import { loadStandings } from '../relation/standings';
import { inGroupsOf, loadMany, parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';

const AUTHORS_A_PAGE = 300;
const AUTHORS_A_QUERY = 30;
const STORIES_A_QUERY = 600;

const markSchema = z.object({ seenUpTo: z.number() });

async function loadLiveStories(authorIds: string[], now: number): Promise<Post[]> {
  const { docs } = await db
    .collection('posts')
    .where('authorId', 'in', authorIds)
    .where('expiresAt', '>', Timestamp.fromMillis(now))
    .orderBy('expiresAt', 'desc')
    .limit(STORIES_A_QUERY)
    .get();
  return docs
    .flatMap((story) => parsed(postSchema, story) ?? [])
    .filter(({ status }) => status === 'published')
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** Asks of the authors in turn until a row of rings is full. `asked` is how many that took. */
async function findStories(
  authorIds: string[],
  now: number,
): Promise<{ stories: Post[]; asked: number }> {
  const stories: Post[] = [];
  let asked = 0;
  for (const ids of inGroupsOf(AUTHORS_A_QUERY, authorIds.slice(0, AUTHORS_A_PAGE))) {
    stories.push(...(await loadLiveStories(ids, now)));
    asked += ids.length;
    if (new Set(stories.map(({ authorId }) => authorId)).size >= RINGS_IN_VIEW) break;
  }
  return { stories, asked };
}

async function ringsOf(stories: Post[], { userId, now }: Caller): Promise<Ring[]> {
  const tellerIds = stories.map(({ authorId }) => authorId);
  const markIds = tellerIds.map((id) => pairId(userId, id));
  const [standingTo, marks] = await Promise.all([
    loadStandings(userId, tellerIds),
    loadMany('storyMarks', markSchema, markIds),
  ]);
  const rings = new Map<string, Ring>();
  for (const { author, ...story } of await cardsOf(stories, standingTo, now)) {
    const { id, followed } = author;
    if (!followed && id !== userId) continue;
    const seenUpTo = marks.get(pairId(userId, id))?.seenUpTo ?? 0;
    rings.set(id, { id, author, seenUpTo, stories: [...(rings.get(id)?.stories ?? []), story] });
  }
  return [...rings.values()];
}

/** The circle proposes the authors, and fresh follows and blocks decide. */
export async function handleListStories(
  { cursor }: InputOf<typeof listStories>,
  caller: Caller,
): Promise<Page<Ring>> {
  const { userId, now } = caller;
  const followeeIds: string[] = (await db.doc(`circles/${userId}`).get()).get('followeeIds') ?? [];
  const remaining = followeeIds.filter((id) => id > (cursor ?? '')).sort();
  const authorIds = cursor === null ? [userId, ...remaining] : remaining;
  const { stories, asked } = await findStories(authorIds, now);
  const next = asked < authorIds.length ? authorIds[asked - 1] : null;
  return { items: await ringsOf(stories, caller), next: next ?? null };
}
