import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../language';
import {
  ALLERGEN_IDS,
  allFoods,
  FOOD_GROUPS,
  foodById,
  foodName,
  foodNamed,
  foodTraits,
  NOT_VEGETARIAN,
  readLineFoods,
  traitSet,
  type Trait,
} from '.';
import { EQUIPMENT } from './data/equipment';
import { phraseKeys } from './word-forms';
import { HARMLESS_WORDS, PARTS } from './words';

const foods = allFoods();
const names = foods.flatMap(({ id, names: translated }) =>
  LANGUAGES.flatMap((language) => translated[language].map((name) => ({ id, language, name }))),
);

describe('the vocabulary', () => {
  it('has at least 1,500 foods with ids of their own, in every group', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1500);
    expect(foods.filter((food) => foodById(food.id) !== food)).toEqual([]);
    expect(foods.filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
    expect(new Set(foods.map(({ group }) => group))).toEqual(new Set(FOOD_GROUPS));
  });

  it('writes each name in the script of its language', () => {
    const arabic = /^\p{Script=Arabic}+( \p{Script=Arabic}+)*$/u;
    const latin = /^\p{Script=Latin}+([ '-]\p{Script=Latin}+)*$/u;
    expect(
      names.filter(({ language, name }) => !(language === 'ar' ? arabic : latin).test(name)),
    ).toEqual([]);
  });

  it('refers only to foods that it has', () => {
    const referred = [
      ...foods.flatMap((food) => [food.kindOf, food.madeFrom, food.mayContain, food.ifUnspecified]),
      ...PARTS.map((part) => part.of),
    ].flat();
    expect(referred.filter((id) => !foodById(id))).toEqual([]);
  });

  it('reads every name back as its own food, and as nothing else', () => {
    const misread = names.flatMap(({ id, language, name }) => {
      const line = readLineFoods(`2 ${name}`, language);
      const read = line.foods.map((food) => food.id).join();
      const right = foodNamed(name, language) === id && read === id && line.understood;
      return right ? [] : `${language} ${name}: ${read}, not ${id}`;
    });
    expect(misread).toEqual([]);
  });

  it('finds every one-word Arabic nut, meat and dairy food behind "with" and "and"', () => {
    const groups = new Set<string | undefined>(['nuts', 'meat', 'dairy']);
    const missed = names
      .filter(
        ({ id, language, name }) =>
          language === 'ar' && !name.includes(' ') && groups.has(foodById(id)?.group),
      )
      .flatMap(({ id, name }) =>
        ['ب', 'و', 'بال', 'وال']
          .map((prefix) => `${prefix}${name.replace(/^ال/, '')}`)
          .filter((line) => !readLineFoods(line, 'ar').foods.some((food) => food.id === id)),
      );
    expect(missed).toEqual([]);
  });

  it('lists no allergen or animal food as a harmless word of the same language', () => {
    const harmless = new Set(
      LANGUAGES.flatMap((code) => phraseKeys(HARMLESS_WORDS[code]).map((key) => `${code} ${key}`)),
    );
    expect(
      names.filter(
        ({ id, language, name }) =>
          foodTraits(id).possible && harmless.has(`${language} ${phraseKeys(name).join(' ')}`),
      ),
    ).toEqual([]);
  });

  it('reads every piece of equipment as no food', () => {
    const asFood = LANGUAGES.flatMap((code) =>
      EQUIPMENT[code].split(/,\s+/).filter((tool) => readLineFoods(tool, code).foods.length > 0),
    );
    expect(asFood).toEqual([]);
  });

  it('takes the everyday word for mushrooms as all of them', () => {
    const words = { en: 'mushrooms', es: 'champiñones', fr: 'champignons', ar: 'فطر' };
    for (const code of LANGUAGES) expect(foodNamed(words[code], code)).toBe('mushroom');
  });

  it('counts all meat and seafood as not vegetarian', () => {
    const flesh = foods.filter(({ group }) => group === 'meat' || group === 'seafood');
    expect(flesh.filter(({ id }) => !(foodTraits(id).certain & traitSet(NOT_VEGETARIAN)))).toEqual(
      [],
    );
  });

  it.each(ALLERGEN_IDS)('has a food with %s', (allergen) => {
    expect(foods.some(({ id }) => foodTraits(id).certain & traitSet([allergen]))).toBe(true);
  });

  it('takes only the basics for staples', () => {
    const staples = foods.filter(({ staple }) => staple).map(({ id }) => id);
    expect(staples).toEqual(expect.arrayContaining(['salt', 'black-pepper', 'water', 'oil']));
    expect(staples.length).toBeLessThan(20);
  });

  it('shows an id from a newer version as its words, and clears it of nothing', () => {
    expect(foodName('moon-cheese', 'fr')).toBe('moon cheese');
    expect(foodTraits('moon-cheese').possible & traitSet(['gluten'])).not.toBe(0);
  });
});

/** Names that always have a trait, that have it in some brands, and that a cook would not doubt. */
const FACTS: [Trait, always: string, sometimes: string, never: string][] = [
  [
    'peanuts',
    "Snickers, Reese's cups, PB, satay, suya spice",
    "M&M's, chilli crisp, massaman paste, trail mix",
    'chocolate chips, vegetable oil, bread, Twix, sunflower seed butter',
  ],
  [
    'tree-nuts',
    'Toblerone, Ferrero Rocher, baklava, muhammara, kaju',
    'korma paste, granola, plant milk, biscotti, red pesto',
    'dark chocolate, breadcrumbs, stock, spices, Oreos, corn nuts, red curry paste',
  ],
  [
    'gluten',
    'KitKat, Bisquick, Weetabix, maida, breading',
    'oats, chicken bouillon, snags, cream of mushroom soup',
    'baking powder, tamari, chicken broth, corn tortillas, brown rice pasta, mustard, rice bran',
  ],
  [
    'dairy',
    'Cool Whip, khoya, ranch seasoning, Mars bar',
    'dark chocolate, burger buns, margarine',
    'sourdough, pizza dough, filo, marinara, pumpkin butter, butter leaf lettuce',
  ],
  ['egg', 'Miracle Whip, spaetzle, royal icing', 'fresh pasta, gnocchi', 'spaghetti, baguette'],
  ['fish', 'anglerfish, tarama, Hondashi', 'green curry paste, kimchi', 'sriracha, kombu dashi'],
  ['meat', 'bangers, picanha, gigot', 'broth, refried beans', 'tempeh bacon, no-chicken broth'],
  ['rennet', 'parmesan, Morbier', 'Manchego', 'cheese, cheddar, mozzarella, feta'],
];

it.each(FACTS)('knows which foods have %s', (trait, ...lists) => {
  const bit = traitSet([trait]);
  const frequency = (name: string): string => {
    const line = readLineFoods(name, 'en');
    if (!line.understood || line.foods.length === 0) return 'unknown';
    if (line.foods.some(({ certain }) => certain & bit)) return 'always';
    return line.foods.some(({ possible }) => possible & bit) ? 'sometimes' : 'never';
  };
  const wrong = ['always', 'sometimes', 'never'].flatMap((expected, at) =>
    (lists[at] ?? '').split(', ').filter((name) => frequency(name) !== expected),
  );
  expect(wrong).toEqual([]);
});
