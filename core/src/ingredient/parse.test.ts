import { describe, expect, it } from 'vitest';
import { isHeading, parseIngredient } from '.';

describe('quantity, unit and name', () => {
  it.each([
    ['2 ¾ cups stock', 2.75, 'cup', 'stock'],
    ['2¾ cups stock', 2.75, 'cup', 'stock'],
    ['2 3/4 cups stock', 2.75, 'cup', 'stock'],
    ['2,5 dl cream', 2.5, 'dl', 'cream'],
    ['0,75 l bouillon', 0.75, 'l', 'bouillon'],
    ['1,000 g flour', 1000, 'g', 'flour'],
    ['1,250 kg de pommes', 1.25, 'kg', 'pommes'],
    ['٢٥٠ غرام دقيق', 250, 'g', 'دقيق'],
    ['١٫٥ كوب حليب', 1.5, 'cup', 'حليب'],
    ['2 1/4 كوب سكر', 2.25, 'cup', 'سكر'],
    ['كوبان من الأرز', 2, 'cup', 'الأرز'],
    ['Rigatoni: 280 g | 10 oz', 280, 'g', 'Rigatoni'],
    ['3 garlic cloves, crushed', 3, 'clove', 'garlic'],
    ['2 c. à soupe d’huile', 2, 'tbsp', 'huile'],
    ['una taza y media de arroz', 1.5, 'cup', 'arroz'],
    ['One quart of milk', 1, 'quart', 'milk'],
    ['two quarts water', 2, 'quart', 'water'],
    ['un quart de litre de lait', 0.25, 'l', 'lait'],
    ['A table-spoonful of honey', 1, 'tbsp', 'honey'],
    ['1 - 1/2 cups flour', 1.5, 'cup', 'flour'],
    ['1 + ½ tsp salt', 1.5, 'tsp', 'salt'],
    ['1∕2 cup milk', 0.5, 'cup', 'milk'],
    ['1/4th cup sugar', 0.25, 'cup', 'sugar'],
    ['.5 cup milk', 0.5, 'cup', 'milk'],
    ["1'5 kg de patatas", 1.5, 'kg', 'patatas'],
    ['kilo y medio de patatas', 1.5, 'kg', 'patatas'],
    ['entre 2 y 3 tazas de caldo', 2, 'cup', 'caldo'],
    ['2 cdas. soperas de aceite', 2, 'tbsp', 'aceite'],
    ['2 c/s de aceite', 2, 'tbsp', 'aceite'],
    ['1 kg 500 de bœuf', 1.5, 'kg', 'bœuf'],
    ["1 litre 1/2 d'eau", 1.5, 'l', 'eau'],
    ['two hundred and fifty grams of rice', 250, 'g', 'rice'],
    ['2/1 كوب سكر', 0.5, 'cup', 'سكر'],
    ['كوب إلا ربع سكر', 0.75, 'cup', 'سكر'],
    ['1. 200 g flour', 200, 'g', 'flour'],
    ['3) 2 eggs', 2, null, 'eggs'],
    ['1:1 flour, 2 cups', 2, 'cup', 'flour'],
    ['1000 Island dressing', null, null, '1000 Island dressing'],
    ['salt, to taste', null, null, 'salt'],
  ])('%s', (line, qty, unit, name) => {
    expect(parseIngredient(line)).toMatchObject({ original: line, qty, unit, name });
  });
});

it.each(['2-3 eggs', '2 – 3 eggs', '2 to 3 eggs', '2 o 3 huevos', '2 à 3 œufs'])(
  'reads the range in "%s"',
  (line) => expect(parseIngredient(line)).toMatchObject({ qty: 2, qtyMax: 3 }),
);

it('keeps pack sizes, notes and optional items apart', () => {
  expect(parseIngredient('2 x 400g tins chickpeas, drained (optional)')).toMatchObject({
    qty: 2,
    unit: 'can',
    packSize: { qty: 400, unit: 'g' },
    name: 'chickpeas',
    note: expect.stringContaining('drained'),
    optional: true,
  });
});

it.each([
  ['2 tbsp 1 tsp sugar', 1],
  ['125 g (1 cup) + 2 tbsp flour', 1],
  ['210 ml (3/4 cup + 2 tbsp) water', 0],
  ['1 cup 240 ml water', 0],
])('"%s" adds %d more amounts to its first', (line, count) => {
  expect(parseIngredient(line).added).toHaveLength(count);
});

it('tells headings from ingredients', () => {
  const headings = [
    'Topping:',
    'For the sauce',
    '## Dough',
    'Pour la pâte',
    'Para la salsa',
    'To serve',
  ];
  expect(
    [...headings, '2 eggs', 'Sugar: 100 g', 'oil for the pan', 'Pour over'].filter(isHeading),
  ).toEqual(headings);
});
