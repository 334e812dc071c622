import { describe, expect, it } from 'vitest';
import { accountSchema } from '../account';
import { readSettings, versionSettings } from '../config';
import { importRecipes } from '../cookbook';
import { messageSchema } from '../message';
import { listNotifications } from '../notification';
import { recipeContentSchema } from '../recipe';
import { blankRecipe } from '../recipe-edit';
import { APP_VERSION, callablePath, isOlderVersion, readCallablePath, readKnown } from '.';

const LIKE = {
  id: 'like',
  kind: 'like',
  postId: 'post',
  commentId: null,
  subjectId: null,
  values: {},
  count: 1,
  createdAt: 1,
  actors: [],
  followedBack: false,
  excerpt: '',
  commentKind: null,
  thumbPath: null,
  unread: true,
};
const LINE = { id: 'leek', heading: false, text: '1 leek' };
const RECIPE = { ...blankRecipe('en'), title: 'Soup', ingredients: [LINE], steps: [] };

describe('an answer from a newer server', () => {
  it('loses only the rows of an unknown kind or shape, and keeps its cursor', () => {
    const items = [
      { ...LIKE, kind: 'cook-along' },
      { ...LIKE, commentKind: 'poll', values: { guests: ['ana'], coins: 2 }, flair: 'new' },
      { id: 'digest', rows: [] },
      null,
    ];
    expect(readKnown(listNotifications.output, { items, next: 'more' })).toEqual({
      value: { items: [{ ...LIKE, values: { coins: 2 } }], next: 'more' },
      whole: false,
    });
    expect(readKnown(listNotifications.output, { items: [LIKE], next: null }).whole).toBe(true);
  });

  it('shows a recipe, a message and an account without the values that are unknown', () => {
    const newer = { language: 'pt', cuisine: 'lunar', diets: ['raw', 'vegan'] };
    expect(readKnown(recipeContentSchema, { ...RECIPE, ...newer }).value).toEqual({
      ...RECIPE,
      language: null,
      diets: ['vegan'],
    });
    const message = { id: 'a', senderId: 'b', text: 'Look', photoPath: null, createdAt: 1 };
    const subject = { type: 'menu', id: 'c' };
    expect(readKnown(messageSchema, { ...message, subject }).value.subject).toBeNull();
    const account = {
      birthDate: '1990-05-17',
      language: 'pt',
      theme: 'sepia',
      interests: ['lunar', 'thai'],
      defaultVisibility: 'club',
      suspendedFor: 'fraud',
    };
    expect(readKnown(accountSchema, account).value).toMatchObject({
      language: 'en',
      theme: 'system',
      interests: ['thai'],
      defaultVisibility: 'friends',
      suspendedFor: 'other',
    });
    expect(accountSchema.safeParse({ ...account, interests: [] }).success).toBe(false);
  });

  it('is never a recipe that lacks an ingredient, or outcomes that have slipped a place', () => {
    const ingredients = [LINE, { id: 'stock', recipeId: 'other' }];
    expect(() => readKnown(recipeContentSchema, { ...RECIPE, ingredients })).toThrow();
    const outcomes = [{ outcome: 'queued' }, { outcome: 'refused', code: 'x' }];
    expect(() => readKnown(importRecipes.output, outcomes)).toThrow();
  });
});

describe('an app’s version', () => {
  it('is in a request’s path, unless it is the first', () => {
    expect(readCallablePath(callablePath('getFeed'))).toEqual({
      name: 'getFeed',
      appVersion: APP_VERSION,
    });
    expect(readCallablePath('/getFeed')).toEqual({ name: 'getFeed', appVersion: '0.1.0' });
  });

  it('is compared by number', () => {
    const than = ['0.10.0', '0.9.1', '1.0.0', '0.9.0', '0.8.11'];
    expect(than.map((other) => isOlderVersion('0.9.0', other))).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  it('cannot be shut out by its own server', () => {
    const oldest = (version) => readSettings(versionSettings, { OLDEST_APP_VERSION: version });
    expect(oldest('')).toEqual({ OLDEST_APP_VERSION: '0.1.0' });
    expect(() => oldest('99.0.0')).toThrow(`must be ${APP_VERSION} or lower`);
    expect(() => oldest('two')).toThrow('must look like');
  });
});
