import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES, type Language } from '../language';
import {
  allFoods,
  findFoods,
  foodName,
  foodNamed,
  foodSources,
  ingredientFoods,
  isKindOf,
  readLineFoods,
} from '.';

const LINES: Record<Language, [line: string, foods: string][]> = {
  en: [
    ['1 anchovy', 'anchovy'],
    ['6 anchovies', 'anchovy'],
    ['2 eggs', 'egg'],
    ['1 eggplant', 'eggplant'],
    ['2 AUBERGINES', 'eggplant'],
    ['50 g butter', 'butter'],
    ['1 can butter beans', 'butter-bean'],
    ['2 tbsp peanut butter', 'peanut-butter'],
    ['150 g smoked mackerel, flaked', 'mackerel'],
    ['200g brown rice flour', 'rice-flour'],
    ['salt and freshly ground pepper', 'salt black-pepper'],
    ['2 jalapeno peppers, seeds removed', 'jalapeno'],
    ['3 cloves garlic, minced', 'garlic'],
    ['garlic, cloves and cumin', 'garlic clove cumin'],
    ['2 tuna steaks', 'tuna'],
    ['1 cup grated cheddar cheese', 'cheddar'],
    ['chicken or vegetable stock', 'chicken-stock vegetable-stock'],
    ['a walnut-sized piece of ginger', 'ginger'],
    ['2 tart apples, cut into thin rounds', 'apple'],
    ['2 ribs celery', 'celery'],
  ],
  es: [
    ['2 dientes de ajo picados', 'garlic'],
    ['3 limones', 'lemon'],
    ['100 g de nueces', 'walnut'],
    ['una pizca de nuez moscada', 'nutmeg'],
    ['almendras tostadas', 'almond'],
    ['tostadas con tomate', 'bread tomato'],
    ['caldo de pollo o de verduras', 'chicken-stock vegetable-stock'],
    ['100 g de jamon en tacos', 'ham'],
  ],
  fr: [
    ['2 c. à soupe d’huile d’olive', 'olive-oil'],
    ['1 c.à.café de sel', 'salt'],
    ['3 oeufs', 'egg'],
    ['1 kg de pommes de terre', 'potato'],
    ['500 g de pâtes', 'pasta'],
    ['100 g de pâté', 'pate'],
    ['1 noix de beurre pour le moule', 'butter'],
    ['1 kg de moules', 'mussel'],
    ['3 bananes mûres', 'banana'],
    ['200 g de raisins', 'grape'],
    ['2 poireaux', 'leek'],
  ],
  ar: [
    ['٢ كوب دقيق أبيض منخول', 'flour'],
    ['ملعقة صغيرة ملح وفلفل أسود', 'salt black-pepper'],
    ['بيضتان', 'egg'],
    ['نصف كيلو لحمة مفرومة', 'ground-meat'],
    ['ربع كوب زيت الزيتون', 'olive-oil'],
    ['كوب أَرُزّ', 'rice'],
    ['جبنة موزاريلا مبشورة', 'mozzarella'],
    ['حليب لوز', 'almond-milk'],
    ['حليب ولوز', 'milk almond'],
    ['حليب جوز الهند', 'coconut-milk'],
    ['ورقتين غار', 'bay-leaf'],
    ['صدور دجاج مخلية من العظم', 'chicken-breast'],
  ],
};

describe.each(LANGUAGES)('ingredient lines in %s', (language) => {
  it.each(LINES[language])('%s', (line, foods) => {
    expect(ingredientFoods(line, language).join(' ')).toBe(foods);
    expect(ingredientFoods(line.normalize('NFD'), language).join(' ')).toBe(foods);
    expect(readLineFoods(line, language).understood).toBe(true);
  });
});

describe('finding foods', () => {
  it('reads a word by the language around it', () => {
    expect(ingredientFoods('butter for a large pan', 'en')).toEqual(['butter']);
    expect(ingredientFoods('2 rebanadas de pan', 'en')).toEqual(['bread']);
    expect(foodNamed('raisin', 'en')).toBe('raisin');
    expect(foodNamed('raisin', 'fr')).toBe('grape');
    expect(foodNamed('باذنجان', 'en')).toBe('eggplant');
    expect(foodNamed('egg salad')).toBeNull();
  });

  it('puts no food in the dish that a line leaves out', () => {
    expect(ingredientFoods('egg-free mayonnaise')).toEqual(['mayonnaise']);
    expect(ingredientFoods('yogur sin azúcar')).toEqual(['yogurt']);
  });

  it('knows kinds and ingredients', () => {
    expect(isKindOf('shiitake', 'mushroom')).toBe(true);
    expect(isKindOf('coconut-milk', 'milk')).toBe(false);
    expect(foodSources('pesto')).toEqual(expect.arrayContaining(['pine-nut', 'nut', 'milk']));
  });

  it.each(['', '  ', '1/2', '\u0000\ud83d', 'constructor __proto__', 'a'.repeat(200_000)])(
    'finds nothing in odd line %#',
    (line) => expect(readLineFoods(line)).toMatchObject({ foods: [], understood: false }),
  );

  it.each([
    ['egg, ', ['egg']],
    ['vegan butter ', ['butter']],
    ['tart apples ', ['apple']],
    ['cloves garlic ', ['garlic']],
    ['chicken or beef stock, ', ['chicken-stock', 'beef-stock']],
  ])('reads "%s" 10,000 times over', (words, foods) => {
    expect(ingredientFoods(words.repeat(10_000))).toEqual(foods);
  });
});

describe('properties', () => {
  const settings = { seed: 3, numRuns: 500 };
  const food = fc.constantFrom(...allFoods().map(({ id }) => id));
  const language = fc.constantFrom(...LANGUAGES);

  it('finds each food of a list', () => {
    const ids = fc.uniqueArray(food, { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(ids, language, (listed, code) => {
        const line = listed.map((id) => foodName(id, code)).join(', ');
        expect(ingredientFoods(line, code)).toEqual(listed);
      }),
      settings,
    );
  });

  it('gives matches in order, apart and inside any text', () => {
    const piece = fc.oneof(
      fc.tuple(food, language).map(([id, code]) => foodName(id, code)),
      fc.constantFrom('or', 'and', 'de', 'ou', 'و', '/', ',', 'free', 'vegan'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join(' ');
        const offsets = [...findFoods(text).flatMap(({ start, end }) => [start, end]), text.length];
        expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
      }),
      settings,
    );
  });
});
