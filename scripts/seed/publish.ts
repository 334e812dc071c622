import type { SeedContent, SeedCook } from '../../demo/types';
import { demoEntrance } from '../../dev/functions/demo-cook';
import { rebuildCatalogue } from '../../functions/src/catalogue/rebuild';
import { createFollow } from '../../functions/src/relation/new-follow';
import { inGroupsOf, loadSnapshots, versioned } from '../../functions/src/shared/documents';
import { db } from '../../functions/src/shared/firebase';
import { prepareCook, preparePost, type Writes } from './documents';
import { seededCookId, seededPostId } from './ids';
import { withoutTriggers } from './triggers';

const PREPARED_AT_ONCE = 16;
const ITEMS_A_BATCH = 50;

/** What a run added. */
export type Published = { cooks: number; posts: number; clips: number };

async function missingFrom<Item>(
  collection: string,
  items: Item[],
  idOf: (item: Item) => string,
): Promise<Item[]> {
  const byId = new Map(items.map((item) => [idOf(item), item]));
  for (const { id, exists } of await loadSnapshots(collection, byId.keys())) {
    if (exists) byId.delete(id);
  }
  return [...byId.values()];
}

async function prepareAll<Item>(
  items: Item[],
  prepare: (item: Item) => Promise<Writes>,
): Promise<Writes[]> {
  const prepared: Writes[] = [];
  for (const group of inGroupsOf(PREPARED_AT_ONCE, items)) {
    prepared.push(...(await Promise.all(group.map(prepare))));
  }
  return prepared;
}

/** Only among new cooks, so that seeding again undoes no unfollow and crosses no block. */
function followsAmong(cooks: SeedCook[], now: number): Writes[] {
  const byHandle = new Map(cooks.map((cook) => [cook.handle, cook]));
  return cooks.flatMap((follower) =>
    follower.follows
      .flatMap((handle) => byHandle.get(handle) ?? [])
      .map((followee): Writes => {
        const follow = {
          followerId: seededCookId(follower.handle),
          followeeId: seededCookId(followee.handle),
          mutual: followee.follows.includes(follower.handle),
        };
        return (batch) => createFollow(batch, follow, now);
      }),
  );
}

/** Commits the writes in order with triggers off, and then rebuilds the catalogue. */
export async function commitInBulk(writes: Writes[]): Promise<void> {
  if (writes.length > 0) {
    await withoutTriggers(async () => {
      for (const group of inGroupsOf(ITEMS_A_BATCH, writes)) {
        const batch = db.batch();
        for (const write of group) write(batch);
        await batch.commit();
      }
    });
  }
  // Even with nothing new, since the run before may have been stopped just short of this.
  await rebuildCatalogue();
}

/** `more` gives further writes for the cooks and posts that are new. */
export async function publish(
  content: SeedContent,
  now: number,
  more?: (added: SeedContent, now: number) => Writes[],
): Promise<Published> {
  const cooks = await missingFrom('profiles', content.cooks, (cook) => seededCookId(cook.handle));
  const posts = await missingFrom('posts', content.posts, (post) => seededPostId(post.key));
  await commitInBulk([
    ...(await prepareAll(cooks, (cook) => prepareCook(cook, now))),
    ...followsAmong(cooks, now),
    ...(await prepareAll(posts, (post) => preparePost(post, now))),
    ...(more?.({ cooks, posts }, now) ?? []),
  ]);
  const clips = posts.filter((post) => post.clipFile !== null).length;
  return { cooks: cooks.length, posts: posts.length, clips };
}

export async function openDemoEntrance(handle: string): Promise<void> {
  await demoEntrance.set(versioned({ userId: seededCookId(handle) }));
}
