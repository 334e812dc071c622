import type { Language, Translated } from '../language';
import { fold } from '../text';
import { FOOD_TABLES } from './data';
import { FOOD_GROUPS, type FoodGroup } from './groups';
import { lazy } from './lazy';
import { isTrait, type Trait } from './traits';

/** A food's first English name in kebab case. */
export type FoodId = string;

/** What a food's own row says. `foodTraits` and `foodSources` add what it inherits. */
export type Food = {
  id: FoodId;
  group: FoodGroup;
  /** Assumed to be in every kitchen. */
  staple: boolean;
  names: Translated<string[]>;
  kindOf: FoodId[];
  madeFrom: FoodId[];
  /** In some brands or versions, of this food and of its kinds. */
  mayContain: FoodId[];
  /** Possible only while the kind is not stated: "stock" may be chicken, vegetable stock not. */
  ifUnspecified: FoodId[];
  has: Trait[];
  /** Traits that it does not inherit: paneer is a cheese without rennet. */
  lacks: Trait[];
};

const FACT = /^(?:staple$|(?:is|of|may|any|has|not):)/;

function readRow(row: string, group: FoodGroup): Food {
  const [en = '', es = '', fr = '', ar = '', factCell] = row.split(' | ');
  const facts = factCell?.split(' ') ?? [];
  const listed = (key: string): string[] =>
    facts
      .find((fact) => fact.startsWith(key))
      ?.slice(key.length)
      .split(',') ?? [];
  const has = listed('has:');
  const lacks = listed('not:');
  if (!facts.every((fact) => FACT.test(fact)) || !has.every(isTrait) || !lacks.every(isTrait)) {
    throw new Error(`Unknown fact in the food row "${row}"`);
  }
  const names = { en: en.split(', '), es: es.split(', '), fr: fr.split(', '), ar: ar.split(', ') };
  return {
    id: fold(names.en[0] ?? '')
      .replace(/'/g, '')
      .replace(/ /g, '-'),
    group,
    staple: facts.includes('staple'),
    names,
    kindOf: listed('is:'),
    madeFrom: listed('of:'),
    mayContain: listed('may:'),
    ifUnspecified: listed('any:'),
    has,
    lacks,
  };
}

const foods = lazy(() =>
  FOOD_GROUPS.flatMap((group) =>
    FOOD_TABLES[group]
      .trim()
      .split('\n')
      .map((row) => readRow(row, group)),
  ),
);
const foodsById = lazy(() => new Map(foods().map((food) => [food.id, food])));

export function allFoods(): readonly Food[] {
  return foods();
}

export function foodById(id: FoodId): Food | undefined {
  return foodsById().get(id);
}

/** The usual name first, then synonyms. Regular plurals are matched by rule and not listed. */
export function foodNames(id: FoodId, language: Language): string[] {
  return [...(foodById(id)?.names[language] ?? [])];
}

/** An id that this version does not know, stored by a newer one, is shown as its words. */
export function foodName(id: FoodId, language: Language): string {
  return foodById(id)?.names[language][0] ?? id.replace(/-/g, ' ');
}
