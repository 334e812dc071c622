import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEARCH_SORTS, searchAll, SearchIndex, suggest } from '.';
import { cuisineLineage } from '../cuisine';
import { judge, readDish } from '../diet-check';
import { foodById, foodName, foodNamed, isKindOf } from '../food';
import { dish, everything, searchFor } from './kitchen.test-kit';
import { SortedTerms } from './sorted';
import { Spellings } from '../text/spellings';

const FOODS =
  'egg eggplant butter mushroom shiitake cheese cheddar peanut peanut-butter leek chicken oats salt'.split(
    ' ',
  );
const WORDS = ['amber', 'velvet', 'harbour', 'meadow'];
const TYPED_FOODS = ['eggs', 'berenjena', 'mushrooms', 'fromage', 'دجاج'];
const CUISINES = ['asian', 'thai', 'italian', 'lebanese'];
const DIETS = ['vegan', 'vegetarian', 'gluten-free', 'nut-free'];
const AUTHORS = ['ana', 'bo', 'cy'];
const RUNS = { seed: 5, numRuns: 400 };

const some = (values, maxLength, minLength = 0) =>
  fc.shuffledSubarray(values, { minLength, maxLength });
const seldom = (values, most) =>
  fc.oneof(
    { arbitrary: fc.constant([]), weight: 3 },
    { arbitrary: some(values, most, 1), weight: 1 },
  );

const recipes = fc
  .array(
    fc.record({
      words: some(WORDS, 3, 1),
      foods: some(FOODS, 5, 1),
      cuisine: fc.constantFrom(null, ...CUISINES),
      diets: some(DIETS, 1),
      authorId: fc.constantFrom(...AUTHORS),
      totalMinutes: fc.constantFrom(null, 10, 30, 60),
      createdAt: fc.nat(3),
      saves: fc.nat(3),
    }),
    { minLength: 15, maxLength: 30 },
  )
  .map((all) => all.map((recipe, at) => ({ ...recipe, id: `r${at}` })));

const queries = fc.record({
  text: fc
    .tuple(seldom(TYPED_FOODS, 1), seldom([...WORDS, 'velv', 'harb'], 2))
    .map((parts) => parts.flat().join(' ')),
  ingredients: seldom(FOODS, 2),
  ingredientMatch: fc.constantFrom('all', 'any'),
  without: seldom(FOODS, 2),
  cuisines: seldom(CUISINES, 2),
  diets: seldom(DIETS, 2),
  creators: seldom(AUTHORS, 2),
  maxMinutes: fc.constantFrom(null, null, 30),
  pantry: seldom(FOODS, 4),
  sort: fc.constantFrom(...SEARCH_SORTS),
});

const linesOf = ({ foods }) => foods.map((food) => `100 g ${foodName(food, 'en')}`);
const documentOf = (recipe) => dish(recipe.words.join(' '), linesOf(recipe), recipe);
const needsOf = ({ foods }) => foods.filter((food) => !foodById(food).staple);
const missingOf = (recipe, pantry) =>
  needsOf(recipe).filter((need) => !pantry.some((item) => isKindOf(item, need)));
const idsFound = (index, query) =>
  searchAll(index, query, everything).documents.map(({ id }) => id);

function matches(recipe, query) {
  const has = (wanted) => recipe.foods.some((food) => isKindOf(food, wanted));
  const says = (typed) =>
    TYPED_FOODS.includes(typed)
      ? has(foodNamed(typed))
      : recipe.words.some((word) => word.startsWith(typed));
  const anyOrNone = (values, test) => values.length === 0 || values.some(test);
  const reading = readDish({
    diets: recipe.diets,
    ingredients: linesOf(recipe).map((text) => ({ text })),
  });
  const isFreeOf = (kind) => (value) => judge(reading, { kind, value }).verdict === 'none-found';
  const needs = needsOf(recipe).length;
  return (
    query.text.split(' ').every(says) &&
    (query.ingredientMatch === 'all'
      ? query.ingredients.every(has)
      : anyOrNone(query.ingredients, has)) &&
    query.without.every(isFreeOf('food')) &&
    anyOrNone(
      query.cuisines,
      (id) => recipe.cuisine && cuisineLineage(recipe.cuisine).includes(id),
    ) &&
    query.diets.every(isFreeOf('diet')) &&
    anyOrNone(query.creators, (id) => id === recipe.authorId) &&
    (query.maxMinutes === null || (recipe.totalMinutes ?? Infinity) <= query.maxMinutes) &&
    (query.pantry.length === 0 ||
      query.text !== '' ||
      needs === 0 ||
      missingOf(recipe, query.pantry).length < needs)
  );
}

it('finds what a brute-force search finds, in the order asked for', () => {
  let found = 0;
  fc.assert(
    fc.property(recipes, queries, (all, query) => {
      const ids = idsFound(new SearchIndex(all.map(documentOf)), query);
      const expected = all.filter((recipe) => matches(recipe, query));
      expect([...ids].sort()).toEqual(expected.map(({ id }) => id).sort());
      const ranks = ids.map((id) => {
        const recipe = all.find((one) => one.id === id);
        const sorted = {
          relevance: 0,
          newest: -recipe.createdAt,
          'most-saved': -recipe.saves,
          quickest: recipe.totalMinutes ?? 99,
        };
        const missing = query.pantry.length > 0 ? missingOf(recipe, query.pantry).length : 0;
        return 1000 * missing + sorted[query.sort];
      });
      expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
      found += ids.length;
    }),
    RUNS,
  );
  expect(found).toBeGreaterThan(1000);
}, 60_000);

it('pages with no gap or repeat, even while what was shown is removed', () => {
  fc.assert(
    fc.property(
      recipes,
      queries,
      fc.integer({ min: 1, max: 5 }),
      fc.boolean(),
      (all, query, limit, removes) => {
        const index = new SearchIndex(all.map(documentOf));
        const expected = idsFound(index, query);
        const paged = [];
        let cursor = null;
        do {
          const hits = searchFor(index, query).hits('recipes', limit, cursor);
          paged.push(...hits.map(({ document }) => document.id));
          if (removes) index.remove('recipe', paged.at(-1));
          cursor = hits.at(-1)?.cursor() ?? null;
        } while (cursor !== null);
        expect(paged).toEqual(expected);
      },
    ),
    { ...RUNS, numRuns: 150 },
  );
}, 60_000);

it('answers after any edits as a new index would', () => {
  fc.assert(
    fc.property(recipes, recipes, queries, (before, after, query) => {
      const edited = new SearchIndex(before.map(documentOf));
      idsFound(edited, query);
      for (const { id } of before.slice(8)) edited.remove('recipe', id);
      for (const recipe of after) edited.put(documentOf(recipe));
      expect(idsFound(edited, query)).toEqual(
        idsFound(new SearchIndex(after.map(documentOf)), query),
      );
    }),
    { ...RUNS, numRuns: 60 },
  );
}, 60_000);

it('finds any title by itself, whatever its characters', () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(
      '@a',
      '#',
      'without',
      'constructor',
      '__proto__',
      '30 min',
      '|',
      '-egg',
      'بدون',
    ),
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 6 }), (parts) => {
      const text = [...parts, 'pie'].join(' ');
      const index = new SearchIndex([dish('Apple pie'), dish(text, ['1 leek'], { id: 'odd' })]);
      const { documents, heldBack } = searchAll(index, { text }, everything);
      expect((heldBack ?? documents[0]).id).toBe('odd');
      expect(() => suggest(index, { text }, everything)).not.toThrow();
    }),
    RUNS,
  );
}, 60_000);

it('finds the terms by their start, and one slip away, that trying each finds', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abé'), minLength: 3, maxLength: 5 });
  const slipsOf = (typed) =>
    [...typed, ''].flatMap((letter, at) => {
      const [head, tail] = [typed.slice(0, at), typed.slice(at + 1)];
      const changed = ['', ...'abé'].flatMap((other) => [other + tail, other + letter + tail]);
      return [...changed, tail.charAt(0) + letter + tail.slice(1)].map((rest) => head + rest);
    });
  fc.assert(
    fc.property(
      fc.uniqueArray(word, { maxLength: 150, size: 'max' }),
      word.filter(({ length }) => length > 3),
      (words, typed) => {
        const [sorted, spellings] = [new SortedTerms(), new Spellings(words)];
        for (const one of words.slice(3)) sorted.add(one);
        sorted.starting('');
        for (const one of words.slice(0, 3)) sorted.add(one);
        for (const one of words.splice(2, 4))
          for (const terms of [sorted, spellings]) terms.delete(one);
        const start = typed.slice(0, 2);
        expect(sorted.starting(start)).toEqual(words.filter((one) => one.startsWith(start)).sort());
        const near = slipsOf(typed);
        expect(spellings.near(typed, 1).sort()).toEqual(
          words.filter((one) => near.includes(one)).sort(),
        );
      },
    ),
    RUNS,
  );
}, 60_000);
