import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyChanges,
  recipeEntry,
  rescaled,
  shoppingEntrySchema,
  typedEntry,
  undoing,
} from '../shopping';
import { aislesOf, removing, shoppingItems, shoppingText } from '.';

const recipe = (id, lines, more = {}) =>
  recipeEntry({ id, title: id, ingredients: lines.map((text) => ({ text })), ...more });
const listed = (entries, language = 'en') =>
  shoppingItems(entries, language).map(({ name, amount }) =>
    amount ? `${name}: ${amount}` : name,
  );
const ticking = (item) => item.places.map((place) => ({ ...place, mark: 'bought' }));

describe('adding up', () => {
  it.each([
    [['200 g flour', '1 kg flour'], ['flour: 1.2 kg']],
    [['1 egg', '2 large eggs', '3 eggs, beaten'], ['eggs: 6']],
    [['1 tbsp sugar', '3 tsp sugar'], ['sugar: 2 tbsp']],
    [['1 cup milk', '4 tbsp milk'], ['milk: 1¼ cups']],
    [['100 g butter', '4 oz butter'], ['butter: 213 g']],
    [['100 g flour', '2 cups flour'], ['flour: 100 g + 2 cups']],
    [['2-3 cloves garlic', '1 clove garlic'], ['garlic: 3–4 cloves']],
    [['salt, to taste', '1 tsp salt'], ['salt: 1 tsp']],
    [['2 x 400 g tins tomatoes', '1 x 400 g tin tomatoes'], ['tomatoes: 3 cans × 400 g']],
    [['50 g zorbleweed', '25 g Zorbleweed'], ['zorbleweed: 75 g']],
    [['210 ml (3/4 cup + 2 tbsp) milk'], ['milk: 210 ml']],
    [['50 g butter, plus 20 g for the tin'], ['50 g butter, plus 20 g for the tin']],
    [['750g-1kg beef'], ['750g-1kg beef']],
    [['2 cups cold water', '1 egg'], ['egg: 1']],
  ])('%j is %j', (lines, expected) => {
    expect(listed(lines.map((line, index) => recipe(`r${index}`, [line])))).toEqual(expected);
  });

  it('gives the multiplier beside an amount that cannot be scaled', () => {
    const entry = { ...recipe('r', ['A teacup of rice', 'salt, pepper']), times: 1.5 };
    expect(listed([entry])).toEqual(['A teacup of rice (× 1½)', 'salt, pepper']);
  });

  it.each([
    ['2 eggs', '1 eggplant'],
    ['50 g butter', '50 g vegan butter'],
    ['100 g flour', '100 g flour (gluten-free)'],
    ['1 tsp dried oregano', '1 tsp fresh oregano'],
    ['1 cup milk', '1 cup milk or 2 tbsp butter'],
  ])('keeps "%s" apart from "%s"', (...lines) => {
    expect(listed([recipe('r', lines)])).toHaveLength(2);
  });

  it('drops no food of a line that names several', () => {
    expect(listed([recipe('r', ['salt, sugar, butter'])])).toEqual(['salt, sugar, butter']);
  });

  it('adds one food across languages, at the chosen servings, without headings', () => {
    const crepes = recipeEntry({
      id: 'a',
      title: 'Crêpes',
      language: 'fr',
      times: 1.5,
      ingredients: [{ text: 'Pâte', heading: true }, { text: '0,5 l de lait' }],
    });
    expect(listed([crepes, recipe('b', ['500 ml milk'])], 'fr')).toEqual(['lait: 1,25 l']);
  });

  it('adds a typed food to the total, and keeps other typed words as they are', () => {
    const typed = ['2 eggs', '4 AA batteries', 'milk, the blue one', 'water'];
    const entries = typed.map((text, index) => typedEntry(`t${index}`, text, 'en'));
    expect(listed([...entries, recipe('r', ['1 egg'])])).toEqual([
      '4 AA batteries',
      'eggs: 3',
      'milk, the blue one',
      'water',
    ]);
  });

  it('puts every line in exactly one item, whatever it says', () => {
    const line = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('1 egg', '0 g salt', '2 cups milk'),
    );
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const places = shoppingItems([recipe('r', lines)], 'en').flatMap((item) => item.places);
        const expected = lines.flatMap((text, index) => (text.trim() ? index : []));
        expect(places.map((place) => place.line).sort((a, b) => a - b)).toEqual(expected);
      }),
      { seed: 4 },
    );
  });
});

describe('changing the list', () => {
  const entries = [recipe('cake', ['2 eggs', '100 g flour']), recipe('omelette', ['3 eggs'])];
  const items = shoppingItems(entries, 'en');
  const [eggs] = items;

  it('asks only for the extra when a recipe is added after ticking', () => {
    const later = [...applyChanges(entries, ticking(eggs)), recipe('flan', ['4 eggs'])];
    const shown = shoppingItems(later, 'en').filter(({ name }) => name === 'eggs');
    expect(shown.map(({ amount, bought }) => [amount, bought]).sort()).toEqual([
      ['4', false],
      ['5', true],
    ]);
  });

  it('unticks a recipe when its servings go up, and not when they go down', () => {
    const [, omelette] = applyChanges(entries, ticking(eggs));
    expect(shoppingItems([rescaled(omelette, 2)], 'en')).toMatchObject([
      { amount: '6', bought: false },
    ]);
    expect(shoppingItems([rescaled(omelette, 1 / 3)], 'en')).toMatchObject([
      { amount: '1', bought: true },
    ]);
  });

  it('removes an item from every recipe, drops an emptied recipe, and can undo both', () => {
    const changes = removing([eggs], items);
    const after = applyChanges(entries, changes);
    expect(after.map(({ id }) => id)).toEqual(['cake']);
    expect(listed(after)).toEqual(['flour: 100 g']);
    expect(listed(applyChanges(after, undoing(entries, changes)))).toEqual(listed(entries));
  });

  it('shows nothing for a tick on an entry that another device deleted', () => {
    expect(listed([shoppingEntrySchema.parse({ id: 'gone', marks: { 0: 'bought' } })])).toEqual([]);
  });

  it('shares what is still to buy, by aisle', () => {
    const all = [
      ...applyChanges(entries, ticking(items[1])),
      typedEntry('t', 'candles', 'en'),
      recipe('r', ['1 onion']),
    ];
    expect(shoppingText('List', aislesOf(shoppingItems(all, 'en'), 'en', 'Other'))).toBe(
      'List\n\nVegetables\n- onion: 1\n\nDairy, eggs and alternatives\n- eggs: 5\n\nOther\n- candles',
    );
  });
});
