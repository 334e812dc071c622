import { describe, expect, it } from 'vitest';
import { webAddressIn } from '..';
import { opened, outlines, page, script, SOUP } from './kit';

const soupWith = async (fields) => (await outlines(page(script({ ...SOUP, ...fields }))))[0];
const step = (text, name = undefined) => ({ '@type': 'HowToStep', text, name });

const JSON_SOUP = JSON.stringify(SOUP);
const READ_SOUP = {
  title: SOUP.name,
  ingredients: SOUP.recipeIngredient,
  steps: SOUP.recipeInstructions,
};
const LISTS =
  '<h2>Ingredients</h2><ul><li>2 <a>leeks</a><li>&frac12; l stock</ul><h2>Method</h2><ol><li><p>Chop.<li>Simmer.</ol>';

describe('finding the recipe in a page', () => {
  it.each([
    [
      'in a graph',
      page(
        script({ '@graph': [{ '@type': 'WebSite' }, { ...SOUP, '@type': ['Recipe', 'Article'] }] }),
      ),
    ],
    ['after a broken block', page(script('{"a": [') + script({ mainEntity: SOUP }))],
    [
      'with comment marks and a stray comma',
      page(script(`/*<![CDATA[*/${JSON_SOUP.replace(/}$/, ',}')};/*]]>*/`)),
    ],
    ['with a raw line break', page(script(JSON_SOUP.replace('2 leeks', '2\nleeks')))],
    ['in a code fence', `\`\`\`json\n${JSON_SOUP}\n\`\`\``],
    ['under a comment', `// Mine\n${JSON_SOUP}`],
    ['escaped whole', page(script(JSON_SOUP.replace(/"/g, '&quot;')))],
    [
      'stated twice, beside a teaser',
      page(
        script([{ ...SOUP, recipeInstructions: [] }, SOUP, { '@type': 'Recipe', name: 'Other' }]),
      ),
    ],
    [
      "in an app's own data",
      page(`<script type="application/json">{"props":{"seo":${JSON_SOUP}}}</script>`),
    ],
    ['in a script', page(`<script>var data = ${JSON_SOUP}; if (ready) { show(data); }</script>`)],
    [
      'quoted twice in a script',
      page(`<script>push(${JSON.stringify(`5:${JSON.stringify({ html: JSON_SOUP })}`)})</script>`),
    ],
    [
      'in boxes, beside other things',
      page(
        '',
        `<h1>${SOUP.name}</h1><h2>Ingredients</h2><div>2</div><div>leeks</div><div>½ l</div><div>stock</div>
      <h2><button>Method</button></h2><div>1</div><p>Chop.</p><h3>Step 2</h3><p>Simmer.</p><aside><ul><li>Cake</ul></aside>`,
      ),
    ],
    [
      'in spans, after a talk about its ingredients',
      page(
        '',
        `<h1>${SOUP.name}</h1><h2>Ingredients</h2><ul><li>Leeks: pick firm ones.</ul><h2>Ingredients</h2>
      <ul><li><span class="n">2</span><span class="food">leeks</span><li>½ l <span hidden>2 cups</span> stock</ul><h2>How to make the soup</h2><ol><li><span class="n">1</span>Chop.<li>Simmer.</ol>`,
      ),
    ],
    [
      'as microdata',
      page(
        '',
        `<div itemscope itemtype="https://schema.org/Recipe"><p itemprop="author" itemscope><b itemprop="name">Noor</b></p><h1 itemprop="name">${SOUP.name}</h1>
      <p itemprop="recipeIngredient"><b>2</b> leeks<p itemprop="recipeIngredient">½ l stock</p><div itemprop="recipeInstructions">Chop.<br>Simmer.</div></div>`,
      ),
    ],
    [
      'with its steps only in the page',
      page(script({ ...SOUP, recipeInstructions: undefined }), LISTS),
    ],
    [
      'under plain titles',
      page(
        `<title>${SOUP.name} | Blog</title>`,
        `<h1>Blog</h1><nav><p>Ingredients<ul><li>A to Z</ul></nav><h1>${SOUP.name}</h1>${LISTS}<h3>2 comments</h3><ol><li>Lovely!</ol>`,
      ),
    ],
    [
      'in German paragraphs',
      page(
        '',
        `<h1>${SOUP.name}</h1><p><b>Zutaten</b><br>2 leeks<br>½ l stock<p><b>Zubereitung</b><p>Chop.<p>Simmer.</p><footer>Impressum</footer>`,
      ),
    ],
    [
      'by class names',
      page(
        '',
        `<h1>${SOUP.name}</h1><ul class="card-ingredients"><li><span class="sr-only">▢</span>2 leeks<li>½ l stock</ul><div class="directions"><p>Chop.<p>Simmer.</div><p>Bye`,
      ),
    ],
  ])('%s', async (_, html) => {
    expect(await outlines(html)).toMatchObject([READ_SOUP]);
  });

  it('with no titles, with its servings and time', async () => {
    const body = `<h1>Soup</h1><dl><dt>Servings<dd>6<dt>Total time<dd>45 min</dl>
      <ul><li>2 leeks<li>1 l stock<li>1 tsp salt</ul><p>Simmer the leeks.</p><div id="comments">Yum</div>`;
    expect(await outlines(page('', body))).toMatchObject([
      {
        servings: 6,
        totalMinutes: 45,
        ingredients: ['2 leeks', '1 l stock', '1 tsp salt'],
        steps: ['Simmer the leeks.'],
      },
    ]);
  });

  it.each([
    page('', '<h1>Shampoo</h1><h2>Ingredients</h2><ul><li>Aqua</ul>'),
    'Dear Sam\n\nThe meeting has moved to Friday.\nBring the slides.',
    '',
  ])('finds none in %j', async (text) => {
    await expect(opened(text)).rejects.toMatchObject({
      code: 'no-recipe',
      values: { name: 'file1' },
    });
  });
});

describe("reading a page's recipe", () => {
  it('keeps every step of two sections, in order, under its heading', async () => {
    const section = (name, ...steps) => ({ '@type': 'HowToSection', name, itemListElement: steps });
    const recipeInstructions = [
      section('Dough', step('Mix.', 'Step 1'), step('Knead well.', 'Knead…')),
      section('Filling', step('Stir.')),
    ];
    expect((await soupWith({ recipeInstructions })).steps).toEqual([
      '# Dough',
      'Mix.',
      'Knead well.',
      '# Filling',
      'Stir.',
    ]);
  });

  it('drops tags and entities, but not a sign that only looks like one', async () => {
    expect(
      await soupWith({
        name: 'Mac &amp;amp; cheese',
        recipeInstructions: '<p>Chop.</p><p>Keep at < 80 °C.</p>',
      }),
    ).toMatchObject({
      title: 'Mac & cheese',
      steps: ['Chop.', 'Keep at < 80 °C.'],
    });
  });

  it.each([
    [{ totalTime: 'P0Y0M0DT1H5M0.000S' }, 65],
    [{ totalTime: 'PT1H 30M' }, 90],
    [{ totalTime: 'P45M' }, 45],
    [{ totalTime: 'PT1.5H' }, 90],
    [{ totalTime: '1 hour 10 mins' }, 70],
    [{ totalTime: 'PT0S', prepTime: 'PT600S', cookTime: 'P1D' }, 1450],
    [{ totalTime: '1 Std. 30 Min.' }, 90],
    [{ totalTime: '1 ora e 30 minuti' }, 90],
    [{ totalTime: '00:30:00' }, 30],
    [{ totalTime: 'PT30 minutesM' }, 30],
    [{ totalTime: 'PT-471H' }, null],
    [{ totalTime: 'PT' }, null],
  ])('reads the time of %j', async (times, minutes) => {
    expect((await soupWith(times)).totalMinutes).toBe(minutes);
  });

  it("credits the source, and does not take the site's rating or categories for the cook's", async () => {
    const recipe = await soupWith({
      url: 'https://leeks.example/soup/',
      image: ['../big.jpg', 'small.jpg'],
      author: { name: 'Noor' },
      recipeYield: ['24', '24 cups'],
      recipeCuisine: 'French',
      suitableForDiet: 'https://schema.org/GlutenFreeDiet',
      recipeCategory: 'Starter',
      aggregateRating: { ratingValue: 4 },
    });
    expect(recipe).toMatchObject({
      source: { name: 'Noor', url: 'https://leeks.example/soup/' },
      photos: ['https://leeks.example/big.jpg'],
      yieldText: '24 cups',
      cuisine: 'french',
      diets: ['gluten-free'],
      description: 'Tags: Starter',
      collections: [],
      rating: null,
    });
  });

  it('links to nothing but the web', async () => {
    expect((await soupWith({ url: 'javascript:void(0)' })).source).toBeNull();
  });

  it('loses no word of an overlong step or description', async () => {
    const long = 'Stir it again. '.repeat(500).trim();
    const { steps, description, note } = await soupWith({
      description: long,
      recipeInstructions: [long],
    });
    expect([steps.length, steps.join(' '), `${description} ${note}`]).toEqual([2, long, long]);
  });
});

it.each([
  [' leeks.example/soup ', 'https://leeks.example/soup'],
  ['Try this! http://me:secret@leeks.example/a?b=1#steps', 'http://leeks.example/a?b=1'],
  ['leek soup', null],
  ['file:///soup.html', null],
])('finds the address in %j', (typed, address) => {
  expect(webAddressIn(typed)).toBe(address);
});
