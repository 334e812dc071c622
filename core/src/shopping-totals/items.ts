import type { FoodGroup } from '../food';
import type { Language } from '../language';
import type { LinePlace, ShoppingChange, ShoppingEntry } from '../shopping';
import { fold } from '../text';
import { type Purchase, purchaseOf } from './purchase';
import { totalText } from './sum';

export type ShoppingItem = {
  id: string;
  name: string;
  /** Empty when no line gives one, or when the name holds it. */
  amount: string;
  group: FoodGroup | null;
  bought: boolean;
  /** The titles of the recipes that need it. */
  recipes: string[];
  places: LinePlace[];
};

type Line = Purchase & { place: LinePlace; title: string | null; bought: boolean };

function linesOf(entry: ShoppingEntry): Line[] {
  const { id, title, text, marks } = entry;
  return text.split('\n').flatMap((words, line) => {
    if (!words || marks[line] === 'removed') return [];
    const purchase = purchaseOf(words, entry);
    const isFromTheTap = purchase.key === 'water' && title !== null;
    return isFromTheTap
      ? []
      : { ...purchase, place: { id, line }, title, bought: marks[line] === 'bought' };
  });
}

/** The name with the fewest words; among those the longest, which is the plural. */
function plainest(first: Line, second: Line): Line {
  const wordsMore = first.name.split(' ').length - second.name.split(' ').length;
  return (wordsMore || second.name.length - first.name.length) > 0 ? second : first;
}

/** By name. What is bought is counted apart, so a recipe added later shows only what it adds. */
export function shoppingItems(
  entries: readonly ShoppingEntry[],
  language: Language,
): ShoppingItem[] {
  const byId = new Map<string, Line[]>();
  for (const line of entries.flatMap(linesOf)) {
    const id = `${line.bought}/${line.key || `${line.place.id}/${line.place.line}`}`;
    byId.set(id, [...(byId.get(id) ?? []), line]);
  }
  return [...byId]
    .map(([id, lines]) => {
      const { name, group, bought } = lines.reduce(plainest);
      return {
        id,
        name,
        group,
        bought,
        amount: totalText(
          lines.flatMap(({ portions }) => portions),
          language,
        ),
        recipes: [...new Set(lines.flatMap(({ title }) => title ?? []))],
        places: lines.map(({ place }) => place),
      };
    })
    .sort((a, b) => (fold(a.name) < fold(b.name) ? -1 : 1));
}

/** Takes items off the list, and with them each entry that has nothing else left. */
export function removing(
  unwanted: readonly ShoppingItem[],
  all: readonly ShoppingItem[],
): ShoppingChange[] {
  const unwantedIds = new Set(unwanted.map(({ id }) => id));
  const stillUsed = new Set(
    all.flatMap((item) => (unwantedIds.has(item.id) ? [] : item.places.map(({ id }) => id))),
  );
  const places = unwanted.flatMap((item) => item.places);
  const emptied = new Set(places.map(({ id }) => id).filter((id) => !stillUsed.has(id)));
  return [
    ...[...emptied].map((id) => ({ id, entry: null })),
    ...places
      .filter(({ id }) => stillUsed.has(id))
      .map((place) => ({ ...place, mark: 'removed' as const })),
  ];
}
