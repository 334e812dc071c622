import type { Language } from '../language';
import type { Clause } from './clauses';
import { mayBeReal } from './dictionary';
import { findDishNames, type NamedDish } from './dish-names';
import { kitchenRole } from './dish-words';
import type { SearchQuery } from './query';
import { isArabic, overlaps, wordsIn, type Span } from './words';

/** "Puttanesca" says more than "olives", that more than "sauce", and that more than "creamy". */
export const ROLE_WEIGHT = { name: 6, food: 3, kind: 2, method: 2, detail: 1 };
type Role = keyof typeof ROLE_WEIGHT;

type Group = Span & { clauses: Clause[] };

/** Words that are kept or left out together. `weight` is how much they say of the dish. */
export type TextPart = Group & { role: Role; weight: number };

const HEAD_WEIGHT = 3;

/** Where the dish ends and what it comes with, or is for, begins. */
const AFTER_DISH = /\s(?:with|for|in|on|from|to)\s|$/i;

/** A food's or a dish's name is one part, and so is whatever has no space in it, such as a handle. */
function grouped(text: string, clauses: Clause[], names: Span[]): Group[] {
  const groups: Group[] = [];
  for (const clause of clauses) {
    const { start, end } = clause.word;
    const last = groups[groups.length - 1];
    const goesOn =
      last &&
      (!/[\s,،;]/.test(text.slice(last.end, start)) ||
        names.some((name) => overlaps(name, last) && overlaps(name, clause.word)));
    if (goesOn) Object.assign(last, { end, clauses: [...last.clauses, clause] });
    else groups.push({ start, end, clauses: [clause] });
  }
  return groups;
}

function roleOf(group: Group, dishes: NamedDish[], language: Language): Role {
  const dish = dishes.find((named) => overlaps(named, group));
  if (dish) return dish.isMethod ? 'method' : 'name';
  const words = group.clauses.map(({ word }) => word.text);
  const roles = words.map(kitchenRole);
  // Soup and cake are foods too, but nobody who types them is after an ingredient.
  if (roles.length === 1 && (roles[0] === 'kind' || roles[0] === 'name')) return roles[0];
  if (group.clauses.some(({ food }) => food)) return 'food';
  const isRare = (word: string): boolean => !kitchenRole(word) && !mayBeReal(word, language);
  return words.some(isRare) ? 'name' : 'detail';
}

/** English names a dish last, as in "strawberry pavlova". The other languages name it first. */
function headOf<Part extends Span>(
  parts: Part[],
  { text, language }: SearchQuery,
): Part | undefined {
  if (language === 'es' || language === 'fr' || isArabic(text)) return parts[0];
  const dishEnd = text.search(AFTER_DISH);
  return parts.filter(({ end }) => end <= dishEnd).pop();
}

export function textParts(query: SearchQuery, clauses: Clause[]): TextPart[] {
  const { text, language } = query;
  const foods = clauses.flatMap(({ food }) => food ?? []);
  const dishes = findDishNames(wordsIn(text));
  const required = clauses.filter((clause) => clause.required);
  const parts = grouped(text, required, [...foods, ...dishes]).map((group) => ({
    ...group,
    role: roleOf(group, dishes, language),
  }));
  const head = headOf(
    parts.filter(({ role }) => role !== 'method'),
    query,
  );
  return parts.map((part) => ({
    ...part,
    weight: ROLE_WEIGHT[part.role] + (part === head ? HEAD_WEIGHT : 0),
  }));
}
