import { FOOD_GROUPS, foodGroupName } from '../food';
import type { Language } from '../language';
import type { ShoppingItem } from './items';

export type Aisle = { name: string; items: ShoppingItem[] };

/** What is still to buy, by food group. `otherName` heads what is in none. */
export function aislesOf(
  items: readonly ShoppingItem[],
  language: Language,
  otherName: string,
): Aisle[] {
  return [...FOOD_GROUPS, null]
    .map((group) => ({
      name: group ? foodGroupName(group, language) : otherName,
      items: items.filter((item) => item.group === group && !item.bought),
    }))
    .filter((aisle) => aisle.items.length > 0);
}

export function shoppingText(title: string, aisles: readonly Aisle[]): string {
  const lineOf = ({ name, amount }: ShoppingItem): string => `- ${name}${amount && `: ${amount}`}`;
  return [title, ...aisles.map(({ name, items }) => [name, ...items.map(lineOf)].join('\n'))].join(
    '\n\n',
  );
}
