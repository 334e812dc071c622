import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { outlines, page, read, script } from './kit';

const DISHES = [
  {
    title: 'Leek soup',
    ingredients: ['2 leeks', '1 l stock', '30 g butter'],
    steps: ['Soften the leeks in the butter.', 'Simmer them in the stock.'],
  },
  {
    title: 'Pancakes',
    ingredients: ['2 eggs', '300 ml milk', '100 g flour'],
    steps: ['Whisk the eggs, milk and flour.', 'Fry thin rounds of the batter.'],
  },
  {
    title: '3 Bean Salad',
    ingredients: ['400 g beans', '1 onion', '2 tbsp oil'],
    steps: ['Drain the beans well.', 'Toss with the onion and oil.'],
  },
];
const [SOUP, PANCAKES] = DISHES;

const lines = (texts, mark = () => '') => texts.map((text, at) => mark(at) + text).join('\n');
const dashed = (texts) => lines(texts, () => '- ');
const numbered = (texts) => lines(texts, (at) => `${at + 1}. `);
const items = (tag, texts) => `<${tag}>${texts.map((text) => `<li>${text}`).join('')}</${tag}>`;

const TYPED = {
  titled: (one) =>
    `${one.title}\n\nIngredients\n${lines(one.ingredients)}\n\nMethod\n${numbered(one.steps)}`,
  tight: (one) =>
    `${one.title}\nIngredients:\n${dashed(one.ingredients)}\nDirections:\n${lines(one.steps)}`,
  untitled: (one) => `${one.title}\n\n${lines(one.ingredients)}\n\n${lines(one.steps)}`,
  headings: (one) =>
    `# ${one.title}\n\n## Ingredients\n\n${dashed(one.ingredients)}\n\n## Steps\n\n${numbered(one.steps)}`,
  chatty: (one) =>
    `${one.title}\nBy Aunt May\nServes 4\n\nWe make this every Sunday.\n\nIngredients\n${lines(one.ingredients)}\n\nMethod\n${lines(one.steps)}\n\nNotes\nKeeps two days`,
};

const SHOWN = {
  titled: (one) =>
    `<h2>${one.title}</h2><p>We all like this one.<h3>Ingredients</h3>${items('ul', one.ingredients)}<h3>Method</h3>${items('ol', one.steps)}`,
  untitled: (one) =>
    `<h2>${one.title}</h2>${items('ul', one.ingredients)}${items('ol', one.steps)}`,
  bold: (one) =>
    `<p><b>${one.title}</b><p><b>Ingredients</b><br>${one.ingredients.join('<br>')}<p><b>Method</b><p>${one.steps.join('<p>')}`,
};

describe('a text of several recipes', () => {
  it('gives each, however they are typed and divided', async () => {
    const styles = fc.array(fc.constantFrom(...Object.values(TYPED)), {
      minLength: 3,
      maxLength: 3,
    });
    const dishes = fc.shuffledSubarray(DISHES.slice(0, 2), { minLength: 1 });
    const divider = fc.constantFrom('\n\n', '\n\n\n', '\n\n-----\n\n', '\r\n\r\n', '\n\f\n');
    await fc.assert(
      fc.asyncProperty(dishes, styles, divider, async (some, typed, between) => {
        const text = some.map((one, at) => typed[at](one)).join(between);
        expect(await outlines(text)).toMatchObject(some);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each([
    ['with no empty line', DISHES.map(TYPED.tight).join('\n')],
    ['with a title that starts with a number', DISHES.map(TYPED.titled).join('\n\n')],
    ['numbered', DISHES.map((one, at) => `${at + 1}. ${TYPED.titled(one)}`).join('\n\n')],
  ])('gives each %s', async (_, text) => expect(await outlines(text)).toMatchObject(DISHES));

  it('gives each in French', async () => {
    const typed = (title) =>
      `${title}\n\nIngrédients\n2 œufs\n50 g de sucre\n\nPréparation\nBattre le tout`;
    expect(await outlines(`${typed('Flan')}\n\n${typed('Crème')}`)).toMatchObject([
      { title: 'Flan', steps: ['Battre le tout'] },
      { title: 'Crème' },
    ]);
  });

  it('gives a thousand', async () => {
    const all = Array.from({ length: 1000 }, (_, at) => ({ ...SOUP, title: `Soup no ${at}` }));
    const { recipes } = await read(all.map(TYPED.chatty).join('\n\n'));
    expect(recipes.map(({ title }) => title)).toEqual(all.map(({ title }) => title));
  });

  it.each([
    'For the topping\nIngredients\n100 g cream\n1 lemon\nMethod\nWhisk the cream.',
    'Ingredients for the topping\n100 g cream\n1 lemon\n\nWhisk the cream.',
    'Topping:\n100 g cream\n1 lemon\n\nWhisk the cream.',
    'Nutrition\n200 kcal\n10 g sugar\n2 g salt\n\nThese are only estimates.',
  ])('is one when what follows is a part of it: %j', async (part) => {
    expect(await outlines(`${TYPED.titled(PANCAKES)}\n\n${part}`)).toHaveLength(1);
  });
});

describe('a page of several recipes', () => {
  it.each(Object.keys(SHOWN))('gives each: %s', async (style) => {
    const body = `<h1>Three for Sunday</h1>${DISHES.map(SHOWN[style]).join('')}`;
    expect(await outlines(page('', body))).toMatchObject(DISHES);
  });

  it('gives each when its data speaks only of the first', async () => {
    const { title: name, ingredients: recipeIngredient, steps: recipeInstructions } = SOUP;
    const data = script({ '@type': 'Recipe', name, recipeIngredient, recipeInstructions });
    expect(await outlines(page(data, DISHES.map(SHOWN.titled).join('')))).toMatchObject(DISHES);
  });

  it('is one when a card repeats the post', async () => {
    const card = SHOWN.titled({ ...SOUP, title: 'The best leek soup' });
    expect(await outlines(page('', SHOWN.titled(SOUP) + card))).toHaveLength(1);
  });
});

describe('a heavy page', () => {
  const { ingredients, steps } = SOUP;
  const recipe = SHOWN.titled(SOUP);

  it.each(['<font size=2>', '<div>', '<span><b>', '<table><tr><td>', '<ul><li>'])(
    'is read after 5,000 unclosed %s',
    async (tag) => {
      const data = { '@type': 'Recipe', recipeIngredient: ingredients, recipeInstructions: steps };
      const open = `${tag}text `.repeat(5000);
      expect(await outlines(page('', open + script(data)))).toMatchObject([{ ingredients, steps }]);
    },
  );

  it.each(['<font>', '<div>'])('shows its recipe inside 1,000 unclosed %s', async (tag) => {
    expect(await outlines(page('', tag.repeat(1000) + recipe))).toMatchObject([
      { ingredients, steps },
    ]);
  });

  it('shows its recipe at the top or the end of 4.5 MB', async () => {
    const rest = `<h2>Comments</h2>${'<div><span>Ann</span><p>So good, thanks.</p></div>'.repeat(90_000)}`;
    for (const body of [recipe + rest, rest + recipe])
      expect(await outlines(page('', body))).toMatchObject([{ ingredients, steps }]);
  });
});
