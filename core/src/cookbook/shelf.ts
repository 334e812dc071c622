import type { Translated } from '../language';
import { fold } from '../text';
import type { Cookbook } from './change';
import { lastCookedAt } from './entry';
import { titleOf, type Item } from './item';

export const COOKBOOK_SORTS = ['saved', 'title', 'time', 'rating', 'cooked'] as const;
export type CookbookSort = (typeof COOKBOOK_SORTS)[number];

/** The shelves that every cookbook has. No id has an underscore, so no collection is one of them. */
export const SHELVES = {
  all: '_all',
  own: '_own',
  videos: '_videos',
  removed: '_removed',
} as const;

export const SHELF_NAMES = {
  all: { en: 'All', es: 'Todo', fr: 'Tout', ar: 'الكل' },
  own: { en: 'My recipes', es: 'Mis recetas', fr: 'Mes recettes', ar: 'وصفاتي' },
  videos: {
    en: 'Saved videos',
    es: 'Vídeos guardados',
    fr: 'Vidéos enregistrées',
    ar: 'الفيديوهات المحفوظة',
  },
  removed: { en: 'Removed', es: 'Quitadas', fr: 'Retirées', ar: 'المُزالة' },
  /** The first shelf, where it stands among the collections on a profile. */
  everything: {
    en: 'Whole cookbook',
    es: 'Todo el recetario',
    fr: 'Tout le carnet',
    ar: 'كتاب الطبخ كاملًا',
  },
} satisfies Record<string, Translated>;

/** A recipe of my own that I removed has no other place to be found, so it waits on a shelf. */
export function isOnShelf(item: Item, shelf: string): boolean {
  if (shelf === SHELVES.removed) return item.own && !item.saved;
  if (!item.saved) return false;
  if (shelf === SHELVES.all) return true;
  if (shelf === SHELVES.own) return item.own;
  return shelf === SHELVES.videos ? item.kind === 'video' : item.collectionIds.includes(shelf);
}

export function countByShelf(items: Iterable<Item>): Map<string, number> {
  const fixed = Object.values(SHELVES);
  const counts = new Map<string, number>();
  const count = (shelf: string): unknown => counts.set(shelf, (counts.get(shelf) ?? 0) + 1);
  for (const item of items) {
    for (const shelf of fixed) if (isOnShelf(item, shelf)) count(shelf);
    if (item.saved) item.collectionIds.forEach(count);
  }
  return counts;
}

const LAST = Number.MAX_SAFE_INTEGER;

/** "2 eggs" before "10 eggs", and "Éclairs" among the E's. */
function titleKey(item: Item): string {
  const letters = fold(titleOf(item)).replace(/^[^\p{L}\p{N}]+/u, '');
  return letters.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

// Lower comes first, and whatever lacks the value comes last.
const SORT_KEYS: Record<CookbookSort, (item: Item) => number | string> = {
  saved: () => 0,
  title: titleKey,
  time: ({ face }) => face?.minutes ?? LAST,
  rating: ({ rating }) => (rating === null ? LAST : -rating),
  cooked: (item) => -(lastCookedAt(item) ?? -LAST),
};

function compare(first: number | string, second: number | string): number {
  return first === second ? 0 : first < second ? -1 : 1;
}

/** Ties go to the most recently saved. */
export function sortItems(items: Iterable<Item>, sort: CookbookSort): Item[] {
  return Array.from(items, (item) => ({ item, key: SORT_KEYS[sort](item) }))
    .sort(
      (a, b) =>
        compare(a.key, b.key) || b.item.savedAt - a.item.savedAt || compare(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}

/** By shelf: the chosen recipe's picture while it is in there, or else the newest picture. */
export function coverPaths({ items, collections }: Cookbook): Map<string, string> {
  const paths = new Map<string, string>();
  for (const { id, saved, face, collectionIds } of sortItems(items.values(), 'saved')) {
    if (!saved || !face?.picturePath) continue;
    for (const shelf of [SHELVES.all, ...collectionIds]) {
      const chosen = collections.get(shelf)?.coverId === id;
      if (chosen || !paths.has(shelf)) paths.set(shelf, face.picturePath);
    }
  }
  return paths;
}
