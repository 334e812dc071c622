import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { base64Of, jpeg, named, opened, outlines, paprikaEntry, read, SOUP, zipOf } from './kit';

const bytes = (text) => Uint8Array.from(text, (character: string) => character.charCodeAt(0));
const TEXT = (title) => `# ${title}\n\n## Ingredients\n- 2 eggs\n\n## Steps\n1. Beat.`;
const WORD = zipOf({ '[Content_Types].xml': '<Types/>', 'word/document.xml': '<w/>' });
const LAYOUT = `<div itemscope itemtype="http://schema.org/Recipe"><h1 itemprop="name">{{ page.title }}</h1>
  <li itemprop="recipeIngredient">{{ item }}</li><p itemprop="recipeInstructions">{{ step }}</p></div>`;

describe('a file that is no recipe', () => {
  it.each([
    ['pdf-file', '%PDF-1.4\nIngredients\n2 eggs'],
    ['document-file', WORD],
    ['document-file', '{\\rtf1 Ingredients\n2 eggs}'],
    ['spreadsheet-file', zipOf({ 'xl/workbook.xml': '<workbook/>' })],
    ['spreadsheet-file', named('file1.xls', bytes('\xd0\xcf\x11\xe0'))],
    ['database-file', zipOf({ 'backup.db': 'SQLite format 3\0' })],
    ['other-archive', bytes('Rar!\x1a\x07')],
    ['picture-file', jpeg(1)],
    ['unknown-data', '<?xml version="1.0"?><menu><h2>Ingredients</h2><li>2 eggs</li></menu>'],
    ['unknown-data', { name: 'x' }],
    ['unknown-data', named('build.yml', 'name: Build\nsteps:\n  - run: make')],
    ['template', LAYOUT],
    ['template', TEXT('{{ recipe.name }}')],
    ['template', `---\ntitle: Recipe name\ningredients: [2 eggs]\ndirections: [Beat]\n---`],
    ['no-recipe', '---\ntitle: About us\n---\nWe like to cook.'],
    ['no-recipe', named('README.md', TEXT('Flan'))],
    ['no-recipe', named('empty.csv', '')],
    ['no-recipe', zipOf({ 'README.md': TEXT('Flan') })],
  ])('is refused as %s', async (code, file) => {
    await expect(opened(file)).rejects.toMatchObject({
      code,
      values: { name: expect.any(String) },
    });
  });

  it('is not one with "mustard" where a tar archive has its mark', async () => {
    const text = `${TEXT('Flan')}\n2. Add`.padEnd(256) + 'mustard.';
    expect(await outlines(text)).toMatchObject([{ title: 'Flan' }]);
  });

  it('is named when it comes with recipes, the doubtful first', async () => {
    const zip = zipOf({
      'README.md': TEXT('How to add a recipe'),
      'flan.md': TEXT('Flan'),
      'flan.jpg': jpeg(1),
      'scan.jpg': jpeg(2),
      '_layouts/recipe.html': LAYOUT,
      'gran.docx': WORD,
      'book.pdf': '%PDF-1.4',
      'soup/recipe.json': SOUP,
      'soup/thumb.jpg': jpeg(3),
    });
    expect(await outlines(zip)).toMatchObject([
      { title: 'Flan', photos: [1] },
      { title: SOUP.name },
    ]);
    expect((await read(zip)).leftOut).toEqual([
      { code: 'document-file', name: 'gran.docx' },
      { code: 'pdf-file', name: 'book.pdf' },
      { code: 'no-recipe', name: 'README.md' },
      { code: 'template', name: '_layouts/recipe.html' },
      { code: 'unused-photo', name: 'scan.jpg' },
    ]);
  });
});

describe('marks', () => {
  const cookies = paprikaEntry({
    name: 'Cookies',
    description: '_From a **friend**._\n\n[photo:1]\n\nSee [recipe:Icing].',
    ingredients: 'Cookies\n1 egg\n2 cups flour**\n\nIcing\n1 cup sugar',
    directions:
      '[photo:2]\nBeat the egg. _[I used two.]_\n-----\nMix in these:\n**2 cups flour\n1 tsp salt**\n\nBake at 2 * 90 degrees.\n\n[photo:1]\n[photo:9]',
    notes: '__Less__ sugar, as in https://a.example/my_best_cookies',
    photo_large: 'a.jpg',
    photos: [
      { name: '2', filename: 'b.jpg', data: base64Of(2) },
      { name: '1', filename: 'a.jpg', data: base64Of(1) },
    ],
  });

  it('come off, and leave each photo with its step', async () => {
    expect(await outlines(cookies)).toMatchObject([
      {
        description: 'From a friend.\n\nSee Icing.',
        ingredients: ['# Cookies', '1 egg', '2 cups flour**', '# Icing', '1 cup sugar'],
        steps: [
          'Beat the egg. [I used two.]',
          'Mix in these: 2 cups flour, 1 tsp salt',
          'Bake at 2 * 90 degrees.',
        ],
        note: 'Less sugar, as in https://a.example/my_best_cookies',
        photos: [1, 2],
      },
    ]);
    expect((await read(cookies)).recipes).toMatchObject([
      { photos: [{ stepId: 's3' }, { stepId: 's1' }] },
    ]);
  });

  it.each([['Peanuts\n1 egg\n\nOlive oil\n1 lemon'], ['Soy sauce\n1 egg\n\n1 lemon']])(
    'never make a heading of an ingredient in %j',
    async (ingredients) => {
      const [recipe] = (await read(paprikaEntry({ name: 'A', ingredients }))).recipes;
      expect(recipe.content.ingredients.filter(({ heading }) => heading)).toEqual([]);
    },
  );
});

it("keeps the apps' readers a script of their own", () => {
  const folder = new URL('../apps/', import.meta.url);
  const sources = readdirSync(folder).map((name) => readFileSync(new URL(name, folder), 'utf8'));
  // The first download has `text` already.
  expect(sources.join('').match(/^import (?!type)[^;]*from '\.\.\/(?!\.\.\/text').*/gm)).toBeNull();
});
