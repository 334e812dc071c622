import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  adding,
  addingTyped,
  applyChanges,
  changesNothing,
  following,
  forgettingFinished,
  isListed,
  rescaling,
  undoing,
} from '../../shopping';
import { marking, removing } from '..';
import { itemsOf, listed, recipeOf, withRecipe } from './kit';

const DAY = 86_400_000;
const cake = recipeOf('cake', ['2 eggs', '100 g flour']);
const find = (entries, name, bought = false) =>
  itemsOf(entries).find((item) => item.name === name && item.bought === bought);

const add = (recipe) => (entries) => [
  adding(
    entries.find(({ id }) => id === recipe.id),
    recipe,
  ),
];
const tick = (name) => (entries) => marking(find(entries, name), 'bought');
const untick = (name) => (entries) => marking(find(entries, name, true), 'needed');
const remove = (name) => (entries) => removing([find(entries, name)], 0);
const clear = (entries) =>
  removing(
    itemsOf(entries).filter(({ bought }) => bought),
    0,
  );
const scale =
  (times) =>
  ([entry]) => [rescaling(entry, times)];
const correct =
  (lines, more = {}) =>
  ([entry]) =>
    following(entry, recipeOf('cake', lines, { updatedAt: 2, ...more }));
const after = (entries, ...actions) =>
  actions.reduce((list, act) => applyChanges(list, act(list)), entries);

describe('a listed recipe', () => {
  const start = withRecipe([], cake);
  it.each([
    ['is corrected', [correct(['5 eggs', '100 g flour'])], ['eggs: 5', 'flour: 100 g']],
    [
      'ignores an older version',
      [correct(['5 eggs'], { updatedAt: 0 })],
      ['eggs: 2', 'flour: 100 g'],
    ],
    [
      'keeps a tick through a correction',
      [tick('eggs'), correct(['1 leek', '5 eggs, beaten'])],
      ['✓ eggs: 2', 'eggs: 3', 'leek: 1'],
    ],
    ['gives no other food a tick', [tick('eggs'), correct(['2 pears'])], ['pears: 2']],
    [
      'keeps its chosen servings when its own change',
      [scale(2), correct(['4 eggs'], { servings: 8 })],
      ['eggs: 4'],
    ],
    [
      'asks for the extra when doubled',
      [tick('eggs'), scale(2)],
      ['✓ eggs: 2', 'eggs: 2', 'flour: 200 g'],
    ],
    [
      'has the extra ticked too',
      [tick('eggs'), scale(2), tick('eggs')],
      ['✓ eggs: 4', 'flour: 200 g'],
    ],
    [
      'has both unticked',
      [tick('eggs'), scale(2), tick('eggs'), untick('eggs')],
      ['eggs: 4', 'flour: 200 g'],
    ],
    [
      'keeps a tick when halved and back',
      [tick('eggs'), scale(0.5), scale(1)],
      ['✓ eggs: 2', 'flour: 100 g'],
    ],
    [
      'claims no more than was ticked',
      [scale(2), tick('eggs'), untick('eggs'), scale(1), tick('eggs'), scale(2)],
      ['✓ eggs: 2', 'eggs: 2', 'flour: 200 g'],
    ],
    [
      'brings back the extra of what was cleared',
      [tick('eggs'), clear, scale(2)],
      ['eggs: 2', 'flour: 200 g'],
    ],
    [
      'keeps the basket when the extra is removed',
      [tick('eggs'), scale(2), remove('eggs')],
      ['✓ eggs: 2', 'flour: 200 g'],
    ],
    [
      'keeps ticks when added again',
      [tick('eggs'), add({ ...cake, times: 1.5 })],
      ['✓ eggs: 2', 'eggs: 1', 'flour: 150 g'],
    ],
    [
      'hides nothing when added again',
      [remove('flour'), scale(2), tick('eggs'), clear, add({ ...cake, times: 1 })],
      ['✓ eggs: 2', 'flour: 100 g'],
    ],
    [
      'starts afresh once finished',
      [tick('eggs'), tick('flour'), clear, add(cake)],
      ['eggs: 2', 'flour: 100 g'],
    ],
    [
      'stays finished when corrected',
      [tick('eggs'), tick('flour'), clear, correct(['5 eggs'])],
      [],
    ],
    [
      'keeps its amounts and ticks when a pantry adds a line',
      [scale(2), tick('eggs'), add({ ...cake, onlyLineIds: ['i1'] })],
      ['✓ eggs: 4', 'flour: 200 g'],
    ],
  ])('%s', (_, actions, items) => {
    expect(listed(after(start, ...actions))).toEqual(items);
    const before = after(start, ...actions.slice(0, -1));
    const changes = actions.at(-1)(before);
    expect(listed(applyChanges(before, [...changes, ...undoing(before, changes)]))).toEqual(
      listed(before),
    );
  });

  it('is changed by nothing when added twice', () => {
    expect(changesNothing(start, add(cake)(start))).toBe(true);
    expect(changesNothing(start, add({ ...cake, times: 2 })(start))).toBe(false);
  });

  it('is deleted a week after it was finished', () => {
    const done = after(start, tick('eggs'), tick('flour'), clear);
    expect(forgettingFinished(done, DAY)).toEqual([]);
    expect(applyChanges(done, forgettingFinished(done, 8 * DAY))).toEqual([]);
  });

  it('leaves nothing of a tick that arrives after its deletion', () => {
    const late = applyChanges([], tick('eggs')(start));
    expect(listed(late)).toEqual([]);
    expect(listed(after(late, add(cake)))).toEqual(['eggs: 2', 'flour: 100 g']);
  });
});

it('lists only the lines that a pantry lacks, and follows their corrections', () => {
  const lacking = withRecipe([], { ...cake, onlyLineIds: ['i0'] });
  expect(listed(lacking)).toEqual(['eggs: 2']);
  expect(listed(after(lacking, correct(['5 eggs', '90 g flour'])))).toEqual(['eggs: 5']);
  const both = after(lacking, tick('eggs'), add({ ...cake, onlyLineIds: ['i1'] }));
  expect(listed(both)).toEqual(['✓ eggs: 2', 'flour: 100 g']);
});

describe('a list from release 0.1', () => {
  const fields = { id: 'cake', title: 'Cake', language: 'en', servings: 4, times: 1 };
  const text = '2 eggs\n100 g flour\n1 leek\n50 g butter\n20 g butter';
  const earlier = applyChanges(
    [],
    [
      { id: 'cake', entry: { ...fields, text, marks: { 0: 'bought', 2: 'removed', 3: 'bought' } } },
      { id: 'cake', line: 1, mark: 'bought' },
    ],
  );

  it('keeps its marks', () => {
    expect(listed(earlier)).toEqual([
      '✓ butter: 50 g',
      'butter: 20 g',
      '✓ eggs: 2',
      '✓ flour: 100 g',
    ]);
  });

  it('keeps them through unticking another, new servings and a correction', () => {
    expect(
      listed(after(earlier, untick('flour'), scale(2), correct(['100 g flour', '3 eggs']))),
    ).toEqual(['✓ eggs: 2', 'eggs: 4', 'flour: 200 g']);
  });

  it('does not turn what a pantry lacked into the whole recipe', () => {
    const names = applyChanges(
      [],
      [{ id: 'cake', entry: { ...fields, servings: null, text: 'egg', marks: {} } }],
    );
    expect(listed(after(names, correct(['2 eggs', '100 g flour'])))).toEqual(['egg']);
  });
});

it('loses no edit or tick of two devices that were offline', () => {
  const FOODS = ['flour', 'sugar', 'butter', 'rice'];
  const place = {
    device: fc.nat(1),
    recipe: fc.nat(2),
    food: fc.nat(3),
    size: fc.integer({ min: 1, max: 3 }),
  };
  const kind = fc.constantFrom(
    'tick',
    'tick',
    'tick',
    'clear',
    'scale',
    'add',
    'cart',
    'type',
    'correct',
  );
  const action = fc.record({ ...place, kind });

  fc.assert(
    fc.property(
      fc.array(action, { maxLength: 14, size: 'max' }),
      fc.infiniteStream(fc.nat(1)),
      (actions, turns) => {
        // Each recipe has foods of its own, so that an item tells which entry it came from.
        const nameOf = (recipe, food) => `${['red', 'green', 'blue'][recipe]} ${FOODS[food]}`;
        const version = (recipe, grams, updatedAt) =>
          recipeOf(
            `r${recipe}`,
            FOODS.map((_, food) => `${grams} g ${nameOf(recipe, food)}`),
            { updatedAt },
          );
        const recipes = [0, 1, 2].map((recipe) => version(recipe, 10, 1));
        const server = recipes.slice(0, 2).reduce(withRecipe, []);
        const devices = [0, 1].map(() => ({ list: server, outbox: [], times: {} }));
        const ticked = new Map();
        const wanted = new Set();

        actions.forEach(({ device: number, recipe, food, size, kind }, at) => {
          const device = devices[number];
          const { list } = device;
          const entry = list.find(({ id }) => id === `r${recipe}`);
          const name = nameOf(recipe, food);
          const item = find(list, name);
          let changes = [];
          if (kind === 'type') {
            changes = [addingTyped(`t${at}`, `note ${'x'.repeat(at + 1)}`, 'en')];
            wanted.add(`note ${'x'.repeat(at + 1)}`);
          } else if (kind === 'clear') changes = clear(list);
          else if (kind === 'tick' && item) {
            changes = marking(item, 'bought');
            ticked.set(name, Math.max(ticked.get(name) ?? 0, parseInt(item.lines[0].text)));
          } else if (entry && !isListed(entry)) return;
          else if (kind === 'correct') {
            recipes[recipe] = version(recipe, 10 * size, at + 2);
            changes = entry ? following(entry, recipes[recipe]) : [];
          } else if (kind === 'cart') {
            changes = add({ ...recipes[recipe], onlyLineIds: [`i${food}`] })(list);
            wanted.add(name);
          } else if (kind === 'add' || (kind === 'scale' && entry)) {
            changes =
              kind === 'add'
                ? add({ ...recipes[recipe], times: size })(list)
                : [rescaling(entry, size)];
            device.times[recipe] = size;
            if (kind === 'add') FOODS.forEach((_, each) => wanted.add(nameOf(recipe, each)));
          }
          device.outbox.push(...changes);
          device.list = applyChanges(list, changes);
        });

        // Each outbox arrives in order, the two mixed, and a write whose answer is lost arrives twice.
        const arrived = [];
        for (const turn of turns) {
          const change = devices[turn].outbox.shift() ?? devices[1 - turn].outbox.shift();
          if (!change) break;
          arrived.push(...(turn ? [change] : [change, change]));
        }
        const merged = applyChanges(server, arrived);
        const final = applyChanges(
          merged,
          merged.flatMap((entry) =>
            entry.title ? following(entry, recipes[Number(entry.id[1])]) : [],
          ),
        );

        recipes.forEach(({ id, ingredients }, recipe) => {
          const entry = final.find((other) => other.id === id);
          if (!entry) return;
          const chosen = devices.flatMap(({ times }) => times[recipe] ?? []);
          expect(chosen.length > 0 ? chosen : [1]).toContain(entry.times);
          const grams = parseInt(isListed(entry) ? ingredients[0].text : entry.text) * entry.times;
          FOODS.forEach((_, food) => {
            const name = nameOf(recipe, food);
            const isOnList = recipe < 2 || wanted.has(name);
            const left = isOnList ? Math.max(0, grams - (ticked.get(name) ?? 0)) : 0;
            expect(parseInt(find(final, name)?.amount ?? 0), name).toBe(left);
          });
        });
        for (const name of wanted)
          if (name.startsWith('note')) expect(find(final, name)).toBeDefined();
      },
    ),
    { seed: 15, numRuns: 300 },
  );
});
