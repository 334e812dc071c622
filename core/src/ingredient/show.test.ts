import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatAmount, parseIngredient, scaleQuantity, showIngredient } from '.';

const SEEDED = { seed: 3, numRuns: 300 };
const show = (line, options = {}) =>
  showIngredient(parseIngredient(line, options.language), options);

describe('scaling', () => {
  it.each([
    ['200 g flour', 1.5, '300 g flour'],
    ['125 g butter', 1, '125 g butter'],
    ['125 g butter', 3, '380 g butter'],
    ['⅛ tsp mace', 1, '⅛ tsp mace'],
    ['⅛ tsp mace', 3, '⅜ tsp mace'],
    ['1,000 g flour', 2, '2000 g flour'],
    ['150g/5oz sugar', 2, '300g/10oz sugar'],
    ['Rigatoni: 280 g | 10 oz', 2, 'Rigatoni: 560 g | 20 oz'],
    ['1-2 garlic cloves', 3, '3-6 garlic cloves'],
    ['1 large egg', 2, '2 large eggs'],
    ['1 cebolla grande', 2, '2 cebollas grandes'],
    ['٢٥٠ غرام دقيق', 2, '٥٠٠ غرام دقيق'],
    ['2 x 400g tins tomatoes', 2, '4 x 400g tins tomatoes'],
    ['1 lobster that weighs 750 g', 2, expect.stringMatching(/^2 .* 750 g$/)],
    ['400 g 00 flour', 2, '800 g 00 flour'],
    ['100 g 70% chocolate, in 2 cm pieces', 2, '200 g 70% chocolate, in 2 cm pieces'],
    ['1 cup rice, soaked 30 minutes at 40°C', 2, '2 cups rice, soaked 30 minutes at 40°C'],
    ['1 cup rice, or, half a cup of barley', 2, '2 cups rice, or, 1 cup of barley'],
    ['le jus d’un citron', 2, 'le jus de 2 citrons'],
    ['Diced half onion', 4, 'Diced 2 onions'],
    ['2-15 oz cans beans', 2, '4 × 15 oz cans beans'],
    ['4-6 oz salmon fillets', 2, '8 × 6 oz salmon fillets'],
    ['400g x 2 tins tomatoes', 2, '400g x 4 tins tomatoes'],
    ['1, 5 kg de patatas', 2, '3 kg de patatas'],
    ['salt to taste', 2, 'salt to taste'],
    ['½ lb beef', 1.25, '10 oz beef'],
    ['1 lb beef', 1.75, '1.8 lb beef'],
    ['1 kg potatoes', 5 / 8, '630 g potatoes'],
    ['4 tsp sugar', 3, '4 tbsp sugar'],
    ['4 heaped tsp sugar', 3, '12 heaped tsp sugar'],
    ['1 tbsp oil', 1 / 3, '1 tsp oil'],
    ['½ cup milk', 5 / 6, '7 tbsp milk'],
    ['6 tbsp flour', 4, '1½ cups flour'],
    ['6 c. à soupe de farine', 4, '24 c. à soupe de farine'],
    ['0.33333334326744 cup butter', 2, '⅔ cup butter'],
  ])('%s × %d', (line, times, text) => {
    expect(show(line, { times })).toMatchObject({ text, notScaled: false });
  });

  it.each([
    ['2 g or 1.25/4 tsp yeast', '4 g or 1.25/4 tsp yeast'],
    ['2 lb potatoes (about four large)', '4 lb potatoes (about four large)'],
    ['3 eggs, 1 separated', '6 eggs, 1 separated'],
    ['1 cup water mixed with a teaspoon of salt', '2 cups water mixed with a teaspoon of salt'],
  ])('marks "%s", of which only a part can be scaled', (line, text) => {
    expect(show(line, { times: 2 })).toMatchObject({ text, scaled: true, notScaled: true });
  });

  it.each([
    '1 lemon, cut into four wedges',
    '1 tbsp thyme, or half the amount dried',
    '100 g corn from a tin',
    '8 mushrooms (two per person)',
    '2 tins (400 g) tomatoes',
    'bread (use a good one)',
    'For 1 litre of stock:',
  ])('finds nothing left to scale in "%s"', (line) => {
    expect(show(line, { times: 2 }).notScaled).toBe(false);
  });

  it('keeps the decimal comma', () => {
    expect(show('0,75 l bouillon', { times: 2, language: 'fr' }).text).toBe('1,5 l bouillon');
  });

  it.each([
    'A teacup of rice',
    'une dizaine de radis',
    'Clove of garlic',
    '9/10 cloves of garlic',
    '2/3 cloves garlic',
    '3/4 carrots',
    'pork (I usually get half a shoulder)',
    'eggs (two or three)',
  ])('shows "%s" as typed, marked as not scaled', (line) => {
    expect(show(line, { times: 2 })).toMatchObject({ text: line, notScaled: true });
    expect(show(line).notScaled).toBe(false);
  });

  it.each(['ar', 'en'])('keeps a fraction in order inside Arabic, read in %s', (language) => {
    expect(show('2 1/4 كوب سكر', { language }).text).toBe('\u20662 1/4\u2069 كوب سكر');
  });

  it.each([0, -1, NaN, Infinity])('refuses to scale by %d', (times) => {
    expect(() => show('1 egg', { times })).toThrow(RangeError);
  });
});

describe('unit systems', () => {
  it.each([
    ['1 cup milk', 'metric', '240 ml milk'],
    ['1 lb beef', 'metric', '450 g beef'],
    ['250 ml milk', 'us', '1 cup milk'],
    ['2 tbsp oil', 'metric', '2 tbsp oil'],
    ['1 cup (125 g) flour', 'metric', '125 g flour'],
  ])('%s in %s', (line, system, text) => expect(show(line, { system }).text).toBe(text));

  it('prints an amount on its own', () => {
    expect(formatAmount({ qty: 1.5, unit: 'cup' }, 'en')).toBe('1½ cups');
    expect(formatAmount({ qty: 0.75, unit: 'l' }, 'fr')).toBe('0,75 l');
  });
});

describe('for any line', () => {
  const words =
    '1 2 ½ 3/4 1,5 250 ٢ - x ( ) , / g kg cup tins of or plus a half eggs flour de'.split(' ');
  const line = fc.oneof(
    fc.array(fc.constantFrom(...words), { maxLength: 12 }).map((some) => some.join(' ')),
    fc.string({ unit: 'grapheme' }),
  );
  const servings = fc.integer({ min: 1, max: 12 });
  const visible = (text) => text.replace(/[\u2066\u2069\u200e]/g, '');

  it('nothing changes at the recipe’s own servings', () => {
    fc.assert(
      fc.property(line, (text) => void expect(visible(show(text).text)).toBe(visible(text))),
      SEEDED,
    );
  });

  it('no scale or system gives a broken number', () => {
    const system = fc.constantFrom('original', 'metric', 'us');
    fc.assert(
      fc.property(line, servings, servings, system, (text, from, to, system) => {
        expect(show(text, { times: to / from, system }).text).not.toMatch(
          /NaN|Infinity|undefined|\de[-+]/,
        );
      }),
      SEEDED,
    );
  });

  it('a weight is multiplied, rounded to two significant figures, and reads back the same', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), servings, servings, (grams, from, to) => {
        fc.pre(from !== to);
        const times = to / from;
        const { qty } = scaleQuantity({ qty: grams, qtyMax: null, unit: 'g' }, times);
        expect(qty).toBe(Number(qty.toPrecision(2)));
        expect(Math.abs(qty / (grams * times) - 1)).toBeLessThan(0.05);
        expect(parseIngredient(show(`${grams} g rice`, { times }).text).qty).toBe(qty);
      }),
      SEEDED,
    );
  });
});
