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
} from '.';
import { phraseKeys } from './word-forms';
import { HARMLESS_WORDS, PARTS } from './words';

const foods = allFoods();
const names = foods.flatMap(({ id, names: translated }) =>
  LANGUAGES.flatMap((language) => translated[language].map((name) => ({ id, language, name }))),
);

describe('the vocabulary', () => {
  it('has at least 1,000 foods with ids of their own, in every group', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1000);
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
