import { describe, expect, it } from 'vitest';
import { base64Of, jpeg, named, outlines, read, zipOf } from './kit';

const LINES = {
  ingredients: ['# Base', '2 leeks, sliced', '1 tbsp butter'],
  steps: ['Soften the leeks.', 'Add water & simmer.'],
};
const SOUP = { title: 'Leek soup', servings: 4, ...LINES };
const FILED = { ...SOUP, collections: ['Soups'], note: 'Freezes well', rating: 4 };
const TOAST = { title: 'Toast', ingredients: ['1 slice bread'], steps: ['Toast it.'] };
const LINK = 'https://leeks.example/soup';
const PHOTO_LINK = 'https://leeks.example/soup.jpg';

const keeperRecipe = (id, title, ingredients, steps, more = '') => `<div class="recipe-details">
  <meta content="${id}" itemprop="recipeId"><h2 itemprop="name">${title}</h2>${more}
  <div itemprop="recipeIngredients">${ingredients}</div>
  <div itemprop="recipeDirections">${steps}</div></div>`;
const KEEPER = `<!DOCTYPE html><html><body>${keeperRecipe(
  'a',
  'Leek soup',
  '<p><b>Base</b></p><p>2 leeks, sliced</p><p>1 tbsp butter</p>',
  '<p>1. Soften the leeks.</p><p></p><p>2. Add water &amp; simmer.</p>',
  `<meta content="4" itemprop="recipeRating"><meta content="False" itemprop="recipeIsFavourite">
  <img src="images/a_0.jpg"><img src="images/a_0.jpg"><img src="images/a_1.jpg">
  <meta content="Soups" itemprop="recipeCategory"><span itemprop="recipeYield">4 servings</span>
  <meta content="PT10M" itemprop="prepTime"><meta content="PT20M" itemprop="cookTime">
  <div itemprop="recipeNotes"><p>Freezes well</p></div>`,
)}${keeperRecipe('b', 'Toast', '<p>1 slice bread</p>', '<p>Toast it.</p>')}</body></html>`;

const COOKMATE = `<?xml version="1.0" encoding="utf-8"?><cookbook version="71">
<!-- <recipe> --><recipe><title>Leek soup</title><quantity>4</quantity><rating>4</rating>
<ingredient><li>Base:</li><li>2 leeks, sliced</li><li>1 tbsp butter</li></ingredient>
<recipetext><li>Soften the leeks.</li><li></li><li>Add water &amp; simmer.</li></recipetext>
<imagepath>/storage/emulated/0/MyCookBook/images/Leek_soup.jpg</imagepath>
<imageurl>${PHOTO_LINK}</imageurl><comments><li>Freezes well</li></comments>
<category>Soups</category></recipe>
<recipe><title>Toast</title><ingredient><li>1 slice bread</li></ingredient>
<recipetext><li>Toast it.</li></recipetext></recipe></cookbook>`;
const COOKMATE_SOUP = { ...FILED, ingredients: ['# Base:', ...LINES.ingredients.slice(1)] };

const MX2 = `<?xml version="1.0" standalone="yes" encoding="ISO-8859-1"?>
<!DOCTYPE mx2 SYSTEM "mx2.dtd"><mx2 source="MasterCook"><Summ><Nam>Leek soup</Nam></Summ>
<RcpE name="Leek soup" author="Ann "Nan" Lee" img="Leek soup.JPG">
<Serv qty="4"/><PrpT elapsed="0:10"/><CatS><CatT>
Soups
</CatT></CatS><IngR name="Base" code="S"></IngR>
<IngR name="leeks" qty="2"><IPrp>sliced</IPrp></IngR><IngR name="butter" unit="tbsp" qty="1"></IngR>
<DirS><DirT img="">Soften the leeks.</DirT><DirT img="pot.jpg">Add water & simmer.</DirT></DirS>
<TTim elapsed="1:05"/><RatS><RatE name="Taste" value="8"/></RatS><Note>Freezes well</Note></RcpE></mx2>`;

const MXP = `                      * Exported from MasterCook *

                                Leek soup

Recipe By     :Ann Lee
Serving Size  : 4     Preparation Time :0:10
Categories    : Soups

  Amount  Measure       Ingredient -- Preparation Method
--------  ------------  --------------------------------
                        ***Base***
  2                     leeks -- sliced
  1               tbsp  butter

Soften the leeks.

Add water & simmer.

Source:
  "Our kitchen"
Start to Finish Time:
  "1:05"
Ratings       : Taste 8
                                    - - - - - - - - - - - - - - - - - - -

Per Serving (excluding unknown items): 60 Calories

NOTES : Freezes well

Nutr. Assoc. : 0 0 0

                     *  Exported from  MasterCook II  *

                                  Toast

Recipe By     :
Serving Size  : 0    Preparation Time :0:00
Categories    :

  Amount  Measure       Ingredient -- Preparation Method
--------  ------------  --------------------------------
   1      slice         bread

Toast it.

                   - - - - - - - - - - - - - - - - - -`;

const MEAL_MASTER = `From a mailing list:

MMMMM----- Recipe via Meal-Master (tm) v8.05

      Title: Leek soup
 Categories: Soups
      Yield: 4 servings

MMMMM--------------------------Base-------------------------------
      2    leeks; sliced                       1 tb butter
           -thinly                             2 c  water

  Soften the leeks in the butter over a low heat, and take care that
  they do not brown.

  Simmer.

MMMMM

---------- Recipe via Meal-Master (tm) v7.04

      Title: Toast
 Categories: None
   Servings:  1

      1 sl bread

  Toast it.

-----\r\n\x1a`;

const LABELLED = `Title: Leek soup
Description:
Source: Our kitchen
Original URL: ${LINK}
Yield: 4
Active: 10 minutes
Total: 30 minutes
Categories: Soups
Image: ${PHOTO_LINK}
Ingredients:
[Base]
\t2 leeks, sliced
\t1 tbsp butter

Instructions:
\tSoften the leeks.
\tAdd water & simmer.

Notes: Freezes well`;

const YAML = `name: Leek soup
servings: 4
source: ${LINK}
rating: 4
image: ${PHOTO_LINK}
prep_time: PT10M
cook_time: PT20M
notes: Freezes well
favorite: no
tags:
    - Soups
ingredients:
    - ""
    - "## Base"
    - 2 leeks, sliced
    - 1 tbsp butter
directions:
    - Soften the
      leeks.
    - Add water & simmer.
exportedBy: CookBook`;

const TYPED = {
  ingredients: '# Base\n2 leeks, sliced\n1 tbsp butter',
  instructions: 'Soften the **leeks**.\nAdd water & simmer.',
};
const MELA = {
  ...TYPED,
  id: 'leeks.example/soup',
  title: 'Leek soup',
  text: '_Mild_',
  yield: '4',
  images: [base64Of(1), base64Of(2)],
  categories: ['Soups'],
  notes: 'Freezes well',
  link: LINK,
  favorite: true,
  wantToCook: false,
  date: 86_400,
};

const crumbPart = (order, name, quantityType, amount?) => ({
  order,
  ingredient: { name },
  quantity: { quantityType, amount },
});
const CRUMB = {
  name: 'Leek soup',
  serves: 4,
  duration: 10,
  cookingDuration: 20,
  ingredients: [
    crumbPart(2, 'butter', 'TABLESPOON', 1),
    crumbPart(0, 'Base', 'SECTION'),
    crumbPart(1, 'leeks, sliced', 'ITEM', 2),
  ],
  steps: LINES.steps.map((step, order) => ({ step, order, isSection: false })).reverse(),
  tags: [{ name: 'Soups' }],
  notes: 'Freezes well',
  rating: 4,
  images: [base64Of(1)],
};

describe('an export', () => {
  it.each([
    [
      'Recipe Keeper',
      zipOf({ 'recipes.html': KEEPER, 'images/a_0.jpg': jpeg(1), 'images/a_1.jpg': jpeg(2) }),
      [{ ...FILED, totalMinutes: 30, photos: [1, 2] }, TOAST],
    ],
    ['Recipe Keeper, unpacked', KEEPER, [{ ...FILED, photos: ['missing', 'missing'] }, TOAST]],
    [
      'Copy Me That, as HTML',
      zipOf({
        'images/soup.jpg': jpeg(1),
        'recipes.html': `<!DOCTYPE html><head><meta name="copymethat_class_id_version"></head>
          <div class = "recipe"><div id = "name"> Leek soup </div>
          <a id = "original_link" href = "${LINK}">link</a><img src = "images/soup.jpg"/>
          <span class = "recipeCategory">Soups</span><span id = "ratingValue">4</span>
          <a id="recipeYield">4</a><ul id = "recipeIngredients">
          <div class = "recipeIngredient_subheader">Base</div><li class= "recipeIngredient">
          2 leeks, sliced</li><div class = "recipeIngredient_spacer"></div>
          <li class= "recipeIngredient">1 tbsp butter</li></ul>
          <li class = "instruction">Soften the leeks.</li><li class = "instruction">Add water &amp; simmer.</li>
          <ul id = "recipeNotes"><li class = "recipeNote">Freezes well</li></ul></div>`,
      }),
      [{ ...FILED, photos: [1], source: { url: LINK } }],
    ],
    [
      'Copy Me That, as text',
      `Leek soup\n\nAdapted from ${LINK}\n\ntags: Soups\n\nMild\n\nRated 4/5\n\nServings: 4\n
INGREDIENTS\n\n${TYPED.ingredients}\n\nSTEPS\n\n1) Soften the leeks.\n\n2) Add water & simmer.\n\nNOTES\n\nFreezes well`,
      [{ ...FILED, description: 'Mild', source: { url: LINK } }],
    ],
    [
      'CookBook Manager',
      zipOf({ 'soup.yml': YAML }),
      [{ ...FILED, totalMinutes: 30, photos: [PHOTO_LINK] }],
    ],
    [
      'My Recipe Box, as .rtk',
      zipOf({
        'recipes_0.json': [
          {
            ...TYPED,
            title: 'Leek soup',
            quantity: '4',
            notes: 'Freezes well',
            rating: 4,
            categories: [{ title: 'Soups' }],
            pictures: ['/data/user/0/fr.recettetek/files/Pictures/a1.png'],
            originalPicture: PHOTO_LINK,
          },
        ],
        'categories.json': [{ title: 'Soups' }],
        'a1.png': jpeg(1),
      }),
      [{ ...FILED, photos: [1] }],
    ],
    [
      'Mela',
      zipOf({ 'Leek soup.melarecipe': MELA }),
      [
        {
          ...SOUP,
          description: 'Mild',
          note: 'Freezes well',
          collections: ['Soups', 'Favourites'],
          photos: [1, 2],
          savedAt: Date.UTC(2001, 0, 2),
        },
      ],
    ],
    ['Crouton', CRUMB, [{ ...FILED, totalMinutes: 30, photos: [1] }]],
    [
      'Broccoli',
      zipOf({
        'categories.json': [{ name: 'Soups' }],
        '1_soup.broccoli': zipOf({
          'soup.json': {
            title: 'Leek soup',
            servings: '4',
            ingredients: TYPED.ingredients,
            directions: TYPED.instructions,
            imageName: 'a.jpg',
            categories: [{ name: 'Soups' }],
          },
          'a.jpg': jpeg(1),
        }),
      }),
      [{ ...SOUP, collections: ['Soups'], photos: [1] }],
    ],
    [
      'Domestica',
      [
        {
          name: 'Leek soup',
          servings: 4,
          timePrep: 10,
          timeCook: 20,
          ingredients: TYPED.ingredients,
          directions: TYPED.instructions,
          image: `data:image/jpeg;base64,${base64Of(1)}`,
        },
      ],
      [{ ...SOUP, totalMinutes: 30, photos: [1] }],
    ],
    [
      'Cookmate, as .mcb',
      zipOf({ 'my_cookbook.xml': COOKMATE, 'images/Leek_soup.jpg': jpeg(1) }),
      [{ ...COOKMATE_SOUP, photos: [1] }, TOAST],
    ],
    ['Cookmate, as XML', COOKMATE, [{ ...COOKMATE_SOUP, photos: [PHOTO_LINK] }, TOAST]],
    [
      'MasterCook, as .mz2',
      zipOf({ 'book.mx2': MX2, 'Leek soup.jpg': jpeg(1), 'pot.jpg': jpeg(2) }),
      [{ ...FILED, totalMinutes: 65, photos: [1, 2], source: { name: 'Ann "Nan" Lee' } }],
    ],
    [
      'MasterCook, as text',
      MXP,
      [
        { ...FILED, totalMinutes: 65, source: { name: 'Ann Lee, Our kitchen' } },
        { ...TOAST, servings: null, note: '', collections: [] },
      ],
    ],
    [
      'Meal-Master',
      MEAL_MASTER,
      [
        {
          ...SOUP,
          collections: ['Soups'],
          ingredients: ['# Base', '2 leeks, sliced thinly', '1 tbsp butter', '2 cups water'],
          steps: [expect.stringMatching(/^Soften .* that they do not brown\.$/), 'Simmer.'],
        },
        { ...TOAST, collections: [] },
      ],
    ],
    [
      'Pepperplate and Saffron',
      zipOf({ 'Leek soup.txt': LABELLED }),
      [{ ...FILED, rating: null, totalMinutes: 30, photos: [PHOTO_LINK], source: { url: LINK } }],
    ],
    [
      'Plan to Eat, as text',
      `--------------\nTitle: Toast\nIngredients:\n1 slice bread\nDirections:\nToast it.\n`.repeat(
        2,
      ),
      [TOAST, TOAST],
    ],
    [
      'Gourmet',
      `<?xml version="1.0"?><!DOCTYPE gourmetDoc><gourmetDoc><recipe id="1"><title>Leek soup</title>
      <category>Soups</category><rating>4/5 stars</rating><yields>4 servings</yields>
      <image format="jpeg"><![CDATA[${base64Of(1)}]]></image><ingredient-list><inggroup>
      <groupname>Base</groupname><ingredient><amount>2</amount><item>leeks, sliced</item><key>leek</key></ingredient>
      <ingredient><amount>1</amount><unit>tbsp</unit><item>butter</item></ingredient></inggroup></ingredient-list>
      <instructions>Soften the &lt;b&gt;leeks&lt;/b&gt;.\nAdd water &amp;amp; simmer.</instructions>
      <modifications>Freezes well</modifications></recipe></gourmetDoc>`,
      [{ ...FILED, photos: [1] }],
    ],
    [
      'Living Cookbook',
      `<fdx><CookbookChapter Name="Soups" ID="7"/><Recipes>
      <Recipe Name="Leek soup" Servings="4" ReadyInTime="30" CookbookChapterID="7">
      <RecipeIngredient Ingredient="Base" Heading="Y"/><RecipeIngredient Quantity="2" Ingredient="leeks, sliced"/>
      <RecipeIngredient Quantity="1" Unit="tbsp" Ingredient="butter"/>
      <RecipeProcedure><ProcedureText>Soften the leeks.</ProcedureText><ProcedureImage>${base64Of(2)}</ProcedureImage></RecipeProcedure>
      <RecipeProcedure><ProcedureText>Add water &amp; simmer.</ProcedureText></RecipeProcedure>
      <RecipeTip>Freezes well</RecipeTip><RecipeImage>${base64Of(1)}</RecipeImage></Recipe></Recipes></fdx>`,
      [{ ...FILED, rating: null, totalMinutes: 30, photos: [1, 2] }],
    ],
    [
      'RecipeML',
      `<recipeml version="0.5"><recipe><head><title>Leek soup</title><categories><cat>Soups</cat></categories>
      <yield><qty>4</qty><unit>servings</unit></yield></head><ingredients><ing-div><title>Base</title>
      <ing><amt><qty>2</qty><unit/></amt><item>leeks</item><prep>sliced</prep></ing>
      <ing><amt><qty>1</qty><unit>tbsp</unit></amt><item>butter</item></ing></ing-div></ingredients>
      <directions><step>Soften the leeks.</step><step>Add water &amp; simmer.</step></directions></recipe></recipeml>`,
      [{ ...SOUP, collections: ['Soups'] }],
    ],
    [
      'Chowdown',
      zipOf({
        'site/_recipes/soup.md': `---\n\nlayout: recipe\ntitle: Leek soup: mild\nimage: soup.jpg\ntags: Soups, Quick
\ningredients:\n- 2 leeks\n\ndirections:\n- Tip: soften them.\n\n---\n\nA *mild* soup.`,
        'site/images/soup.jpg': jpeg(1),
      }),
      [
        {
          title: 'Leek soup: mild',
          description: 'A mild soup.',
          ingredients: ['2 leeks'],
          steps: ['Tip: soften them.'],
          collections: ['Soups', 'Quick'],
          note: '',
          photos: [1],
        },
      ],
    ],
    [
      'Markdown with its lists under the front matter',
      zipOf({
        'notes/Leek soup.md': `---\ntags: [Soups]\nservings: 4\nrating: ★★★★\n---\n![[soup 1.jpg|300]]
## Ingredients\n### Base\n- 2 leeks, sliced\n- 1 tbsp butter\n## Method\n1. Soften the leeks.\n2. Add water & simmer.`,
        'pictures/soup 1.jpg': jpeg(1),
      }),
      [{ ...FILED, note: '', photos: [1] }],
    ],
    [
      'Cooklang',
      zipOf({
        'Leek soup.cook': `---\nservings: 4\ntime:\n  prep: 10 min\n  cook: 20 min\n---\n>> tags: Soups
> Freezes well\n\n= Base\n\nSoften the @leeks{2}(sliced) in @butter{1%tbsp} -- or oil\nin a #heavy pot{}.

Add @sea salt{} and [- at last -] simmer the @leeks for ~{20%minutes}.`,
        'Leek soup.2.jpg': jpeg(2),
        'Leek soup.jpg': jpeg(1),
      }),
      [
        {
          ...FILED,
          rating: null,
          totalMinutes: 30,
          ingredients: [...LINES.ingredients, 'sea salt'],
          steps: [
            '# Base',
            'Soften the leeks in butter in a heavy pot.',
            'Add sea salt and simmer the leeks for 20 minutes.',
          ],
          photos: [1, 2],
        },
      ],
    ],
  ])('of %s is whole', async (_, file, recipes) => {
    expect(await outlines(file)).toMatchObject(recipes);
    expect(await read(file)).toMatchObject({ problems: [] });
    expect((await read(file)).leftOut.filter(({ code }) => code !== 'no-recipe')).toEqual([]);
  });

  it.each([
    [COOKMATE, 'Toast it'],
    [KEEPER, 'Toast it'],
    [
      MXP,
      '  Amount  Measure       Ingredient -- Preparation Method\n--------  ------------  --------------------------------\n   1 ',
    ],
  ])('that is cut short names the recipe that is', async (file, end) => {
    expect(await read(file.slice(0, file.lastIndexOf(end)))).toMatchObject({
      recipes: [{ title: 'Leek soup' }],
      problems: [{ code: 'damaged' }],
    });
  });

  it('that is cut short between two recipes says so', async () => {
    expect(await read(COOKMATE.slice(0, COOKMATE.lastIndexOf('<recipe>')))).toMatchObject({
      recipes: [{ title: 'Leek soup' }],
      problems: [{ code: 'damaged', name: 'file1' }],
    });
  });

  it.each([
    (title) => `---\ntitle: ${title}\n---\n## Ingredients\n- 2 eggs\n\n## Steps\n1. Beat.\n`,
    (title) => `---\ntitle: ${title}\ningredients: [2 eggs]\nsteps: [Beat.]\n---\nMild.\n`,
    (title) => `---\nTitle: ${title}\nIngredients:\n- 2 eggs\nSteps:\n- Beat.\n`,
    (title) => `name: ${title}\ningredients: [2 eggs]\nsteps: [Beat.]\n---\n`,
  ])('of several recipes with front matter gives each', async (recipe) => {
    const titles = ['Flan', 'Omelette', 'Crêpes'];
    expect(await outlines(titles.map(recipe).join('').normalize('NFD'))).toMatchObject(
      titles.map((title) => ({ title, ingredients: ['2 eggs'], steps: ['Beat.'] })),
    );
  });

  it('keeps both of two recipes that Recipe Keeper keeps apart', async () => {
    const twins = ['a', 'b'].map((id) => keeperRecipe(id, 'Toast', '1 slice bread', 'Toast it.'));
    const { recipes } = await read(`<html>${twins.join('')}</html>`);
    expect(new Set(recipes.map(({ fingerprint }) => fingerprint)).size).toBe(2);
  });

  it('in one long YAML list is read an item at a time', async () => {
    const item = `- ${YAML.replaceAll('\n', '\n  ')}\n`;
    const recipes = await outlines(named('all.yaml', item.repeat(300)));
    expect(recipes).toMatchObject(Array(300).fill(FILED));
  });
});
