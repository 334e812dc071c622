import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CHECKED_DIET_IDS } from '../diet';
import { ALLERGEN_IDS, allFoods, foodName, foodSources, isEquipment } from '../food';
import { LANGUAGES } from '../language';
import { contradictedDiets, exclusionsNamed, judge, readDish, suggestDiets, type Verdict } from '.';
import { textLines, verdictOn } from './judging.test-kit';

const VERDICTS: Verdict[] = ['contains', 'check-label', 'none-found'];

/** Lines, parted by semicolons, for each of the three verdicts in turn. */
const CASES: [string, string, string, string][] = [
  [
    'vegetarian',
    `Worcestershire sauce; pesto; 2 sheets gelatine; parmesan; marshmallows; dashi; lard;
      vegetarian-fed chicken; caldo de pollo; pollo, vegetales; fond de veau; مرقة دجاج; فطر أبيض أو محار`,
    `stock; manchego; kimchi; red curry paste; refried beans; rice and ribs; a roast with carrots;
      1 can chili; huesos y agua; vegetable rape; légume, rape`,
    'water or stock; vegetable stock; vegetarian parmesan; paneer; oyster mushrooms; beef tomatoes; agar; جبن نباتي',
  ],
  [
    'vegan',
    'honey; ghee; mayonnaise; vegetarian cheese; vegan mayo and bacon; vegan cheese, or cheddar',
    'dark chocolate; margarine; buns; fresh pasta; butter, vegan if you like',
    'vegan butter; coconut milk; butter beans; cocoa butter; tofu steak; queso vegano; flax egg',
  ],
  ['pescatarian', 'bacon; gelatin', 'stock cube', 'anchovies; oyster sauce; fish stock'],
  [
    'gluten-free',
    'soy sauce; couscous; seitan; beer; malt vinegar; flour (not gluten-free); برغل; chapelure',
    `80 g oats; sausages; soba; miso; vegetable cube; apple tart; onion rings;
      gluten-free barley; vegan sausage; plain or gluten-free flour; tacos con cebolla;
      flour (GF optional); gluten-free pasta, or normal; regular/gluten-free pasta; popcorn chicken`,
    `gluten-free flour (make sure it has xanthan gum); 80 g gluten-free oats; gluten-free soy sauce; buckwheat; rice noodles; almond flour;
      flour (certified gluten-free); pan sin gluten; farine sans gluten; خبز خالٍ من الغلوتين`,
  ],
  [
    'dairy-free',
    'lactose-free milk; whey; white chocolate chips; dairy-free butter and cheese; سمنة',
    `coconut milk powder; puff pastry; almond milk (or regular); soy milk or 2%; ham and Swiss;
      milk (vegan: oat); creamy tomato sauce; hot cocoa`,
    'yaourt végétal nature; زبادي نباتي; Violife cheddar; peanut butter; cream of tartar; oat milk; dairy-free yogurt; lait de coco; oat milk, or more',
  ],
  [
    'egg-free',
    '1 egg free range; meringue; brioche; 2 yemas',
    'sugar and 2 whites; 3 jaunes et 50 g de sucre; fresh pasta; 2 flax eggs (or real)',
    'eggplant; egg-free mayonnaise; 1 oignon jaune',
  ],
  [
    'nut-free',
    'almonds, sugar-free syrup; peanuts; marzipan; pesto; Nutella; mixed nuts; almond or soy milk; peanut-free almonds; فستق',
    'granola; vegan cheese; gluten-free flour; korma paste; 🥜 and salt',
    'nutmeg; butternut squash; water chestnuts; coconut; nut-free chocolate; جوزة الطيب',
  ],
  ['sesame', 'tahini; hummus; za’atar', 'oats and seeds; burger buns', 'cumin seeds'],
  ['tree-nuts', 'cashews', 'satay sauce with zorblats', 'peanut butter'],
];

describe.each(CASES)('%s', (subject, ...groups) => {
  const cases = groups.flatMap((lines, at) =>
    lines.split(/;\s+/).map((line) => [line, VERDICTS[at]] as const),
  );
  it.each(cases)('%s: %s', (line, verdict) => {
    expect(verdictOn({ lines: [line] }, subject)).toBe(verdict);
  });
});

describe('an unknown word', () => {
  it.each([
    '2 zorblats',
    'tenders',
    '2 Zorblat bars, chopped',
    '100 g zorblat, fried in oil',
    '1 cup zorblat (or rice)',
    'salt and zorblat',
    'rice with Zorblat',
    '1 cup zorblat flour',
    '2 tbsp zorblat or soy milk',
    '200 g cherry zorblat',
    '12 stuffed olives',
    '2 cucharadas de aceite de zorblat',
    '200 g de zorblat de poulet',
    '200 g di nocciole',
    '100克花生',
  ])('stands for a food in "%s"', (line) => {
    expect(verdictOn({ lines: ['1 onion', '2 carrots', line] }, 'nuts')).toBe('check-label');
  });

  it.each([
    '2 tbsp Zorblat butter',
    "1 cup zorblat's flour",
    '400 g zorblat tomatoes',
    '1 cup flour (I swear by the zorblat mill down our lane)',
    '1 onion, choped finly',
    '3 cloves garlic, bashed with a zorblat',
    '2 apples, Zorblat or Quuxley',
    '1 cup Zorblat or other sweet onions',
    '1 tsp paprika - the smokey zorblat kind',
    '2 tbsp sugar *see my zorblat guide',
    '1 tbsp zorblat (chickpea flour)',
    '🧄 2 cloves garlic',
    '2 tomates zorblatadas',
    '1 lb ground beef, browned and zorblatted',
    'Note: the zorblats of my childhood were never like this',
    'Aluminium foil',
    'Wet ingredients',
  ])('raises no doubt in "%s"', (line) => {
    expect(verdictOn({ lines: ['1 onion', line] }, 'nuts')).toBe('none-found');
  });

  it.each([
    ['50 g wallnuts', 'nuts'],
    ['1 cup almnd milk', 'nuts'],
    ['2 scoops pistacchio ice cream', 'nuts'],
    ['3 tbsp peanutbutter', 'nuts'],
    ['4 porkchops', 'pork'],
    ['2 zorblatfish fillets', 'fish'],
    ['2 tbsp mayonnese', 'egg'],
    ['1 tbsp soy sause', 'gluten'],
  ])('is read in "%s" as %s', (line, food) => {
    expect(verdictOn({ lines: [line] }, food)).toBe('contains');
  });

  it.each([
    ['1 loaf peasant bread', 'meat'],
    ['3 honeycrisp apples', 'honey'],
    ['1 cup sunflower seeds (instead of pine nuts)', 'nuts'],
    ['a walnut-sized piece of ginger', 'nuts'],
    ['50 g sugar (for the biscuits)', 'gluten'],
  ])('"%s" has no %s', (line, food) => {
    expect(verdictOn({ lines: [line] }, food)).toBe('none-found');
  });

  it('makes a whole recipe doubtful when its language cannot be read', () => {
    const ingredients = textLines(
      '200 g di riso',
      '100 g ricotta con granella',
      'un pizzico di zucchero',
    );
    const { verdict, evidence } = judge(readDish({ ingredients }), {
      kind: 'diet',
      value: 'nut-free',
    });
    expect([verdict, evidence[0]?.why]).toEqual(['check-label', 'unread-language']);
  });
});

it.each([
  ['foil', true],
  ['2 baking dishes', true],
  ['8 wooden skewers, soaked in water', true],
  ['butter for the baking dish', false],
  ['2 eggs', false],
])('"%s" is equipment: %s', (line, expected) => expect(isEquipment(line)).toBe(expected));

describe('a recipe', () => {
  it('names the lines behind a verdict, and skips headings', () => {
    const dish = readDish({
      ingredients: [
        { text: 'For the chicken', heading: true },
        ...textLines('rice', 'oats', 'bacon'),
      ],
    });
    expect(judge(dish, { kind: 'diet', value: 'vegetarian' })).toEqual({
      verdict: 'contains',
      evidence: [{ place: 'ingredient', index: 3, text: 'bacon', why: 'has', food: 'bacon' }],
    });
    expect(judge(dish, { kind: 'allergen', value: 'gluten' })).toMatchObject({
      verdict: 'check-label',
      evidence: [{ index: 2, why: 'may-have' }],
    });
  });

  it.each([
    ['BUTTER', ['rice'], 'check-label'],
    ['For the pan butter', [], 'check-label'],
    ['For the butter', ['cashews'], 'none-found'],
    ['Buttercream', ['vegan butter'], 'none-found'],
  ])('with the heading "%s" over %j is %s for milk', (text, below, verdict) => {
    const ingredients = [...textLines('sugar'), { text, heading: true }, ...textLines(...below)];
    expect(judge(readDish({ ingredients }), { kind: 'allergen', value: 'milk' }).verdict).toBe(
      verdict,
    );
  });

  it('takes a bare "Filling" over its lines for a heading', () => {
    expect(
      verdictOn({ lines: ['Filling', '2 apples', 'For the bars', '1 cup oats'] }, 'nuts'),
    ).toBe('none-found');
    expect(verdictOn({ lines: ['2 apples', 'Filling'] }, 'nuts')).toBe('check-label');
  });

  it('is not cleared when it has no ingredients', () => {
    expect(suggestDiets({ ingredients: [] })).toEqual([]);
  });

  it('is offered only the diets with none found', () => {
    const ingredients = textLines('2 eggs', '100 g flour', '50 g walnuts');
    expect(suggestDiets({ ingredients })).toEqual(['vegetarian', 'pescatarian', 'dairy-free']);
  });

  it('contradicts a claim by a certainty, never by a doubt', () => {
    const lines = textLines('oats', 'pancetta', 'vanilla extract');
    expect(contradictedDiets(lines, ['gluten-free', 'vegan', 'halal', 'keto'])).toEqual([
      { diet: 'vegan', lines: [1] },
      { diet: 'halal', lines: [1] },
    ]);
  });
});

describe('an avoided food', () => {
  it.each([
    ['shiitake', 'mushroom', 'contains'],
    ['dried porcini', 'mushroom', 'contains'],
    ['leek', 'mushroom', 'none-found'],
    ['ketchup', 'tomato', 'contains'],
    ['mixed nuts', 'walnut', 'check-label'],
    ['almonds', 'walnut', 'none-found'],
    ['mixed vegetables', 'carrot', 'check-label'],
    ['vegan butter', 'butter', 'none-found'],
    ['vegan cheese', 'cashew', 'check-label'],
    ['gluten-free pasta', 'pasta', 'contains'],
  ])('%s, avoiding %s: %s', (line, avoided, verdict) => {
    expect(verdictOn({ lines: [line] }, avoided)).toBe(verdict);
  });
});

describe('the name of what is avoided', () => {
  it.each([
    ['all nuts', 'food:nut'],
    ['nut allergy', 'food:nut'],
    ["I'm allergic to shellfish!", 'food:shellfish'],
    ['Tree nuts', 'allergen:tree-nuts'],
    ['wallnuts', 'food:walnut'],
    ['dairy products', 'allergen:milk'],
    ['lactose intolerant', 'allergen:milk'],
    ['peanuts and sesame', 'food:peanut food:sesame'],
    ['alergia a los frutos secos', 'food:nut'],
    ['allergie aux arachides', 'food:peanut'],
    ['fruits à coque', 'food:nut'],
    ['حساسية المكسرات', 'food:nut'],
    ['chopped peanuts', 'food:peanut'],
    ['raw onion', 'words:raw onion'],
    ['zorblat', 'words:zorblat'],
  ])('"%s" is %s', (text, expected) => {
    const named = exclusionsNamed(text, 'en').map(({ kind, value }) => `${kind}:${value}`);
    expect(named.join(' ')).toBe(expected);
  });
});

describe('properties', () => {
  const settings = { seed: 3, numRuns: 400 };
  const food = fc.constantFrom(...allFoods().map(({ id }) => id));
  const name = fc
    .tuple(food, fc.constantFrom(...LANGUAGES))
    .map(([id, code]) => foodName(id, code));
  const names = fc.array(name, { minLength: 1, maxLength: 4 });
  const verdicts = (...lines: string[]) => {
    const dish = readDish({ ingredients: textLines(...lines) });
    return [
      ...CHECKED_DIET_IDS.map((value) => judge(dish, { kind: 'diet', value })),
      ...ALLERGEN_IDS.map((value) => judge(dish, { kind: 'allergen', value })),
    ].map(({ verdict }) => verdict);
  };

  it('never clears a line that lists an unknown word as a food', () => {
    const unknown = fc.constantFrom('zorblat', 'زربلوط', '花生', '🦐');
    const link = fc.constantFrom(' and ', ' with ', ' + ');
    fc.assert(
      fc.property(name, link, unknown, (known, between, word) => {
        for (const line of [known + between + word, word + between + known])
          expect(verdicts(line)).not.toContain('none-found');
      }),
      settings,
    );
  });

  it('clears no line of what one of its foods contains', () => {
    const link = fc.constantFrom(', ', ' and ', ' or ', ' with ', ' y ', ' ou ', ' أو ', '/');
    fc.assert(
      fc.property(names, link, (listed, between) => {
        const together = verdicts(listed.join(between));
        const hidden = verdicts(...listed).filter(
          (apart, at) => apart === 'contains' && together[at] === 'none-found',
        );
        expect(hidden).toEqual([]);
      }),
      settings,
    );
  });

  it('finds every kind and ingredient of a food', () => {
    fc.assert(
      fc.property(food, (id) => {
        const dish = readDish({ ingredients: textLines(foodName(id, 'en')), language: 'en' });
        for (const value of foodSources(id))
          expect(judge(dish, { kind: 'food', value }).verdict).toBe('contains');
      }),
      settings,
    );
  });
});
