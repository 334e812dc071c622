import { describe, expect, it } from 'vitest';
import { jpeg, opened, outlines, page, script, SOUP, zipOf } from './kit';

const ingredients = ['2 leeks', '1 tbsp butter', '500 ml stock'];
const steps = ['Melt the butter.', 'Add the leeks.', 'Simmer.'];
const RECIPE = { ...SOUP, recipeIngredient: ingredients, recipeInstructions: steps };
const CELLS = [
  ['2', '', 'leeks'],
  ['1', 'tbsp', 'butter'],
  ['500', 'ml', 'stock'],
];

const each = (tag, texts, attributes = '') =>
  texts.map((text) => `<${tag} ${attributes}>${text}</${tag}>`).join('');
const rows = (row, cell) =>
  each(
    row,
    CELLS.map((cells) => each(cell, cells)),
  );
const HEADLINE = `<h1>${SOUP.name}</h1>`;
const ITEMS = `<ul>${each('li', ingredients)}</ul>`;
const INGREDIENTS = `<h2>Ingredients</h2>${ITEMS}`;
const METHOD = `<h2>Method</h2><ol>${each('li', steps)}</ol>`;
const FACTS = '<p>Serves 4</p><p>Total time: 30 minutes</p>';
const READ = [{ title: SOUP.name, ingredients, steps }];

describe('a page with no data', () => {
  it.each([
    ['labelled boxes', `<h2>Ingredients</h2>${each('label', ingredients)}${METHOD}`],
    ['three boxes a line', `<h2>Ingredients</h2>${rows('div', 'div')}${METHOD}`],
    ['bare spans', `<h2>Ingredients</h2><ul>${rows('li', 'span')}</ul>${METHOD}`],
    [
      'a table with column names, in a figure',
      `<h2>Ingredients</h2><figure><table><tr>${each('th', ['Amount', 'Unit', 'Food'])}</tr>${rows('tr', 'td')}</table></figure>${METHOD}`,
    ],
    [
      'preformatted text',
      `<pre>${['Ingredients', ...ingredients, 'Method', ...steps].join('\n')}</pre>`,
    ],
    [
      "a wiki's links",
      (INGREDIENTS + METHOD).replace(/<\/h2>/g, '<span class="mw-editsection">[edit]</span>$&'),
    ],
    ['titles of its own', `<h2>Gather</h2>${ITEMS}<h2>Off we go</h2>${each('p', steps)}`],
    [
      'a heading for each step',
      INGREDIENTS + steps.map((text, at) => `<h2>Step ${at + 1}/3</h2>${text}`).join(''),
    ],
    [
      'utensils and tags',
      `${INGREDIENTS}<h3>Utensils</h3><ul><li>Pan</ul>${METHOD}<ul class="tags"><li>soup</ul>`,
    ],
    [
      'links after the article',
      `<article>${INGREDIENTS}<h2>Method</h2>${each('p', steps)}</article><ul><li>Older posts</ul>`,
    ],
  ])('is read with %s', async (_, body) => {
    expect(await outlines(page('', HEADLINE + body))).toMatchObject(READ);
  });

  it.each(['h2', 'h3', 'p'])('keeps groups under a %s', async (tag) => {
    const groups = `<${tag}>Base</${tag}>${ITEMS}<${tag}>Top</${tag}><ul><li>1 egg</ul>`;
    expect(await outlines(page('', `<h2>Ingredients</h2>${groups}${METHOD}`))).toMatchObject([
      { ingredients: ['# Base', ...ingredients, '# Top', '1 egg'], steps },
    ]);
  });

  it.each([
    INGREDIENTS + METHOD + FACTS,
    `<table><tr>${each('th', ['Prep time', 'Cook time', 'Yields'])}<tr>${each('td', ['10 min', '20 min', '4 servings'])}</table>${INGREDIENTS}${METHOD}`,
  ])('gives its servings and time (%#)', async (body) => {
    expect(await outlines(page('', body))).toMatchObject([{ servings: 4, totalMinutes: 30 }]);
  });

  it('is no recipe when only links follow a list of foods', async () => {
    const shop = page('', `<h2>In the box</h2>${ITEMS}<h2>More</h2><ul><li>Leek pie</ul>`);
    await expect(opened(shop)).rejects.toMatchObject({ code: 'no-recipe' });
  });
});

describe("a page's faulty data", () => {
  it.each([
    ['no amounts', { ...RECIPE, recipeIngredient: ['Leeks', 'Butter', 'Stock'] }],
    ['empty steps', { ...RECIPE, recipeInstructions: [{ name: 'Step 1', text: '' }] }],
    [
      'an empty section',
      { ...RECIPE, recipeInstructions: { '@type': 'HowToSection', name: 'Do' } },
    ],
    ['only teasers', ['Cake', 'Pie'].map((name) => ({ '@type': 'Recipe', name }))],
    ['no servings or time', RECIPE],
  ])('is completed from the page when it has %s', async (_, data) => {
    const html = page(script(data), HEADLINE + FACTS + INGREDIENTS + METHOD);
    expect(await outlines(html)).toMatchObject([{ ...READ[0], servings: 4, totalMinutes: 30 }]);
  });

  it('is not replaced by a list of other foods', async () => {
    const recipeIngredient = ['Tea', 'Milk'];
    const html = page(script({ ...RECIPE, recipeIngredient }), INGREDIENTS);
    expect(await outlines(html)).toMatchObject([{ ingredients: recipeIngredient }]);
  });

  it.each([
    ['numbers for keys', { ...RECIPE, recipeIngredient: { ...ingredients } }],
    ['keys in lower case', JSON.stringify(RECIPE).replace(/recipeI/g, 'recipei')],
    ['its list in one line', { ...RECIPE, recipeIngredient: ingredients.join(', ') }],
    [
      'supplies',
      { ...RECIPE, recipeIngredient: [], supply: ingredients.map((name) => ({ name })) },
    ],
    ['two titles', [RECIPE, { ...RECIPE, name: 'The best soup ever' }]],
    [
      'unit codes',
      {
        ...RECIPE,
        recipeIngredient: [
          { value: 2, name: 'leeks' },
          { value: 1, name: 'butter', unitCode: 'G24' },
          { value: 500, name: 'stock', unitCode: 'MLT' },
        ],
      },
    ],
  ])('is read with %s', async (_, data) => {
    expect(await outlines(page(script(data)))).toMatchObject(READ);
  });

  it('is read as microdata on whole lists, after its author’s name', async () => {
    const lists = [ingredients.slice(0, 2), ingredients.slice(2)].map((some) => each('li', some));
    const body = `<div itemscope itemtype="https://schema.org/Recipe"><p itemprop="author"><b itemprop="name">Noor</b></p>
      <h1 itemprop="name">${SOUP.name}</h1>${each('ul', lists, 'itemprop="ingredients"')}${METHOD}</div>`;
    expect(await outlines(page('', body))).toMatchObject(READ);
  });
});

it("keeps the photo, categories, rating and notes of Paprika's HTML export", async () => {
  const body = `<div itemscope itemtype="http://schema.org/Recipe"><img itemprop="image" src="Images/A/B.jpg">
    <h1 itemprop="name">Soup</h1><p itemprop="aggregateRating" class="rating" value="4"></p>
    <p itemprop="recipeCategory">Soups, Quick</p><a itemprop="url" href="https://leeks.example/soup">Source</a>
    ${each('p', ingredients, 'itemprop="recipeIngredient"')}<div itemprop="recipeInstructions">${each('p', steps)}</div>
    <div itemprop="comment" class="notes text"><p>Less salt.</p></div></div>`;
  const zip = zipOf({ 'Recipes/Soup.html': page('', body), 'Recipes/Images/A/B.jpg': jpeg(7) });
  expect(await outlines(zip)).toMatchObject([
    {
      ingredients,
      steps,
      photos: [7],
      collections: ['Soups', 'Quick'],
      rating: 4,
      note: 'Less salt.',
    },
  ]);
});
