import { beforeAll, describe, expect, it } from 'vitest';
import {
  COMMON_PANTRY,
  creatorDocument,
  filterToDrop,
  loadDictionary,
  readChips,
  readSearchLink,
  readStoredSearch,
  reworded,
  searchAll,
  SearchIndex,
  searchQuerySchema,
  storedSearch,
  suggest,
  suggestFoods,
  undoChip,
} from '.';
import { foodById } from '../food';
import { dish, everything, searchFor, titlesFound } from './kitchen.test-kit';

beforeAll(loadDictionary);

const filtersIn = (text, language = 'en') =>
  readChips({ text, language, literals: [] }).map(({ filter }) => `${filter.kind} ${filter.value}`);

describe('typed filters', () => {
  it.each([
    ['en', 'vegan thai noodles without peanuts under 30 min'],
    ['es', 'fideos veganos tailandeses sin cacahuetes en menos de 30 minutos'],
    ['fr', 'nouilles véganes thaïlandaises sans cacahuètes en moins de 30 min'],
    ['ar', 'نودلز نباتي صرف تايلاندي بدون فول سوداني في أقل من ٣٠ دقيقة'],
  ])('reads them in %s', (language, text) => {
    expect(filtersIn(text, language)).toEqual([
      'diet vegan',
      'cuisine thai',
      'without peanut',
      'time 30',
    ]);
    const thai = { cuisine: 'thai', totalMinutes: 20 };
    const dishes = [
      dish('Right', ['rice noodles'], thai),
      dish('Slow', ['rice noodles'], { ...thai, totalMinutes: 31 }),
      dish('Nutty', ['rice noodles', 'peanut butter'], thai),
      dish('Fishy', ['rice noodles', 'fish sauce'], thai),
      dish('Korean', ['rice noodles'], { ...thai, cuisine: 'korean' }),
    ];
    expect(titlesFound(dishes, { text, language })).toEqual(['Right']);
  });

  it.each([
    ['@cook_a soup #Weeknight', ['handle cook_a', 'hashtag weeknight']],
    ['stew without leeks, carrots or celery', ['without leek', 'without carrot', 'without celery']],
    ['soup in half an hour', ['time 30']],
    ['soup 20min', ['time 20']],
    ['soup with out leeks', ['without leek']],
    ['lamb -mint', ['without mint']],
    ['cake without lactose', ['diet dairy-free']],
    ['no-knead bread', []],
    ['turkey with swiss chard and kosher salt', []],
  ])('reads "%s"', (text, filters) => expect(filtersIn(text)).toEqual(filters));

  it('searches for the words of a chip that was undone', () => {
    const query = searchQuerySchema.parse({ text: 'greek bowl' });
    const dishes = [dish('Rice bowl', [], { description: 'From a Greek friend' })];
    expect(titlesFound(dishes, query)).toEqual([]);
    expect(titlesFound(dishes, undoChip(query, readChips(query)[0]))).toEqual(['Rice bowl']);
  });

  it.each([
    'Chicken Kiev',
    'No-knead bread',
    'French toast',
    '5 minute fudge',
    'Cake without leeks',
  ])('puts "%s" first when it is typed in full', (title) => {
    const rival = dish(`Best ${title}`, ['chicken', 'bread'], { cuisine: 'french', saves: 99 });
    const named = dish(title, ['1 tsp flour'], { totalMinutes: 60 });
    expect(titlesFound([rival, named], title.toLowerCase())[0]).toBe(title);
  });

  it('leaves out all dairy, which is no single food', () => {
    const dishes = [dish('A', ['butter']), dish('B', ['feta']), dish('C', ['leek'])];
    expect(titlesFound(dishes, { without: ['dairy'] })).toEqual(['C']);
  });

  it.each([
    { text: 'a'.repeat(201) },
    { ingredients: Array(11).fill('egg'), without: Array(10).fill('leek') },
    { pantry: Array(201).fill('egg') },
  ])('refuses a query past a limit (%#)', (query) => {
    expect(() => titlesFound([], query)).toThrow(/too-/);
  });
});

describe('typos', () => {
  const index = new SearchIndex([
    dish('Chicken soup', ['mushrooms']),
    dish('Beef and bean stew', ['beef']),
  ]);
  const ask = (query) => searchAll(index, query, everything);

  it.each(['chiken', 'chikcen', 'chickken'])('corrects "%s", and says so', (typo) => {
    expect(ask({ text: `${typo} soup` })).toMatchObject({
      documents: [{ title: 'Chicken soup' }],
      correction: { text: 'chicken soup', changes: [{ from: typo, to: 'chicken' }] },
    });
    expect(ask({ text: `${typo} soup`, correctTypos: false }).documents).toEqual([]);
  });

  it.each(['beet', 'beer', 'bear', 'sour', 'soap', 'stem'])('never corrects "%s"', (text) => {
    expect(ask({ text })).toMatchObject({ documents: [], correction: null });
  });

  it.each([
    ['en', 'thicken', 'chicken'],
    ['en', 'mutter', 'butter'],
    ['en', 'lingers', 'gingers'],
    ['es', 'rollo', 'pollo'],
    ['es', 'tomaste', 'tomate'],
    ['fr', 'boulet', 'poulet'],
    ['fr', 'moisson', 'poisson'],
    ['ar', 'زجاج', 'دجاج'],
  ])('leaves the real word alone in %s: "%s" is not "%s"', (language, text, food) => {
    const found = searchAll(new SearchIndex([dish(food, [food])]), { text, language }, everything);
    expect(found).toMatchObject({ documents: [], correction: null });
  });

  it.each([
    ['thicken soup', 'chicken soup'],
    ['quince soup', undefined],
  ])('offers other words for "%s"', (text, offered) => {
    const query = searchQuerySchema.parse({ text });
    expect(reworded({ index, allowed: everything }, query)?.text).toBe(offered);
  });

  it.each([{ text: 'without mushroms' }, { without: ['mushrom'] }])(
    'corrects an exclusion: %j',
    (query) => {
      expect(ask(query)).toMatchObject({
        documents: [{ title: 'Beef and bean stew' }],
        correction: { changes: [{}] },
      });
    },
  );

  it.each(['chicken without nushrooms', 'chicken without qqqq without nushrooms'])(
    'corrects an exclusion even if that leaves nothing: "%s"',
    (text) => {
      expect(ask({ text })).toMatchObject({
        documents: [],
        correction: { changes: [{ from: 'nushrooms' }] },
      });
    },
  );

  it('matches the start of a word, and suggests a mistyped food', () => {
    expect(ask({ text: 'chicken so' })).toMatchObject({ documents: [{}], correction: null });
    expect(suggestFoods('mushrom', 'en')).toEqual(['mushroom']);
  });
});

describe('the pantry', () => {
  it('puts the fewest missing first and names them, counting no staple or option', () => {
    const index = new SearchIndex([
      dish('Quiche', ['3 eggs', '100 g bacon', '2 zorbles']),
      dish('Omelette', ['2 eggs', 'salt', 'chives (optional)', 'Optional:', 'ham']),
      dish('Frittata', ['4 eggs', 'feta or cheddar', '1 leek']),
      dish('Salad', ['1 lettuce']),
    ]);
    const { documents, explain } = searchAll(index, { pantry: ['huevos', 'cheddar'] }, everything);
    expect(
      documents.map((one) => [one.title, ...explain(one).missing.map(({ name }) => name)]),
    ).toEqual([['Omelette'], ['Frittata', 'leek'], ['Quiche', 'zorbles', 'bacon']]);
  });

  it('counts each need once, however long the recipe and however the pantry spells it', () => {
    const lines = Array.from({ length: 40 }, (_, at) => `zorble${at}`);
    const index = new SearchIndex([
      dish('Long', [...lines, 'feta or cheddar', 'leek']),
      dish('Short', ['broccoli']),
    ]);
    const pantry = [...lines, 'feta', 'cheddar', 'brocolli'];
    const { documents, explain } = searchAll(index, { pantry }, everything);
    expect(documents.map((one) => [one.title, explain(one).missing.length])).toEqual([
      ['Short', 0],
      ['Long', 1],
    ]);
  });

  it('offers only foods that exist and can be missing', () => {
    expect(COMMON_PANTRY.filter((id) => foodById(id)?.staple !== false)).toEqual([]);
  });
});

describe('creators and suggestions', () => {
  const cook = (handle, displayName, followerCount = 0) =>
    creatorDocument({ id: handle, handle, displayName, followerCount, bio: '' });
  const index = new SearchIndex([
    cook('ana', 'Ana Ruiz'),
    cook('ana_bakes', 'Ana', 5000),
    cook('noor', 'نور الهدى'),
    dish('Leek soup', ['2 leeks'], { authorId: 'ana', hashtags: ['lean'] }),
    dish('Lentil soup', ['lentils'], { authorId: 'noor', cuisine: 'lebanese', totalMinutes: 50 }),
  ]);
  const creators = (text) =>
    searchFor(index, { text })
      .hits('creators')
      .map(({ document }) => document.id);

  it('finds them by handle, the exact one first, by name, and by what they cook', () => {
    expect(creators('@ana')).toEqual(['ana', 'ana_bakes']);
    expect(creators('ruiz')).toEqual(['ana']);
    expect(creators('هدى')).toEqual(['noor']);
    expect(creators('middle eastern')).toEqual(['noor']);
    expect(searchAll(index, { text: '@noor soup' }, everything).documents).toMatchObject([
      { title: 'Lentil soup' },
    ]);
  });

  it('suggests some of each kind, and only what has results', () => {
    const suggestions = suggest(index, { text: 'le' }, everything);
    expect([...new Set(suggestions.map(({ kind }) => kind))]).toEqual([
      'cuisine',
      'food',
      'hashtag',
      'title',
    ]);
    for (const { text } of suggestions)
      expect(searchAll(index, { text }, everything).documents).not.toEqual([]);
  });

  it('names the filter to drop, and never the avoid list', () => {
    const query = { text: 'lentil soup under 20 min', cuisines: ['lebanese'] };
    expect(filterToDrop(index, query, everything)).toMatchObject({
      filter: { kind: 'time' },
      query: { text: 'lentil soup' },
    });
    expect(filterToDrop(index, { ...query, avoid: { foods: ['lentil'] } }, everything)).toBeNull();
  });
});

describe('links', () => {
  it('repeats a search, without the private lists', () => {
    const link = readSearchLink({
      text: '100% & #rye, é',
      with: 'egg,leek',
      match: 'any',
      minutes: '30',
      pantry: '1',
    });
    expect(link.query).toMatchObject({ ingredients: ['egg', 'leek'], maxMinutes: 30 });
    const mine = {
      ...link.query,
      pantry: ['ham'],
      avoid: { foods: ['peanut'], allergens: [], diets: [] },
    };
    expect(readStoredSearch(storedSearch({ ...link, query: mine }))).toEqual(link);
  });

  it.each([{ diet: 'nutfree' }, { minutes: 'soon' }, { group: 'all' }])('refuses %j', (params) => {
    expect(readSearchLink(params)).toBeNull();
  });
});
