import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allFoods, foodName, foodSources } from '../food';
import { LANGUAGES } from '../language';
import {
  checkAllDiets,
  checkDiet,
  checkFood,
  contradictedDiets,
  DIET_SUBJECTS,
  linesToCheck,
  suggestDiets,
  type DietSubject,
  type Verdict,
} from '.';

const recipe = (...lines: string[]) => lines.map((text) => ({ text }));
const VERDICTS: Verdict[] = ['contains', 'check-label', 'none-found'];

/** Lines, parted by semicolons, for each of the three verdicts in turn. */
const CASES: [DietSubject, string, string, string][] = [
  [
    'vegetarian',
    `Worcestershire sauce; pesto; 2 sheets gelatine; parmesan; marshmallows; dashi; lard;
      vegetarian-fed chicken; caldo de pollo; fond de veau; مرقة دجاج; فطر أبيض أو محار`,
    `stock; manchego; kimchi; red curry paste; refried beans; rice and ribs; a roast with carrots;
      1 can chili; huesos y agua; vegetable rape; légume, rape`,
    'vegetable stock; vegetarian parmesan; paneer; oyster mushrooms; beef tomatoes; agar; جبن نباتي',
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
    `80 g gluten-free oats; gluten-free soy sauce; buckwheat; rice noodles; almond flour;
      flour (certified gluten-free); pan sin gluten; farine sans gluten; خبز خالٍ من الغلوتين`,
  ],
  [
    'dairy-free',
    'lactose-free milk; whey; white chocolate chips; dairy-free butter and cheese; سمنة',
    `coconut milk powder; puff pastry; almond milk (or regular); soy milk or 2%; ham and Swiss;
      milk (vegan: oat); creamy tomato sauce; hot cocoa`,
    'peanut butter; cream of tartar; oat milk; dairy-free yogurt; lait de coco; oat milk, or more',
  ],
  [
    'egg-free',
    '1 egg free range; meringue; brioche; 2 yemas',
    'sugar and 2 whites; 3 jaunes et 50 g de sucre; fresh pasta; 2 flax eggs (or real)',
    'eggplant; egg-free mayonnaise; 1 oignon jaune',
  ],
  [
    'nut-free',
    'peanuts; marzipan; pesto; Nutella; mixed nuts; almond or soy milk; peanut-free almonds; فستق',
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
    expect(checkDiet(recipe(line), subject).verdict).toBe(verdict);
  });
});

describe('a recipe', () => {
  it('names the lines behind a verdict, and skips headings', () => {
    const lines = [
      { text: 'For the chicken', heading: true },
      ...recipe('rice', 'stock cube', 'bacon'),
    ];
    expect(checkDiet(lines, 'vegetarian')).toEqual({ verdict: 'contains', lines: [3] });
    expect(checkDiet(lines, 'gluten')).toEqual({ verdict: 'check-label', lines: [2] });
  });

  it.each([
    ['BUTTER', ['rice'], 'check-label'],
    ['For the pan butter', [], 'check-label'],
    ['For the butter', ['cashews'], 'none-found'],
    ['Buttercream', ['vegan butter'], 'none-found'],
  ])('with the heading "%s" over %j is %s for milk', (text, below, verdict) => {
    const lines = [...recipe('sugar'), { text, heading: true }, ...recipe(...below)];
    expect(checkDiet(lines, 'milk').verdict).toBe(verdict);
  });

  it.each([
    ['Dust the tin with flour.', 'gluten', [2]],
    ['Pour in the batter, bake, and slice the loaf.', 'gluten', []],
    ['Warm the milk.', 'milk', []],
    ['Serve with vegan butter.', 'milk', []],
  ] as const)('with the step "%s" doubts %s on lines %j', (step, allergen, doubted) => {
    const lines = linesToCheck({ ingredients: recipe('rice', 'almond milk'), steps: recipe(step) });
    expect(checkDiet(lines, allergen).lines).toEqual(doubted);
  });

  it('is not cleared when it has no ingredients', () => {
    expect(suggestDiets([])).toEqual([]);
  });

  it('is offered only the diets with none found', () => {
    expect(suggestDiets(recipe('2 eggs', '100 g flour', '50 g walnuts'))).toEqual([
      'vegetarian',
      'pescatarian',
      'dairy-free',
    ]);
  });

  it('contradicts a claim by a certainty, never by a doubt', () => {
    const lines = recipe('oats', 'pancetta', 'vanilla extract');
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
    expect(checkFood(recipe(line), avoided).verdict).toBe(verdict);
  });
});

describe('properties', () => {
  const settings = { seed: 3, numRuns: 400 };
  const food = fc.constantFrom(...allFoods().map(({ id }) => id));
  const name = fc
    .tuple(food, fc.constantFrom(...LANGUAGES))
    .map(([id, code]) => foodName(id, code));
  const names = fc.array(name, { minLength: 1, maxLength: 4 });

  it('never clears a line that lists an unknown word as a food', () => {
    const unknown = fc.constantFrom('zorblat', 'زربلوط', '花生', '🦐');
    const link = fc.constantFrom(', ', ' and ', ' or ', ' with ', '/');
    fc.assert(
      fc.property(name, link, unknown, (known, between, word) => {
        for (const line of [known + between + word, word + between + known]) {
          const verdicts = Object.values(checkAllDiets(recipe(line))).map(({ verdict }) => verdict);
          expect(verdicts).not.toContain('none-found');
        }
      }),
      settings,
    );
  });

  it('clears no line of what one of its foods contains', () => {
    const link = fc.constantFrom(', ', ' and ', ' or ', ' with ', ' y ', ' ou ', ' أو ', '/');
    fc.assert(
      fc.property(names, link, (listed, between) => {
        const apart = checkAllDiets(recipe(...listed));
        const together = checkAllDiets(recipe(listed.join(between)));
        const hidden = DIET_SUBJECTS.filter(
          (subject) =>
            apart[subject].verdict === 'contains' && together[subject].verdict === 'none-found',
        );
        expect(hidden).toEqual([]);
      }),
      settings,
    );
  });

  it('finds every kind and ingredient of a food', () => {
    fc.assert(
      fc.property(food, (id) => {
        for (const source of foodSources(id))
          expect(checkFood(recipe(foodName(id, 'en')), source, 'en').verdict).toBe('contains');
      }),
      settings,
    );
  });
});
