import { describe, expect, it } from 'vitest';
import { jpeg, opened, outlines, page, script, SOUP } from './kit';

const NOODLES = {
  title: 'Garlic noodles',
  ingredients: ['200 g noodles', '3 cloves garlic', '2 tbsp soy sauce'],
  steps: ['Boil the noodles.', 'Toss with the garlic and soy sauce.'],
};
const TYPED =
  'Garlic noodles\n\nIngredients:\n200 g noodles\n3 cloves garlic\n2 tbsp soy sauce\n\nMethod:\n1. Boil the noodles.\n2. Toss with the garlic and soy sauce.';
const FOLDED =
  'Garlic noodles 🍜🔥 Ingredients: • 200 g noodles • 3 cloves garlic • 2 tbsp soy sauce Method: 1. Boil the noodles. 2. Toss with the garlic and soy sauce. #noodles #easy';

const metas = (tags) =>
  Object.entries(tags)
    .map(([name, text]) => `<meta property="${name}" content="${text.replace(/"/g, '&quot;')}">`)
    .join('');
const LINKS = { 'og:image': 'https://clips.example/1.jpg', 'og:url': 'https://clips.example/v/1' };

describe('a caption', () => {
  it.each([
    FOLDED,
    TYPED.replace(/\n/g, ' '),
    'Garlic noodles 😍 INGREDIENTS 🍜 200 g noodles 🧄 3 cloves garlic 🥢 2 tbsp soy sauce METHOD 1️⃣ Boil the noodles. 2️⃣ Toss with the 🧄 garlic and soy sauce. #fyp',
    'Garlic noodles | Ingredients: 200 g noodles, 3 cloves garlic, 2 tbsp soy sauce. Instructions: Boil the noodles. Toss with the garlic and soy sauce.',
    'Garlic noodles  Ingredients - 200 g noodles - 3 cloves garlic - 2 tbsp soy sauce  Steps - Boil the noodles. - Toss with the garlic and soy sauce.',
    'Garlic noodles ✨ • 200 g noodles • 3 cloves garlic • 2 tbsp soy sauce 👉 Boil the noodles. Toss with the garlic and soy sauce.',
    'Garlic noodles -200 g noodles -3 cloves garlic -2 tbsp soy sauce Boil the noodles. Toss with the garlic and soy sauce.',
    'Garlic noodles Ingredients 👇 ✅ 200 g noodles ✅ 3 cloves garlic ✅ 2 tbsp soy sauce How to make it: Boil the noodles. Toss with the garlic and soy sauce.',
    'Garlic noodles: 200 g noodles, 3 cloves garlic, 2 tbsp soy sauce. Boil the noodles. Toss with the garlic and soy sauce.',
    'Garlic noodles\n.\n🛒 Ingredients 👇\n🍜 200 g noodles\n🧄 3 cloves garlic\n🥢 2 tbsp soy sauce\n.\n👩‍🍳 Method\n1️⃣ Boil the noodles.\n2️⃣ Toss with the garlic and soy sauce.\n#a #b',
  ])('is read alike pasted and from a page: %j', async (caption) => {
    expect(await outlines(caption)).toMatchObject([NOODLES]);
    expect(await outlines(page(metas({ 'og:description': caption })))).toMatchObject([NOODLES]);
  });

  it.each([
    [
      'Tortilla 🥔 Ingredientes (4 personas): 4 huevos • 1 1/2 kg de patatas • sal Preparación: Freír las patatas. Batir los huevos.',
      3,
      2,
    ],
    [
      'Crêpes Ingrédients : 250 g de farine 4 œufs 1/2 l de lait Préparation : 1) Mélanger. 2) Cuire 2 min.',
      3,
      2,
    ],
    ['شوربة عدس 🍲 المكونات: ٢ كوب عدس • ١ بصلة • ملح الطريقة: اغسل العدس. اطبخ مع البصل.', 3, 2],
    ['Salad Ingredients: 2 - 3 tomatoes 1 to 2 tbsp oil 1 can (400 g) beans Method: Toss.', 3, 1],
  ])('keeps its lines apart: %s', async (caption, ingredients, steps) => {
    expect(await outlines(caption)).toMatchObject([
      { ingredients: { length: ingredients }, steps: { length: steps } },
    ]);
  });
});

describe("a video site's page", () => {
  const inScript = (data) => `<script>var data = ${JSON.stringify(data)};</script>`;
  it.each([
    ['only a summary', metas({ 'og:type': 'video.other', 'og:description': TYPED })],
    [
      'YouTube',
      metas({ 'og:title': 'Garlic noodles', 'og:description': `${FOLDED.slice(0, 50)}...` }) +
        inScript({
          videoDetails: {
            shortDescription: `${TYPED}\n\n00:00 Intro\nMy pans: https://shop.example`,
          },
        }),
    ],
    ['TikTok', inScript({ itemInfo: { itemStruct: { id: '1', desc: FOLDED } } })],
    [
      'TikTok, for a crawler',
      metas({
        'og:title': 'TikTok · Mei',
        'og:description': `12K Likes, 80 Comments. TikTok video from Mei (@mei): “${FOLDED}”. original sound - Mei.`,
      }),
    ],
    [
      'Instagram',
      metas({
        'og:title': `Mei on Instagram: "${TYPED}"`,
        'og:description': `1,204 likes, 31 comments - mei on March 3, 2025: "${TYPED}". `,
      }),
    ],
    [
      'Facebook',
      metas({
        'og:title': `3.1K views · 52 reactions | ${FOLDED} | By Mei | Facebook`,
        'og:description': `${FOLDED.slice(0, 60)}...`,
      }),
    ],
    [
      'Pinterest',
      metas({
        'og:type': 'pinterestapp:pin',
        'og:title': 'Garlic noodles | Pinterest',
        'og:description': `Mar 3, 2025 - ${FOLDED}`,
      }),
    ],
    ['VideoObject', script({ '@type': 'VideoObject', description: TYPED })],
  ])('gives its caption, picture and link: %s', async (_, head) => {
    expect(await outlines(page(metas(LINKS) + head))).toMatchObject([
      { ...NOODLES, photos: [LINKS['og:image']], source: { url: LINKS['og:url'] } },
    ]);
  });

  it('gives each recipe of a caption that holds two', async () => {
    const two = `${TYPED}\n\n${TYPED.replace('Garlic', 'Spicy')}`;
    const head = metas({ 'og:type': 'video', 'og:title': 'Two dinners', 'og:description': two });
    expect(await outlines(page(head))).toMatchObject([NOODLES, { title: 'Spicy noodles' }]);
  });

  it('is kept by its caption when that holds no recipe, as no other page is', async () => {
    const tags = {
      ...LINKS,
      'og:title': 'Noodles',
      'og:description': 'I say the amounts as I go.',
    };
    expect(await outlines(page(metas({ ...tags, 'og:type': 'video.other' })))).toMatchObject([
      { title: 'Noodles', description: tags['og:description'], ingredients: [], steps: [] },
    ]);
    await expect(opened(page(metas(tags)))).rejects.toMatchObject({ code: 'no-recipe' });
  });
});

describe('a page saved as MHTML', () => {
  const html = page(script({ ...SOUP, recipeIngredient: ['2 leeks'], image: '/up/soup.jpg' }));
  const quoted = (bytes) =>
    bytes
      .toString('latin1')
      .replace(/[=\x80-\xff]/g, (byte) => `=${byte.charCodeAt(0).toString(16).toUpperCase()}`)
      .replace(/(?:=..|.){40}/g, '$&=\r\n');
  const part = (type, encoding, address, body) =>
    `--cut\r\nContent-Type: ${type}\r\nContent-Transfer-Encoding: ${encoding}\r\nContent-Location: https://leeks.example/${address}\r\n\r\n${body}\r\n`;
  const picture = (mark, as) => Buffer.from(jpeg(mark)).toString(as);

  it.each([
    ['text/html', 'quoted-printable', quoted(Buffer.from(html)), 'base64', 'up/soup.jpg'],
    [
      'text/html;\r\n\tcharset="iso-8859-1"',
      'quoted-printable',
      quoted(Buffer.from(html, 'latin1')),
      'base64',
      'up/soup-600x400.jpg.webp',
    ],
    ['text/html', 'binary', Buffer.from(html).toString('latin1'), 'binary', 'up/soup.jpg?w=600'],
  ])('gives its photo and link: %j, %s', async (type, encoding, body, pictureEncoding, address) => {
    const as = pictureEncoding === 'base64' ? 'base64' : 'latin1';
    const file = [
      'From: <Saved by Blink>\r\nMIME-Version: 1.0\r\nContent-Type: multipart/related;\r\n\tboundary="cut"\r\n\r\n',
      part(type, encoding, 'soup', body),
      part('image/jpeg', pictureEncoding, 'logo.jpg', picture(1, as)),
      part('image/jpeg', pictureEncoding, address, picture(2, as)),
      '--cut--',
    ];
    expect(await outlines(Buffer.from(file.join(''), 'latin1'))).toMatchObject([
      { title: SOUP.name, photos: [2], source: { url: 'https://leeks.example/soup' } },
    ]);
  });
});
