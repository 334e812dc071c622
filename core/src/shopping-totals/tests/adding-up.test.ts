import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addingTyped, applyChanges } from '../../shopping';
import { aislesOf, marking, shoppingItems, shoppingText } from '..';
import { itemsOf, listed, recipeOf, withRecipe } from './kit';

const listOf = (lines, more = {}) =>
  lines.map((line, at) => recipeOf(`r${at}`, [line], more)).reduce(withRecipe, []);

describe('lines of one product', () => {
  it.each([
    [['200 g flour', '1 kg plain flour'], ['flour: 1.2 kg']],
    [['1 egg', '2 large eggs', '3 eggs, beaten'], ['eggs: 6']],
    [['1 large onion', '1 small onion, sliced'], ['onion: 2']],
    [['200 g large shrimp', '100 g shrimp, large'], ['large shrimp: 300 g']],
    [['1 large can tomatoes', '2 large cans tomatoes'], ['tomatoes (large cans): 3 cans']],
    [['1 tbsp sugar', '3 tsp sugar'], ['sugar: 2 tbsp']],
    [['1 cup milk', '4 tbsp milk'], ['milk: 1¼ cups']],
    [['100 g butter', '4 oz butter, for the cake'], ['butter: 213 g']],
    [['100 g flour', '2 cups flour'], ['flour: 100 g + 2 cups']],
    [['2-3 cloves garlic', '1 garlic clove, finely chopped'], ['garlic: 3–4 cloves']],
    [['600 g spaghetti', 'Spaghetti'], ['spaghetti: 600 g, and more']],
    [['50 g butter, plus more for the tin'], ['butter: 50 g, and more']],
    [['100 g dark chocolate', '50 g chocolate, dark'], ['dark chocolate: 150 g']],
    [['1 aubergine', '2 eggplants, cut into cubes'], ['aubergine: 3']],
    [['2 cebollas picadas', '1 oignon émincé', '1 onion'], ['onion: 4']],
    [['2 x 400 g tins tomatoes', '1 x 400 g tin tomatoes'], ['tomatoes: 3 cans × 400 g']],
    [['50 g zorbleweed', '25 g Zorbleweed'], ['zorbleweed: 75 g']],
    [['210 ml (3/4 cup + 2 tbsp) milk'], ['milk: 210 ml']],
    [['50 g butter, plus 20 g for the tin'], ['50 g butter, plus 20 g for the tin']],
    [['750g-1kg beef'], ['750g-1kg beef']],
    [['2 cups cold water', 'aluminium foil', '1 egg'], ['egg: 1']],
    [
      ['salt and pepper', 'salt', 'freshly ground black pepper', '½ tsp black pepper'],
      ['pepper: ½ tsp, and more', 'salt'],
    ],
    [
      ['sal y pimienta', 'sel, poivre', '1 tsp salt'],
      ['pimienta', 'salt: 1 tsp, and more'],
    ],
    [
      ['1 tsp each cumin and paprika', '1 tsp cumin'],
      ['cumin: 2 tsp', 'paprika: 1 tsp'],
    ],
    [['coarse salt, such as Maldon'], ['coarse salt, such as Maldon']],
    [['chicken and beef stock'], ['chicken and beef stock']],
    [['salt, sugar, butter'], ['salt, sugar, butter']],
  ])('%j are %j', (lines, expected) => expect(listed(listOf(lines))).toEqual(expected));

  it('add up across languages, at the chosen servings, without headings', () => {
    const crepes = recipeOf('a', ['Pâte', '0,5 l de lait'], { language: 'fr', times: 1.5 });
    crepes.ingredients[0].heading = true;
    const entries = [crepes, recipeOf('b', ['500 ml milk'])].reduce(withRecipe, []);
    expect(shoppingItems(entries, 'fr')).toMatchObject([
      {
        name: 'lait',
        amount: '1,25 l',
        lines: [
          { title: 'a', text: '0,75 l de lait' },
          { title: 'b', text: '500 ml milk' },
        ],
      },
    ]);
  });
});

it.each([
  ['4 tsp Chili Garlic Sauce', '4 Tbsp Sweet Chili Sauce'],
  ['200 g chocolate, dark', '100 g chocolate, white'],
  ['200 g large shrimp', '100 g small shrimp'],
  ['200 g prawns, large', '100 g prawns (small)'],
  ['200 g de grosses crevettes', '100 g de petites crevettes'],
  ['4 small flour tortillas', '4 large flour tortillas'],
  ['100 g small pasta shells', '100 g large pasta shells'],
  ['1 large can tomatoes', '1 small can tomatoes'],
  ['1 lata grande de tomates', '1 lata pequeña de tomates'],
  ['1½ cups peas (dried green split)', '2 oz Green Peas'],
  ['½ cup brown rice', '4 cups Brown Rice, cooked'],
  ['100 g chocolate (70%)', '100 g chocolate (85%)'],
  ['100 g milk chocolate', '100 ml chocolate milk'],
  ['100 g rice flour', '100 g glutinous rice flour'],
  ['2 eggs', '1 eggplant'],
  ['100 ml medium sherry', '100 ml sherry'],
  ['1 tsp medium curry powder', '1 tsp curry powder'],
  ['50 g butter', '50 g vegan butter'],
  ['50 g butter, salted', '50 g butter, unsalted'],
  ['100 g flour', '100 g flour (gluten-free)'],
  ['1 tsp oregano', '1 tsp fresh oregano'],
  ['1 tsp thyme', '3 sprigs thyme'],
  ['1 tsp ginger', '1 tbsp fresh ginger'],
  ['1 can tomatoes', '3 tomatoes'],
  ['400 g chopped tomatoes', '400 g tomatoes, chopped'],
  ['500 g beef, minced', '500 g beef'],
  ['50 g sliced almonds', '50 g almonds'],
  ['1 pepper', '1 tsp pepper'],
  ['2 tbsp brandy', '2 tbsp Cognac'],
  ['2 tbsp lard', '2 tbsp lard, or extra-virgin olive oil'],
  ['200 g peppers', '1 tsp pepper'],
  ['400 g tin tomatoes', '500 g tomatoes'],
  ['¼ tsp garlic', '2 cloves garlic'],
  ['1 cinnamon stick', '1 tsp cinnamon'],
  ['1 cup milk', '1 cup milk or 2 tbsp butter'],
  ['200 g de chocolat noir', '200 g de chocolat blanc'],
  ['200 g de garbanzos, secos', '200 g de garbanzos, cocidos'],
])('keeps "%s" apart from "%s"', (...lines) => {
  const names = itemsOf(listOf(lines)).map(({ name, amount }) => name + amount);
  expect(new Set(names).size).toBe(2);
});

it.each([
  [['20 tsp sugar', '9 tsp sugar'], 1, 'sugar: 10 tbsp'],
  [['½ lb beef'], 1.25, 'beef: 10 oz'],
  [['1 lb beef', '4 oz beef'], 1, 'beef: 1¼ lb'],
  [['1 can chickpeas'], 1.25, 'chickpeas: 2 cans'],
  [['1 cup milk', '1 tsp milk'], 1, 'milk: 1 cup'],
  [['½ tsp salt'], 5 / 6, 'salt: ½ tsp'],
  [['3 eggs'], 1.25, 'eggs: 4'],
  [['A teacup of rice'], 1.5, 'A teacup of rice (× 1½)'],
])('writes the total of %j × %d as a cook would', (lines, times, item) => {
  expect(listed(listOf(lines, { times }))).toEqual([item]);
});

it('adds a typed amount to the total, and shows any other typed item by itself', () => {
  const typed = ['2 eggs', '4 AA batteries', 'milk, the blue one', 'water', 'sugar', 'foil'];
  const entries = applyChanges(
    listOf(['1 egg', '100 g sugar']),
    typed.map((text, at) => addingTyped(`t${at}`, text, 'en')),
  );
  expect(listed(entries).sort()).toEqual([...typed.slice(1), 'eggs: 3', 'sugar: 100 g'].sort());
});

it('puts every line behind an item, whatever it says', () => {
  const line = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('1 egg', '0 g salt', '2 cups milk', 'salt and pepper'),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const behind = itemsOf(listOf(lines)).flatMap((item) =>
        item.lines.map(({ entryId }) => entryId),
      );
      expect(new Set(behind)).toEqual(
        new Set(lines.flatMap((text, at) => (text.trim() ? `r${at}` : []))),
      );
    }),
    { seed: 4 },
  );
});

it('shares what is still to buy, by aisle', () => {
  const entries = listOf(['5 eggs', '100 g flour', '1 onion']);
  const all = applyChanges(entries, [
    ...marking(itemsOf(entries)[1], 'bought'),
    addingTyped('t', 'candles', 'en'),
  ]);
  expect(shoppingText('List', aislesOf(itemsOf(all), 'en', 'Other'))).toBe(
    'List\n\nVegetables\n- onion: 1\n\nDairy, eggs and alternatives\n- eggs: 5\n\nOther\n- candles',
  );
});
