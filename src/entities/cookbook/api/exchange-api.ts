import {
  arrivalSchema,
  clipped,
  collectionNamed,
  COOKBOOK_LIMITS,
  fingerprintIn,
  importedId,
  importRecipes,
  newCollection,
  orderedCollections,
  sortItems,
  titleOf,
  wholeNote,
} from '@cooking/core/cookbook';
import type { Change, Collection, ImportOutcome, Item } from '@cooking/core/cookbook';
import type { CookbookItem, Shelves } from '@cooking/core/exchange';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import { call } from '@/modules/firebase';
import { deviceMediaStore, sharedMediaUrl } from '@/modules/media-store';
import { useOutbox } from '@/modules/outbox';
import { readContent } from '../store/contents';
import { useCookbookStore } from '../store/cookbook-store';
import { openCookbook } from '../store/open-cookbook';
import { keptPathOf } from '../store/pictures';
import { wishChanges } from './change-api';

const READS_AT_ONCE = 100;

export type Importable = CookbookItem & { fingerprint: string };

function myCollections(): Collection[] {
  return orderedCollections(useCookbookStore.getState().collections.values());
}

/** Finds each collection by name, and creates the missing ones: private, unless I exported it as shown. */
function collectionsNamed(
  uid: string,
  names: string[],
  exported: Shelves['collections'] = [],
): Map<string, Collection> {
  const all = myCollections();
  const known = all.length;
  const named = new Map<string, Collection>();
  for (const given of new Set(names)) {
    const name = clipped(given.trim(), COOKBOOK_LIMITS.collectionName);
    if (name !== '' && !collectionNamed(all, name) && all.length < COOKBOOK_LIMITS.collections) {
      const { visibility = 'private' } =
        exported.find((one) => one.name === given && one.ownerId === uid) ?? {};
      all.push(newCollection({ id: randomUUID(), ownerId: uid, name, visibility }, all));
    }
    const collection = collectionNamed(all, name);
    if (collection) named.set(given, collection);
  }
  void wishChanges(uid, [{ edits: all.slice(known) }]);
  return named;
}

/** Its id in my cookbook, if this device knows it to be there. */
export function idInCookbook(
  uid: string,
  { recipeId, fingerprint }: Pick<Importable, 'recipeId' | 'fingerprint'>,
): string | null {
  const { items } = useCookbookStore.getState();
  return [recipeId, importedId(uid, fingerprint)].find((id) => id && items.get(id)?.saved) ?? null;
}

/** Adds up to `COOKBOOK_LIMITS.importBatch` recipes, and answers for each. Safe to repeat. */
export async function addImported(uid: string, recipes: Importable[]): Promise<ImportOutcome[]> {
  await openCookbook(uid);
  const fresh = recipes.filter((recipe) => idInCookbook(uid, recipe) === null);
  const names = fresh.flatMap(({ personal }) => personal.collections);
  const named = collectionsNamed(uid, names);
  const checked = recipes.map(({ personal, savedFrom, ...recipe }) => {
    const ids = personal.collections.flatMap((name) => named.get(name)?.id ?? []);
    const mine = { ...personal, collectionIds: [...new Set(ids)] };
    return arrivalSchema.safeParse({ ...recipe, authorName: savedFrom?.authorName ?? null, mine });
  });
  const answers = await call(importRecipes, {
    arrivals: checked.flatMap(({ data }) => data ?? []),
  });
  return checked.map(
    ({ success }) => (success && answers.shift()) || { outcome: 'refused', code: 'invalid-input' },
  );
}

/**
 * Brings back an archive's collections, in order, and its saved videos. `newIds` says
 * which id each of the archive's recipes has here, for the covers. Safe to repeat.
 */
export async function restoreShelves(
  uid: string,
  { collections, savedVideos }: Shelves,
  newIds: ReadonlyMap<string, string> = new Map(),
): Promise<void> {
  await openCookbook(uid);
  const { items } = useCookbookStore.getState();
  const names = collections.map(({ name }) => name);
  const named = collectionsNamed(uid, names, collections);
  const edits = collections.flatMap(({ name, coverRecipeId }) => {
    const collection = named.get(name);
    const coverId =
      newIds.get(coverRecipeId ?? '') ??
      savedVideos.find(({ postId }) => postId === coverRecipeId)?.postId;
    return collection?.coverId === null && coverId ? { id: collection.id, coverId } : [];
  });
  const videos = savedVideos
    .filter(({ postId }) => !items.get(postId)?.saved)
    .map(({ postId, savedAt, collections: filedIn = [] }): Change => ({
      ids: [postId],
      set: { kind: 'video', saved: true, savedAt },
      add: { collectionIds: filedIn.flatMap((name) => named.get(name)?.id ?? []) },
    }));
  await wishChanges(uid, [{ edits }, ...videos]);
}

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
    savedFrom:
      face && !own ? { authorId: face.author.id, authorName: face.author.displayName } : null,
    personal: { note: wholeNote(item), rating, usualServings, cookedAt, savedAt, collections },
    pictureUrls: await Promise.all(paths.map((path) => pictureUrlOf(uid, path))),
  };
}

/** Everything, or the recipes with these ids. It needs the server only on a device that is new. */
export async function readCookbook(
  uid: string,
  ids?: readonly string[],
): Promise<Shelves & { recipes: Exportable[] }> {
  const { sync } = await openCookbook(uid);
  if (!ids && !useCookbookStore.getState().complete) await sync();
  const { items } = useCookbookStore.getState();
  const asked = ids?.flatMap((id) => items.get(id) ?? []) ?? sortItems(items.values(), 'saved');
  const savedOf = (wanted: Item['kind']): Item[] =>
    asked.filter(({ saved, kind }) => saved && kind === wanted);
  const collections = myCollections();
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
