import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { named, opened, outlines, read } from './kit';

const csv = (rows, delimiter = ',', newline = '\n') =>
  rows
    .map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter))
    .join(newline);

const ROWS = [
  ['Leek "soup"', '4', '2 leeks, sliced\n1 tbsp butter', '1. Soften.\n2. Simmer.', 'Soups; Quick'],
  ['Toast', '', '1 slice bread', 'Toast it.', ''],
];
const RECIPES = [
  {
    title: 'Leek "soup"',
    servings: 4,
    ingredients: ['2 leeks, sliced', '1 tbsp butter'],
    steps: ['Soften.', 'Simmer.'],
    collections: ['Soups', 'Quick'],
  },
  { title: 'Toast', ingredients: ['1 slice bread'], steps: ['Toast it.'] },
];
const HEADERS = [
  ['Recipe Name', 'Serves', 'INGREDIENTS', 'Method', 'Category'],
  ['Nombre de la receta', 'Raciones', 'Ingredientes', 'Preparación', 'Categoría'],
  ['Titre', 'Nombre de personnes', 'Ingrédients', 'Étapes', 'Catégories'],
  ['اسم الوصفة', 'عدد الحصص', 'المكوّنات', 'طريقة التحضير', 'التصنيف'],
];

describe('a table', () => {
  it('reads alike in any language, order and dialect, under any title', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...HEADERS),
        fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
        fc.constantFrom('', '\ufeff', 'Our recipes\nPrinted in May, 2024\n\n', 'sep=;\n'),
        async (header, order, delimiter, newline, top) => {
          const rows = [header, ...ROWS].map((row) => order.map((at) => row[at]));
          expect(await outlines(top + csv(rows, delimiter, newline))).toMatchObject(RECIPES);
        },
      ),
      { seed: 4 },
    );
  });

  it.each([
    ['on one line', 'Title,Ingredients,Steps\nFlan,2 eggs; 1 cup milk,1. Beat. 2. Bake.'],
    ['with commas', 'Title,Ingredients,Steps\nFlan,"2 eggs, 1 cup milk",Beat. | Bake.'],
    [
      'as code',
      `title,ingredients,steps\nFlan,"['2 eggs', '1 cup milk']","[""Beat."", ""Bake.""]"`,
    ],
    [
      'in columns',
      'Name,Ingredient 1,Ingredient 2,Step 1,Step 2\nFlan,2 eggs,1 cup milk,Beat.,Bake.',
    ],
    ['in rows', 'Recipe,Amount,Unit,Ingredient,Step\nFlan,2,,eggs,Beat.\n,1,cup,milk,Bake.'],
    [
      'in Markdown',
      '| Title | Ingredients | Steps |\n|---|---|---|\n| Flan | 2 eggs<br>1 cup milk | Beat.<br>Bake. |',
    ],
  ])('reads lists %s', async (_, file) => {
    expect(await outlines(file)).toMatchObject([
      { title: 'Flan', ingredients: ['2 eggs', '1 cup milk'], steps: ['Beat.', 'Bake.'], note: '' },
    ]);
  });

  it("reads Plan to Eat's headings, and keeps a column that it does not know", async () => {
    const file = csv([
      ['Title', 'Servings', 'Yield', 'Ingredients', 'Private', 'Cost', 'Photo Url'],
      [
        'Loaf',
        '7',
        '1 loaf',
        ', Dough\n2 cups flour, sifted\n',
        'yes',
        '3',
        'https://a.example/1.jpg?2',
      ],
    ]);
    expect(await outlines(file)).toMatchObject([
      {
        yieldText: '7 (1 loaf)',
        ingredients: ['# Dough', '2 cups flour, sifted'],
        note: 'Cost: 3',
        photos: ['https://a.example/1.jpg?2'],
      },
    ]);
  });

  it("mends My Recipe Box's unquoted categories", async () => {
    const file = `title,ingredients,categories,tags,source,originalPicture,
Flan,2 eggs,Dessert,Spanish,,https://a.example/flan,https://a.example/flan.jpg`;
    expect(await outlines(file)).toMatchObject([
      {
        collections: ['Dessert', 'Spanish'],
        source: { url: 'https://a.example/flan' },
        photos: ['https://a.example/flan.jpg'],
      },
    ]);
  });

  it('names a footer, a row with a stray delimiter and a row that is cut short', async () => {
    const file = `Title,Ingredients,Steps\nToast,1 slice bread,Toast it.\nFlan,2 eggs, beaten,Bake.
Title,Ingredients,Steps\nTotal,3,\nSoup,"2 leeks\n1 tbsp but`;
    expect(await read(file)).toMatchObject({
      recipes: [{ title: 'Toast' }],
      problems: [
        { code: 'damaged', name: 'Flan' },
        { code: 'damaged', name: 'Soup' },
      ],
      leftOut: [{ name: 'Total' }],
    });
  });

  it('loses no row between the slices of a long file', async () => {
    const rows = Array.from({ length: 3000 }, (_, at) => [
      `Soup ${at}`,
      ...ROWS[0].slice(1),
      'x'.repeat(at % 200),
    ]);
    const { recipes, problems } = await read(csv([[...HEADERS[0], 'Notes'], ...rows]));
    expect(problems).toEqual([]);
    expect(recipes.map(({ title }) => title)).toEqual(rows.map(([title]) => title));
  });

  it.each([
    ['food,grams,price\nflour,500,1.20\neggs,120,0.80\nbutter,250,2.10'],
    ['Pantry\n\nfood\tgrams\tprice\nflour\t500\t1.20\neggs\t120\t0.80\nbutter\t250\t2.10'],
    [named('list.csv', 'Ingredient;Amount\nflour;500 g\neggs;2')],
  ])('of something else is refused', async (file) => {
    await expect(opened(file)).rejects.toMatchObject({ code: 'unknown-table' });
  });

  it('is not what a pasted recipe with commas and tabs is taken for', async () => {
    const text =
      'Soup\n\nIngredients\n2\tcups\tleeks, washed, sliced\n1\ttbsp\tbutter, cold, diced\n1\tcup\twater, hot, salted';
    expect(await outlines(text)).toMatchObject([{ title: 'Soup' }]);
  });
});
