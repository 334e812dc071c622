import { describe, expect, it } from 'vitest';
import { dietsClaimed, judge, readDish } from '.';
import { textLines, verdictOn } from './judging.test-kit';

const lines = ['200 g rice', '1 cup almond milk', '2 carrots'];
const plain = ['200 g rice', '2 carrots', '1 tbsp sugar'];

describe.each(['steps', 'description'])('a sentence in the %s', (field) => {
  const verdictOf = (text: string, avoided: string) =>
    verdictOn({ lines: plain, [field]: field === 'steps' ? [text] : text }, avoided);

  it.each([
    ['Sprinkle with chopped almonds.', 'nuts'],
    ["Don't forget the walnuts!", 'nuts'],
    ['Do not burn the pecans.', 'nuts'],
    ['No-bake, and full of hazelnuts.', 'nuts'],
    ['Without stirring, add the peanuts.', 'nuts'],
    ['Use walnuts instead of raisins.', 'nuts'],
    ['Serve topped with pistachios.', 'nuts'],
    ['Fold in wallnuts and serve with tea.', 'nuts'],
    ['No sugar, just dates and cashews.', 'nuts'],
    ['Swirl in some Nutella.', 'nuts'],
    ['Dust the tin with flour.', 'gluten'],
    ['Brush with egg.', 'egg'],
    ['Instead of chopping the almonds, crush them.', 'nuts'],
    ['Beat the egg and gluten-free flour.', 'egg'],
    ['Packed with walnuts, gluten-free and quick.', 'nuts'],
    ['Espolvorea con almendras.', 'nuts'],
    ['Sans gluten, aux noisettes.', 'nuts'],
    ['يزين باللوز المحمص', 'nuts'],
  ])('"%s" has %s', (text, avoided) => expect(verdictOf(text, avoided)).toBe('contains'));

  it.each([
    ['Add some walnuts if you like.', 'nuts'],
    ['You could swap the raisins for pecans.', 'nuts'],
    ['Make it with or without almonds.', 'nuts'],
    ['Serve with a sprinkling of peanuts.', 'nuts'],
    ['Puedes añadir nueces.', 'nuts'],
    ['It is not nut-free.', 'nuts'],
    ['Serve with lime wedges and peanuts.', 'nuts'],
    ['It would not be the same without the pecans.', 'nuts'],
  ])('"%s" may have %s', (text, avoided) => expect(verdictOf(text, avoided)).toBe('check-label'));

  it.each([
    ['Serve with almond biscuits.', 'nuts'],
    ['Serve hot with roast chicken.', 'meat'],
    ['Goes well with grilled salmon.', 'fish'],
    ['Use carrots instead of walnuts.', 'nuts'],
    ['It is nut-free.', 'nuts'],
    ['It is egg, dairy and nut free.', 'egg'],
    ['Made without eggs, milk or nuts.', 'nuts'],
    ['It has no gluten, dairy or nuts.', 'nuts'],
    ["It doesn't contain any peanuts.", 'nuts'],
    ['Roll into balls the size of a hazelnut.', 'nuts'],
    ['Rub until it resembles fine breadcrumbs.', 'gluten'],
    ['Stir until as thick as double cream.', 'milk'],
    ['Dip each piece and pour in the batter.', 'egg'],
    ['Good for anyone with a peanut allergy.', 'nuts'],
    ['Add vegan butter.', 'milk'],
    ['Cook until it resembles ground beef.', 'meat'],
    ['Sírvelo con pollo.', 'meat'],
    ['Des graines au lieu de noisettes.', 'nuts'],
    ['يقدم مع الدجاج', 'meat'],
    ['بدون مكسرات', 'nuts'],
  ])('"%s" has no %s', (text, avoided) => expect(verdictOf(text, avoided)).toBe('none-found'));
});

it('takes "the milk" of a step for the milk of the list', () => {
  expect(verdictOn({ lines, steps: ['Warm the milk.'] }, 'milk')).toBe('none-found');
  expect(verdictOn({ lines: ['peanut butter'], steps: ['Fry in butter.'] }, 'milk')).toBe(
    'contains',
  );
  expect(
    verdictOn({ title: 'Vegan pancakes', lines, steps: ['Add the buttermilk.'] }, 'milk'),
  ).toBe('none-found');
});

it.each([
  ['Walnut shortbread', ['flour', 'butter'], 'nuts', 'contains'],
  ['Candied pecans', ['sugar'], 'nuts', 'contains'],
  ['Peanut butter cookies', ['flour', 'butter'], 'nuts', 'contains'],
  ['Praline brownies', ['flour', 'cocoa', 'sugar'], 'nuts', 'contains'],
  ['Tarte aux noix', ['farine', 'beurre'], 'nuts', 'contains'],
  ['No Bake Almond Bars', ['oats', 'sugar'], 'nuts', 'contains'],
  ['Tarta sin horno de avellanas', ['galletas'], 'nuts', 'contains'],
  ['Baklava', ['filo pastry', 'honey'], 'nuts', 'check-label'],
  ['Grilled porkchops', ['salt'], 'pork', 'contains'],
  ['Mushroom spaghetti', ['mushrooms', 'oil'], 'gluten', 'check-label'],
  ['Nut-free pesto', ['basil', 'sunflower seeds'], 'nuts', 'none-found'],
  ['Sunflower pesto', ['basil', 'sunflower seeds'], 'nuts', 'none-found'],
  ['Banana bread', ['bananas', 'rice flour'], 'gluten', 'none-found'],
  ['Flourless chocolate cake', ['cocoa', 'eggs'], 'gluten', 'none-found'],
  ['Cauliflower steak', ['cauliflower'], 'meat', 'none-found'],
  ['Herb rub for chicken', ['thyme', 'salt'], 'meat', 'none-found'],
  ['Vegan butter chicken', ['tofu', 'tomatoes'], 'vegan', 'none-found'],
])('the title "%s" over %j, avoiding %s: %s', (title, lines, avoided, verdict) => {
  expect(verdictOn({ title, lines }, avoided)).toBe(verdict);
});

describe('a claim', () => {
  it.each([
    ['Creamy Vegan Alfredo', ['vegan']],
    ['Brownies (gluten & dairy free)', ['gluten-free', 'dairy-free']],
    ['GF banana bread', ['gluten-free']],
    ['Bizcocho sin huevo', ['egg-free']],
    ['Tarte végétarienne', ['vegetarian']],
    ['كيك خالي من الغلوتين', ['gluten-free']],
    ['Chilli (vegan option)', []],
    ['Not vegan at all', []],
    ['Fish with vegan mayonnaise', []],
    ['Kosher salt crust', []],
  ])('in "%s" is %j', (text, diets) => expect(dietsClaimed(text)).toEqual(diets));

  it.each([
    ['12 oz spaghetti (or pasta of choice)', 'none-found'],
    ['1 tsp xantham gum (optional)', 'none-found'],
    ['100 g dark chocolate', 'none-found'],
    ['2 tbsp honey or maple syrup', 'none-found'],
    ['1 cup milk of choice', 'none-found'],
    ['100 g dark chocolate (watch out for milk)', 'none-found'],
    ['1 cup "buttermilk"', 'none-found'],
    ['4 tempeh sausages', 'none-found'],
    ['1 cup milk (I use oat)', 'none-found'],
    ['1 tbsp butter (optional)', 'check-label'],
    ['2 zorblats', 'none-found'],
    ['2 tbsp butter or ghee', 'contains'],
    ['1 chicken, fried in oil or water', 'contains'],
  ])('of vegan is checked against "%s": %s', (line, verdict) => {
    const recipe = { lines: [...plain, line] };
    expect(verdictOn({ ...recipe, title: 'Vegan supper' }, 'vegan')).toBe(verdict);
    expect(verdictOn({ ...recipe, tags: ['easy vegan dinner'] }, 'vegan')).toBe(verdict);
    expect(verdictOn({ ...recipe, diets: ['vegan'] }, 'vegan')).toBe(verdict);
  });

  it('does not cover a food that only a step adds', () => {
    expect(
      verdictOn(
        { title: 'Gluten-free soup', lines: plain, steps: ['Stir in the barley.'] },
        'gluten',
      ),
    ).toBe('contains');
  });

  it('never clears a nut that the recipe names', () => {
    const claimed = { lines: plain, diets: ['nut-free' as const] };
    expect(verdictOn({ ...claimed, steps: ['Sprinkle with almonds.'] }, 'nuts')).toBe('contains');
    expect(verdictOn({ ...claimed, description: 'With almonds.' }, 'nuts')).toBe('contains');
    expect(verdictOn({ ...claimed, lines: ['rice', '2 zorblats'] }, 'nuts')).toBe('check-label');
    expect(verdictOn({ ...claimed, lines: ['walnuts or raisins'] }, 'nuts')).toBe('check-label');
  });

  it('keeps the lines that it alone clears, and vouches for nothing once broken', () => {
    const finding = (...lines: string[]) =>
      judge(readDish({ title: 'Gluten-free bars', ingredients: textLines(...lines) }), {
        kind: 'allergen',
        value: 'gluten',
      });
    expect(finding('oats')).toMatchObject({ verdict: 'none-found', evidence: [{ text: 'oats' }] });
    expect(verdictOn({ title: 'Vegan bars', lines: ['bacon', 'dark chocolate'] }, 'milk')).toBe(
      'check-label',
    );
  });
});
