import { dietNamed, type DietId } from '../diet';
import {
  ALLERGEN_IDS,
  allergenName,
  foodById,
  foodNamed,
  foodTraits,
  FROM_LAND_ANIMALS,
  NOT_VEGAN,
  NOT_VEGETARIAN,
  readLineFoods,
  traitSet,
  wordsKnown,
  type AllergenId,
  type FoodId,
  type Trait,
  type TraitSet,
} from '../food';
import { LANGUAGES, type Language } from '../language';
import { fold } from '../text';
import { nameLookup } from '../text/name-lookup';
import { AND, anyWordOf, OR } from '../words';

/** Something to leave out, however it was asked for. `words` is a name that is not understood. */
export type Exclusion =
  | { kind: 'diet'; value: DietId }
  | { kind: 'allergen'; value: AllergenId }
  | { kind: 'food'; value: FoodId }
  | { kind: 'words'; value: string };

const NUTS: Trait[] = ['tree-nuts', 'peanuts'];
const MILK: Trait[] = ['milk', 'dairy'];

const DIET_TRAITS: Record<DietId, readonly Trait[]> = {
  vegan: NOT_VEGAN,
  vegetarian: NOT_VEGETARIAN,
  pescatarian: FROM_LAND_ANIMALS,
  'gluten-free': ['gluten'],
  'dairy-free': MILK,
  'egg-free': ['egg'],
  'nut-free': NUTS,
  // Ingredients cannot establish these three, but some plainly contradict the claim.
  halal: ['pork', 'alcohol'],
  kosher: ['pork', 'shellfish'],
  keto: [],
};

/** Foods that are an allergen or an origin by another name, so that both ways of asking agree. */
const FOOD_TRAITS = new Map<FoodId, Trait[]>([
  ['nut', NUTS],
  ['peanut', ['peanuts']],
  ['milk', MILK],
  ['egg', ['egg']],
  ['fish', ['fish']],
  ['shellfish', ['shellfish']],
  ['seafood', ['fish', 'shellfish']],
  ['crustacean', ['crustaceans']],
  ['mollusc', ['molluscs']],
  ['soybean', ['soy']],
  ['sesame', ['sesame']],
  ['celery', ['celery']],
  ['mustard', ['mustard']],
  ['lupin', ['lupin']],
  ['sulphite', ['sulphites']],
  ['meat', ['meat']],
  ['pork', ['pork']],
  ['alcohol', ['alcohol']],
]);

/** The traits that an exclusion rules out, or null if it is about one food or some words. */
export function excludedTraits({ kind, value }: Exclusion): TraitSet | null {
  if (kind === 'diet') return traitSet(DIET_TRAITS[value]);
  if (kind === 'allergen') return traitSet(value === 'milk' ? MILK : [value]);
  const traits = kind === 'food' && FOOD_TRAITS.get(value);
  return traits ? traitSet(traits) : null;
}

// Model-labelled.
const ALLERGEN_ALIASES: Partial<Record<AllergenId, string>> = {
  milk: 'dairy, lactose, lácteos, lácteo, lactosa, laitiers, laitages, ألبان, لاكتوز',
  'tree-nuts': 'tree nut, treenut, treenuts',
  gluten: 'جلوتين',
  sulphites: 'sulfites',
};

const allergenNamed = nameLookup(
  ALLERGEN_IDS,
  (id) => [
    id,
    ...(id === 'tree-nuts'
      ? ['Tree nuts', 'Frutos de cáscara']
      : LANGUAGES.map((code) => allergenName(id, code))),
    ...(ALLERGEN_ALIASES[id]?.split(', ') ?? []),
  ],
  '',
);

/** What people write around the name of what they avoid, folded. */
const FILLERS = new Set(
  `all any every anything everything no not without avoid free kind kinds type types of to with product
  products food foods allergy allergies allergic allergen intolerance intolerant sensitivity severe i m am have an
  sin todo todos todas tipo tipos los las el la al a de productos derivados alergia alergico alergica
  intolerancia sans tout tous toutes les le l d aux au produits allergie allergique
  بدون كل جميع انواع من منتجات حساسيه`.split(/\s+/),
);
const SEPARATOR = new RegExp(`[,;،/&+]|\\s${anyWordOf(AND, OR)}\\s`);

function wholeNamed(name: string, language: Language): Exclusion | null {
  const allergen = allergenNamed(name);
  if (allergen === 'tree-nuts') return { kind: 'allergen', value: allergen };
  const food = foodById(name) ? name : foodNamed(name, language);
  if (allergen && (!food || allergen === 'gluten')) return { kind: 'allergen', value: allergen };
  return food ? { kind: 'food', value: food } : null;
}

function partNamed(part: string, language: Language): Exclusion[] {
  const words = part.split(/[^\p{L}\p{N}]+/u).filter(Boolean);
  while (FILLERS.has(words[0] ?? '')) words.shift();
  while (FILLERS.has(words.at(-1) ?? '')) words.pop();
  const name = words.join(' ');
  if (!name) return [];
  const whole = wholeNamed(name, language);
  if (whole) return [whole];
  const diet = dietNamed(name);
  if (diet) return [{ kind: 'diet', value: diet }];
  const { foods } = readLineFoods(name, language);
  const { known, all } = wordsKnown(name);
  // Someone who avoids raw onion still eats cooked onion. With an allergen, we do not presume so.
  const isNarrower = known === all && foods.every(({ id }) => foodTraits(id).certain === 0);
  if (foods.length === 0 || isNarrower) return [{ kind: 'words', value: name }];
  return foods.map(({ id }) => ({ kind: 'food', value: id }));
}

/** What a chip or an avoid list's entry leaves out: a food's id, "all nuts", "nut allergy", "wallnuts". */
export function exclusionsNamed(text: string, language: Language): Exclusion[] {
  const whole = wholeNamed(text.trim(), language);
  if (whole) return [whole];
  const parts = fold(text)
    .split(SEPARATOR)
    .flatMap((part) => partNamed(part, language));
  if (parts.every(({ kind }) => kind === 'words') && parts.length <= 1)
    return [{ kind: 'words', value: parts[0]?.value ?? text }];
  return parts;
}
