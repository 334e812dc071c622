import {
  fingerprintIn,
  isOnShelf,
  orderedCollections,
  SHELVES,
  sortItems,
  titleOf,
  wholeNote,
} from '@cooking/core/cookbook';
import type { Collection, Item } from '@cooking/core/cookbook';
import type { CookbookItem, Shelves } from '@cooking/core/exchange';
import chunk from 'lodash/chunk';
import { deviceMediaStore, sharedMediaUrl } from '@/modules/media-store';
import { useOutbox } from '@/modules/outbox';
import { readContent } from '../store/contents';
import { useCookbookStore } from '../store/cookbook-store';
import { openCookbook } from '../store/open-cookbook';
import { keptPathOf } from '../store/pictures';

const READS_AT_ONCE = 100;

/** A picture is a file on this device where there is one, so an export works offline. */
export type Exportable = CookbookItem & { pictureUrls: string[] };

async function pictureUrlOf(uid: string, path: string): Promise<string> {
  const onDevice = useOutbox.getState().uploads.has(path) ? path : keptPathOf(uid, path);
  return deviceMediaStore.getUrl(onDevice).catch(() => sharedMediaUrl(path));
}

function namesAmong(collections: Collection[], ids: string[]): string[] {
  return collections.flatMap(({ id, name }) => (ids.includes(id) ? name : []));
}

async function exportable(uid: string, item: Item, shelves: Collection[]): Promise<Exportable> {
  const { id, face, own, rating, usualServings, cookedAt, savedAt, collectionIds } = item;
  const collections = namesAmong(shelves, collectionIds);
  const content = (await readContent(uid, item))?.recipe ?? null;
  const paths = [face?.picturePath ?? [], content?.morePhotoPaths ?? []].flat();
  return {
    recipeId: id,
    fingerprint: fingerprintIn(uid, id),
    title: titleOf(item),
    content,
    ...(isOnShelf(item, SHELVES.removed) && { removed: true }),
    savedFrom:
      face && !own ? { authorId: face.author.id, authorName: face.author.displayName } : null,
    personal: { note: wholeNote(item), rating, usualServings, cookedAt, savedAt, collections },
    pictureUrls: await Promise.all(paths.map((path) => pictureUrlOf(uid, path))),
  };
}

/** Everything, with what is under Removed, or the recipes with these ids. It needs the server only on a device that is new. */
export async function readCookbook(
  uid: string,
  ids?: readonly string[],
): Promise<Shelves & { recipes: Exportable[] }> {
  const { sync } = await openCookbook(uid);
  if (!ids && !useCookbookStore.getState().complete) await sync();
  const { items } = useCookbookStore.getState();
  const asked = ids?.flatMap((id) => items.get(id) ?? []) ?? sortItems(items.values(), 'saved');
  const savedOf = (wanted: Item['kind']): Item[] =>
    asked.filter(({ saved, own, kind }) => (saved || own) && kind === wanted);
  const collections = orderedCollections(useCookbookStore.getState().collections.values());
  const recipes: Exportable[] = [];
  for (const some of chunk(savedOf('recipe'), READS_AT_ONCE)) {
    recipes.push(...(await Promise.all(some.map((item) => exportable(uid, item, collections)))));
  }
  return {
    recipes,
    collections: collections.map(({ name, visibility, coverId }) => ({
      name,
      visibility,
      coverRecipeId: coverId,
      ownerId: uid,
    })),
    savedVideos: savedOf('video').map(({ id, savedAt, collectionIds }) => ({
      postId: id,
      savedAt,
      collections: namesAmong(collections, collectionIds),
    })),
  };
}
