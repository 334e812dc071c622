import { titleOf, wholeNote, type Collection, type Content, type Item } from '../cookbook';
import type { Dish } from '../diet-check';
import { postedDish, recipeDocument, SEARCH_DOCUMENT_VERSION } from '../search';
import type { SearchableRecipe, SearchDocument, SearchExtras } from '../search';

/** `madeFrom` tells whether a stored document still fits its item, without reading the recipe. */
export type ItemDocument = SearchDocument & { madeFrom: string };

type Collections = ReadonlyMap<string, Collection>;

function extrasOf(item: Item, collections: Collections): SearchExtras {
  const labels = item.collectionIds.flatMap((id) => {
    const collection = collections.get(id);
    return collection && !collection.deleted ? collection.name : [];
  });
  // My own name would match everything that I wrote or imported.
  const author = item.own ? null : item.face?.author;
  return { labels, author, notes: wholeNote(item), rating: item.rating };
}

export function madeFrom(item: Item, collections: Collections): string {
  const extras = Object.values(extrasOf(item, collections));
  const version = [item.version, item.postWords];
  return JSON.stringify([SEARCH_DOCUMENT_VERSION, item.face && version, titleOf(item), ...extras]);
}

function dishOf(item: Item, content: Content | undefined): SearchableRecipe {
  const { post = null, recipe = null } = content ?? {};
  const withoutRecipe = {
    id: item.id,
    authorId: item.face?.author.id ?? '',
    createdAt: item.savedAt,
    cuisine: post?.cuisine ?? null,
    totalMinutes: item.face?.minutes ?? null,
  };
  return {
    ...(recipe ?? withoutRecipe),
    ...postedDish(post, recipe),
    title: recipe?.title ?? titleOf(item),
  };
}

/** What its document's outcomes were judged from. */
export function itemDish(item: Item, content: Content | undefined, collections: Collections): Dish {
  const { labels = [] } = extrasOf(item, collections);
  return { ...dishOf(item, content), tags: [...(content?.post?.hashtags ?? []), ...labels] };
}

/** Without content, as for a placeholder, it is found by its title and by what is mine on it. */
export function itemDocument(
  item: Item,
  content: Content | undefined,
  collections: Collections,
): ItemDocument {
  const extras = { ...extrasOf(item, collections), hashtags: content?.post?.hashtags };
  const document = recipeDocument(dishOf(item, content), extras);
  return { ...document, kind: item.kind, madeFrom: madeFrom(item, collections) };
}
