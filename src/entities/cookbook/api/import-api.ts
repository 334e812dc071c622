import {
  arrivalSchema,
  collectionNamed,
  COOKBOOK_LIMITS,
  fingerprintIn,
  importedId,
  importRecipes,
  lacksPhotos,
  mergeInto,
  nameForImported,
  newCollection,
  orderedCollections,
  titleOf,
  wordingOf,
} from '@cooking/core/cookbook';
import type { Change, Collection, ImportOutcome, Item } from '@cooking/core/cookbook';
import type { CookbookItem, Shelves } from '@cooking/core/exchange';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import groupBy from 'lodash/groupBy';
import { recipeKeys } from '@/entities/recipe';
import { call } from '@/modules/firebase';
import { loadDeferred } from '@/shared/deferred';
import { queryClient } from '@/shared/query';
import { readContent } from '../store/contents';
import { useCookbookStore } from '../store/cookbook-store';
import { openCookbook } from '../store/open-cookbook';
import { wishChanges } from './change-api';

export type Importable = CookbookItem & { fingerprint: string };

function myCollections(): Collection[] {
  return orderedCollections(useCookbookStore.getState().collections.values());
}

/** Finds each collection by name, and creates the missing ones: private, unless I exported it as shown. */
async function collectionsNamed(
  uid: string,
  names: string[],
  exported: Shelves['collections'] = [],
): Promise<Map<string, Collection>> {
  const { fingerprintOfId } = (await loadDeferred()).exchange;
  const taken = new Set(useCookbookStore.getState().collections.keys());
  // Two devices that import at once give a new collection the same id, and so make one.
  function idFor(name: string, attempt = 0): string {
    const id = importedId(uid, fingerprintOfId(`${attempt} ${name.toLowerCase()}`));
    return taken.has(id) ? idFor(name, attempt + 1) : id;
  }
  const all = myCollections();
  const known = all.length;
  const named = new Map<string, Collection>();
  for (const given of new Set(names)) {
    const name = nameForImported(given, all);
    if (name !== '' && !collectionNamed(all, name) && all.length < COOKBOOK_LIMITS.collections) {
      const { visibility = 'private' } =
        exported.find((one) => one.name === given && one.ownerId === uid) ?? {};
      all.push(newCollection({ id: idFor(name), ownerId: uid, name, visibility }, all));
    }
    const collection = collectionNamed(all, name);
    if (collection) named.set(given, collection);
  }
  void wishChanges(uid, [{ edits: all.slice(known) }]);
  return named;
}

const titleKey = (title: string): string =>
  `_${title.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')}`;
const byTitleOf = new WeakMap<object, Record<string, Item[]>>();
const wordings = new WeakMap<Item, string>();

/** An earlier import of the same recipe, which an older reader or another format gave other marks. */
async function importedAlike(
  uid: string,
  { title, content }: Importable,
): Promise<Item | undefined> {
  if (!content || content.ingredients.length === 0) return undefined;
  const { items } = useCookbookStore.getState();
  const byTitle =
    byTitleOf.get(items) ??
    groupBy(
      [...items.values()].filter(({ id, own }) => own && fingerprintIn(uid, id)),
      (item) => titleKey(titleOf(item)),
    );
  byTitleOf.set(items, byTitle);
  const wording = wordingOf(content);
  for (const item of byTitle[titleKey(title)] ?? []) {
    if (!wordings.has(item)) {
      const recipe = (await readContent(uid, item))?.recipe;
      wordings.set(item, recipe ? wordingOf(recipe) : '');
    }
    if (wordings.get(item) === wording) return item;
  }
  return undefined;
}

async function itemFor(uid: string, recipe: Importable): Promise<Item | undefined> {
  const { items } = useCookbookStore.getState();
  const known = [recipe.recipeId, importedId(uid, recipe.fingerprint)]
    .flatMap((id) => items.get(id ?? '') ?? [])
    .filter(({ saved, own }) => saved || own);
  const item = known.find(({ saved }) => saved) ?? known[0];
  return item ?? (recipe.recipeId === null ? importedAlike(uid, recipe) : undefined);
}

export type InCookbook = {
  id: string;
  /** Whether importing it would put it back, as I have removed it. */
  restores: boolean;
  takesPhotos: boolean;
  /** Whether the file says anything of it that the cookbook does not. */
  differs: boolean;
};

/** What this device knows of a recipe that comes with so many photos. Null if it is new. */
export async function findInCookbook(
  uid: string,
  recipe: Importable,
  photos: number,
): Promise<InCookbook | null> {
  const item = await itemFor(uid, recipe);
  if (!item) return null;
  const stored = item.own && photos > 0 ? (await readContent(uid, item))?.recipe : null;
  const takesPhotos =
    !!stored && lacksPhotos(stored, Math.min(photos, 1 + RECIPE_LIMITS.morePhotos));
  const all = myCollections();
  const collectionIds = recipe.personal.collections.map(
    (name) => collectionNamed(all, nameForImported(name, all))?.id ?? name,
  );
  const { merged, kept } = mergeInto(item, { ...recipe.personal, collectionIds });
  const restores = !item.saved && !recipe.removed;
  return {
    id: item.id,
    restores,
    takesPhotos,
    differs: takesPhotos || merged.length + kept.length > 0,
  };
}

/** Adds or merges up to `COOKBOOK_LIMITS.importBatch` recipes, and answers for each. Safe to repeat. */
export async function addImported(uid: string, recipes: Importable[]): Promise<ImportOutcome[]> {
  await openCookbook(uid);
  const named = await collectionsNamed(
    uid,
    recipes.flatMap(({ personal }) => personal.collections),
  );
  const known = await Promise.all(recipes.map((recipe) => itemFor(uid, recipe)));
  const checked = recipes.map(({ personal, savedFrom, ...recipe }, at) => {
    const ids = personal.collections.flatMap((name) => named.get(name)?.id ?? []);
    return arrivalSchema.safeParse({
      ...recipe,
      recipeId: recipe.recipeId ?? known[at]?.id ?? null,
      authorName: savedFrom?.authorName ?? null,
      mine: { ...personal, collectionIds: [...new Set(ids)] },
    });
  });
  const answers = await call(importRecipes, {
    arrivals: checked.flatMap(({ data }) => data ?? []),
  });
  for (const answer of answers) {
    if ('merged' in answer && answer.merged?.includes('photos'))
      void queryClient.invalidateQueries({ queryKey: recipeKeys.one(answer.id) });
  }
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
  const names = collections.map(({ name }) => name);
  const named = await collectionsNamed(uid, names, collections);
  const { items } = useCookbookStore.getState();
  const edits = collections.flatMap(({ name, coverRecipeId }) => {
    const collection = named.get(name);
    const coverId =
      newIds.get(coverRecipeId ?? '') ??
      savedVideos.find(({ postId }) => postId === coverRecipeId)?.postId;
    return collection?.coverId === null && coverId ? { id: collection.id, coverId } : [];
  });
  const videos = savedVideos.map(({ postId, savedAt, collections: filedIn = [] }): Change => {
    const item = items.get(postId);
    const collectionIds = filedIn
      .flatMap((name) => named.get(name)?.id ?? [])
      .filter((id) => !item?.collectionIds.includes(id));
    const set = { kind: 'video', saved: true, savedAt } as const;
    return { ids: [postId], add: { collectionIds }, ...(!item?.saved && { set }) };
  });
  await wishChanges(uid, [{ edits }, ...videos]);
}
