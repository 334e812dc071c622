import { describe, expect, it } from 'vitest';
import {
  blankRecipe,
  caughtUp,
  draftOfValues,
  savedRecipe,
  valuesOf,
  valuesWithOther,
} from '../recipe-edit';
import { applyEdit, editOf, photosInUse, withOtherVersion } from '.';

/** "a b=2" is the line a with its first text, then the line b reading "2". */
const lines = (list: string) =>
  list.split(' ').map((line) => {
    const [id, text = id] = line.split('=');
    return { id, heading: false, text };
  });
const written = ({ ingredients }) =>
  ingredients.map(({ id, text }) => (id === text ? id : `${id}=${text}`)).join(' ');

const STEP = { id: 's', heading: false, text: 'Stir.', timerSec: null, videoSec: null };
const BASE = { ...blankRecipe('en'), title: 'Soup', ingredients: lines('a b c d'), steps: [STEP] };
const photo = (letter: string) => `cook/${letter.repeat(32)}.jpg`;

let edits = 0;
const edit = (changes, base = BASE) => editOf(`edit-${edits++}`, base, { ...base, ...changes });
const after = (...all) => all.reduce(applyEdit, { content: BASE, conflicts: [] });

describe('lines', () => {
  it.each([
    ['changes to different lines', 'a=1 b c d', 'a b c d=2', 'a=1 b c d=2'],
    ['the same change', 'a=1 b c d', 'a=1 b c d', 'a=1 b c d'],
    ['additions in different places', 'x a b c d', 'a b y c d', 'x a b y c d'],
    ['additions in one place', 'a b c d x1 x2', 'a b c d y1 y2', 'a b c d x1 x2 y1 y2'],
    ['removals', 'a c d', 'a d', 'a d'],
    ['an addition after a removed line', 'a c d', 'a b x c d', 'a x c d'],
    ['a move and a change of one line', 'd a b c', 'a b c d=2', 'd=2 a b c'],
    ['a change and a move of one line', 'a b c d=2', 'd a b c', 'd=2 a b c'],
    ['two moves', 'b a c d', 'a b d c', 'b a d c'],
    ['an addition at the end and a move of the end', 'd a b c', 'a b c d x', 'd a b c x'],
    ['a removal and a move of one line', 'a b c', 'd a b c', 'a b c'],
  ])('merges %s', (_, first, second, expected) => {
    const { content, conflicts } = after(
      edit({ ingredients: lines(first) }),
      edit({ ingredients: lines(second) }),
    );
    expect([written(content), conflicts]).toEqual([expected, []]);
  });

  it.each([
    ['both changed', 'a b=1 c d', 'a b=2 c d', 'a b=2 c d', 'a b=1 c d'],
    ['one removed and then the other changed', 'a c d', 'a b=2 c d', 'a b=2 c d', 'a c d'],
    ['one changed and then the other removed', 'a b=1 c d', 'a c d', 'a b=1 c d', 'a c d'],
  ])('offers both versions of a line that %s', (_, first, second, now, other) => {
    const { content, conflicts } = after(
      edit({ ingredients: lines(first) }),
      edit({ ingredients: lines(second) }),
    );
    expect(written(content)).toBe(now);
    expect(conflicts.map((one) => written(withOtherVersion(content, one)))).toEqual([other]);
  });

  it('keeps one device’s timer and the other’s wording of a step', () => {
    expect(
      after(
        edit({ steps: [{ ...STEP, timerSec: 60 }] }),
        edit({ steps: [{ ...STEP, text: 'Beat.' }] }),
      ),
    ).toMatchObject({ content: { steps: [{ text: 'Beat.', timerSec: 60 }] }, conflicts: [] });
  });
});

describe('fields', () => {
  it('merges different fields, and diets one by one', () => {
    expect(
      after(edit({ title: 'Broth', diets: ['vegan'] }), edit({ servings: 2, diets: ['halal'] })),
    ).toMatchObject({
      content: { title: 'Broth', servings: 2, diets: ['vegan', 'halal'] },
      conflicts: [],
    });
  });

  it('never makes one yield of two', () => {
    const { content, conflicts } = after(edit({ servings: 2 }), edit({ yieldText: '3 jars' }));
    expect(content).toMatchObject({ servings: null, yieldText: '3 jars' });
    expect(conflicts).toMatchObject([{ part: 'yield', other: { servings: 2, yieldText: null } }]);
  });

  it('keeps both photos until one is chosen', () => {
    const merged = after(edit({ photoPath: photo('a') }), edit({ photoPath: photo('b') }));
    expect(photosInUse(merged)).toEqual([photo('b'), photo('a')]);
    const choice = { ...edit({}, merged.content), decidedIds: [merged.conflicts[0].id] };
    expect(photosInUse(applyEdit(merged, choice))).toEqual([photo('b')]);
  });

  it('leaves what an older app could not read, or does not name', () => {
    const newer = { cuisine: 'thai', moreCuisines: ['french'], diets: ['vegan'] };
    const stored = { content: { ...BASE, ...newer }, conflicts: [] };
    expect(applyEdit(stored, edit({ title: 'Broth', diets: ['halal'] }))).toMatchObject({
      content: { ...newer, title: 'Broth', diets: ['vegan', 'halal'] },
      conflicts: [],
    });
    expect(applyEdit(stored, editOf('whole', null, { ...BASE, cuisine: 'greek' }))).toMatchObject({
      content: { cuisine: 'greek', moreCuisines: ['french'], diets: [] },
      conflicts: [],
    });
  });

  it('offers only the latest version from each device', () => {
    const [first, second] = [edit({ title: 'Broth' }), edit({ title: 'Stew' })];
    const again = edit({ title: 'Clear broth' }, { ...BASE, title: 'Broth' });
    expect(after(first, second, again)).toMatchObject({
      content: { title: 'Clear broth' },
      conflicts: [{ other: { title: 'Stew' } }],
    });
  });

  it('brings back a recipe that was deleted meanwhile, without its deleted photo', () => {
    const pictured = { ...BASE, photoPath: photo('a') };
    expect(applyEdit(null, edit({ title: 'Broth' }, pictured)).content).toEqual({
      ...BASE,
      title: 'Broth',
    });
  });
});

describe('on the server', () => {
  const stored = { content: BASE, conflicts: [] };
  const butter = [...BASE.ingredients, { id: 'x', heading: false, text: '50 g butter' }];

  it('takes off a diet that the other device’s line rules out, and says so', () => {
    const both = [edit({ ingredients: butter }), edit({ diets: ['vegan', 'vegetarian'] })];
    for (const order of [both, [...both].reverse()]) {
      expect(savedRecipe(stored, order, 'cook')).toMatchObject({
        content: { diets: ['vegetarian'], ingredients: butter },
        conflicts: [{ part: 'diets', other: { diets: ['vegan'] } }],
      });
    }
  });

  it('refuses lists that together pass the limit, and another person’s photo as a version', () => {
    const many = (name) => lines(Array.from({ length: 120 }, (_, at) => name + at).join(' '));
    const both = [edit({ ingredients: many('x') }), edit({ ingredients: many('y') })];
    expect(() => savedRecipe(stored, both, 'cook')).toThrow('invalid-input');
    const undecided = [{ id: 'x', part: 'photo', lineId: null, other: { photoPath: photo('a') } }];
    expect(() => savedRecipe(stored, [{ ...edit({}), undecided }], 'other')).toThrow('not-allowed');
  });
});

describe('a draft', () => {
  const base = { ...BASE, createdAt: 1, updatedAt: 1 };
  const typed = { ...valuesOf({ ...BASE, ingredients: lines('a=1 b=1 c d') }), time: 'soonish' };
  const corrected = { ...base, title: 'Broth', ingredients: lines('a b=2 c d=2'), updatedAt: 2 };
  const texts = ({ ingredients }) => ingredients.map(({ text }) => text).join(' ');

  it('takes up a correction, keeps what cannot yet be read, and offers a choice', () => {
    const draft = caughtUp({ base, values: typed, conflicts: [] }, corrected);
    expect(draft).toMatchObject({ base: corrected, values: { title: 'Broth', time: 'soonish' } });
    expect(texts(draft.values)).toBe('1 1 c 2');
    expect(draft.conflicts.map((one) => texts(valuesWithOther(draft, one)))).toEqual(['1 2 c 2']);
    expect(caughtUp(draft, base)).toBe(draft);
  });

  it('of version 1 opens as it was, and asks about each difference if the recipe was edited', () => {
    expect(draftOfValues(typed, base)).toEqual({ base, values: typed, conflicts: [] });
    const { values, conflicts } = draftOfValues(typed, corrected);
    expect(texts(values)).toBe('1 1 c d');
    expect(conflicts.map(({ part, lineId }) => lineId ?? part)).toEqual(['title', 'a', 'b', 'd']);
  });
});
