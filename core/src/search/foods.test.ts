import { describe, expect, it } from 'vitest';
import {
  avoidedExclusions,
  findingsOf,
  ingredientsTyped,
  searchAll,
  SearchIndex,
  suggest,
  suggestFoods,
} from '.';
import { dish, everything, searchFor, titlesFound } from './kitchen.test-kit';

describe('letters', () => {
  it.each(['NFC', 'NFD'])('ignores case and accents in a title written as %s', (form) => {
    const title = 'Purée de céleri'.normalize(form);
    for (const text of ['puree celeri', 'PURÉE', 'PURÉE'.normalize('NFD')]) {
      expect(titlesFound([dish(title), dish('Soupe')], text)).toEqual([title]);
    }
  });

  it('ignores Arabic vowels, spelling variants and the article', () => {
    const dishes = [dish('أَرُزّ بالحليب'), dish('حلوى التمر')];
    expect(titlesFound(dishes, 'ارز')).toEqual(['أَرُزّ بالحليب']);
    expect(titlesFound(dishes, 'الحليب')).toEqual(['أَرُزّ بالحليب']);
    expect(titlesFound(dishes, 'حلوي')).toEqual(['حلوى التمر']);
    expect(titlesFound(dishes, 'تمر')).toEqual(['حلوى التمر']);
  });

  it('finds words in text without spaces', () => {
    const dishes = [dish('家常番茄炒蛋做法'), dish('糖'), dish('汤')];
    expect(titlesFound(dishes, '番茄')).toEqual(['家常番茄炒蛋做法']);
    expect(titlesFound(dishes, '番茄炒蛋')).toEqual(['家常番茄炒蛋做法']);
    expect(titlesFound(dishes, '牛肉')).toEqual([]);
    expect(titlesFound(dishes, '糖')).toEqual(['糖']);
  });

  it('finds nothing for punctuation alone', () => {
    expect(titlesFound([dish('Soup')], '(*')).toEqual([]);
  });
});

describe('foods', () => {
  it.each(['anchovy', 'anchovies'])('finds both forms by "%s", with one suggestion', (text) => {
    const dishes = [dish('A', ['1 anchovy']), dish('B', ['6 anchovies'])];
    expect(titlesFound(dishes, text).sort()).toEqual(['A', 'B']);
    expect(titlesFound(dishes, { ingredients: [text] })).toEqual(['A', 'B']);
    expect(suggest(new SearchIndex(dishes), { text }, everything)).toMatchObject([
      { kind: 'food', id: 'anchovy' },
    ]);
    expect(suggestFoods(text, 'en')[0]).toBe('anchovy');
  });

  it('tells egg from eggplant, and butter from butter beans', () => {
    const lines = ['2 eggs', '1 eggplant', '50 g butter', '1 can butter beans'];
    const dishes = lines.map((line, at) => dish(`No. ${at}`, [line]));
    for (const [food, title] of [
      ['egg', 'No. 0'],
      ['butter', 'No. 2'],
    ]) {
      expect(titlesFound(dishes, { ingredients: [food] })).toEqual([title]);
      expect(titlesFound(dishes, food)).toEqual([title]);
    }
  });

  it('leaves out every kind of an excluded food', () => {
    const dishes = [dish('A', ['shiitake']), dish('B', ['dried porcini']), dish('C', ['leek'])];
    expect(titlesFound(dishes, { without: ['mushroom'] })).toEqual(['C']);
    expect(titlesFound(dishes, 'without mushrooms')).toEqual(['C']);
  });

  it('finds a recipe as soon as it is added', () => {
    const index = new SearchIndex();
    expect(searchFor(index, { text: 'flaking' }).hits('recipes')).toEqual([]);
    index.put(dish('Pâté', ['150 g smoked mackerel, flaked']));
    expect(searchFor(index, { ingredients: ['mackerel'] }).hits('recipes')).toHaveLength(1);
    expect(searchFor(index, { text: 'flaking' }).hits('recipes')).toHaveLength(1);
  });

  it.each([
    ['ar', 'باذنجان'],
    ['es', 'berenjenas'],
    ['en', 'berenjena'],
    ['fr', 'aubergine'],
  ])('finds an English recipe in %s by "%s"', (language, text) => {
    const dishes = [dish('Moussaka', ['2 eggplants']), dish('Omelette', ['2 eggs'])];
    expect(titlesFound(dishes, { text, language })).toEqual(['Moussaka']);
  });

  it.each([
    ['fr', 'pain perdu', 'French Toast'],
    ['en', 'french toast with figs', 'Pain perdu aux figues'],
    ['fr', 'truite au four', 'Baked Trout'],
    ['es', 'mermelada de naranja', 'Orange jam'],
    ['ar', 'تيراميسو', 'Tiramisù'],
    ['es', 'café irlandés', 'Irish Coffee'],
    ['en', 'potpie', 'Chicken pot pie'],
    ['en', 'something healthy with leftover lentils', 'Lentil soup'],
  ])('finds a dish by other words: %s "%s"', (language, text, title) => {
    expect(titlesFound([dish(title), dish('Four seed bread')], { text, language })).toEqual([
      title,
    ]);
  });

  it('ranks first the title that has a translated food’s name', () => {
    const dishes = ['Brown sauce', 'Pepper sauce'].map((title) => dish(title, ['black pepper']));
    expect(titlesFound(dishes, { text: 'sauce au poivre', language: 'fr' })[0]).toBe(
      'Pepper sauce',
    );
  });

  it('matches an ingredient outside the vocabulary by its words, on one line', () => {
    const dishes = [dish('A', ['2 blue zorbles']), dish('B', ['1 zorble', 'blue cheese'])];
    expect(titlesFound(dishes, { ingredients: ['blue zorble'] })).toEqual(['A']);
    expect(
      searchAll(new SearchIndex(dishes), { without: ['blue zorble'] }, everything),
    ).toMatchObject({ documents: [], doubtful: [{ title: 'B' }] });
  });

  it('keeps a typed list as ids, and the rest as typed', () => {
    expect(ingredientsTyped('Huevos, zorbles،  ,huevo', 'es')).toEqual(['egg', 'zorbles']);
    expect(ingredientsTyped('peanuts and leeks, half and half', 'en')).toHaveLength(3);
  });
});

describe('diets and the avoid list', () => {
  const warningsOf = (text, avoid) =>
    findingsOf({ ingredients: [{ text }] }, avoidedExclusions(avoid, 'en'));
  const dishes = [
    dish('Tagged', ['1 leek'], { diets: ['vegan'] }),
    dish('Untagged', ['1 leek']),
    dish('Wrongly tagged', ['1 leek', '2 anchovies'], { diets: ['vegan'] }),
  ];

  it.each(['vegan', 'vegetarian'])('checks %s against the ingredients, and says how', (diet) => {
    const hits = searchFor(new SearchIndex(dishes), { diets: [diet] }).hits('recipes');
    expect(hits.map(({ document, explain }) => [document.title, explain().reasons])).toEqual([
      ['Tagged', [{ kind: 'diet', diet, basis: 'tagged' }]],
      ['Untagged', [{ kind: 'diet', diet, basis: 'none-found' }]],
    ]);
  });

  it('finds no gluten in gluten-free oats, and doubts plain oats', () => {
    const avoid = { foods: [], allergens: ['gluten'], diets: [] };
    const warnings = (text) => warningsOf(text, avoid);
    expect(warnings('80 g gluten-free oats')).toEqual([]);
    expect(warnings('80 g oats')).toMatchObject([
      { exclusion: { value: 'gluten' }, verdict: 'check-label' },
    ]);
    const oats = [dish('A', ['80 g gluten-free oats']), dish('B', ['80 g oats'])];
    expect(titlesFound(oats, { avoid })).toEqual(['A']);
  });

  it('avoids what a mistyped item stands for, in results and in warnings', () => {
    const avoid = { foods: ['peanutts'], allergens: [], diets: [] };
    expect(titlesFound([dish('A', ['peanuts']), dish('B', ['leek'])], { avoid })).toEqual(['B']);
    expect(warningsOf('peanuts', avoid)).toMatchObject([
      { exclusion: { value: 'peanut' }, verdict: 'contains' },
    ]);
  });

  it.each([{ foods: ['peanut'] }, { allergens: ['peanuts'] }])('avoids %j in a step', (avoid) => {
    const [topped, plain] = ['Top with peanuts.', 'Serve.'].map((text) =>
      dish(text, ['1 leek'], { steps: [{ text }] }),
    );
    expect(titlesFound([topped, plain], { avoid })).toEqual(['Serve.']);
  });

  it('holds the avoid list even against a title typed in full', () => {
    const satay = [dish('Satay', ['3 tbsp peanut butter'])];
    expect(titlesFound(satay, 'Satay')).toEqual(['Satay']);
    expect(titlesFound(satay, { text: 'Satay', avoid: { foods: ['peanut'] } })).toEqual([]);
  });
});
