import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

const myId = uniqueId();
const me = clientOf(myId);
const LIST = `accounts/${myId}/shopping`;
const ENTRY = {
  v: 1,
  title: 'Flan',
  language: null,
  text: '4 eggs\n1 l milk',
  servings: 4,
  times: 1.5,
  marks: {},
};

const tick = (client, id, line) =>
  setDoc(doc(client, LIST, id), { v: 1, marks: { [line]: 'bought' } }, { merge: true });

describe('the shopping list', () => {
  it('lets its owner add, tick from two devices, list and delete', async () => {
    await expectAllowed(setDoc(doc(me, LIST, 'flan'), ENTRY));
    await Promise.all([tick(me, 'flan', 0), tick(clientOf(myId), 'flan', 199)]);
    expect((await getDoc(doc(me, LIST, 'flan'))).data()).toEqual({
      ...ENTRY,
      marks: { 0: 'bought', 199: 'bought' },
    });
    await expectAllowed(getDocs(collection(me, LIST)));
    await expectAllowed(deleteDoc(doc(me, LIST, 'flan')));
    await expectAllowed(tick(me, 'flan', 1));
  });

  it('merges the amounts that two devices tick, and takes a change to a deleted entry', async () => {
    const merge = (client, fields) =>
      setDoc(
        doc(client, LIST, 'cake'),
        { v: 1, marks: { none: 'needed' }, ...fields },
        { merge: true },
      );
    const bought = (text) => ({ round: 0, text, times: 1.5, mark: 'bought' });
    const { marks, ...recipe } = ENTRY;
    const listed = {
      ...recipe,
      lineIds: ['a', 'b'],
      recipeVersion: 5,
      round: 0,
      picked: { _all: 0 },
    };
    await expectAllowed(merge(me, listed));
    await Promise.all([
      merge(me, { ticks: { k1: bought('4 eggs') }, finished: { at: 9, state: 'abc' } }),
      merge(clientOf(myId), { ticks: { k2: bought('1 l milk') }, times: 2 }),
    ]);
    expect((await getDoc(doc(me, LIST, 'cake'))).data()).toMatchObject({
      times: 2,
      ticks: { k1: bought('4 eggs'), k2: bought('1 l milk') },
    });
    await expectAllowed(deleteDoc(doc(me, LIST, 'cake')));
    await expectAllowed(merge(me, { ticks: { k1: null }, finished: null }));
  });

  it('is closed to everyone else', async () => {
    await setDoc(doc(me, LIST, 'soup'), ENTRY);
    const stranger = clientOf(uniqueId());
    await expectDenied(getDocs(collection(stranger, LIST)));
    await expectDenied(tick(stranger, 'soup', 0));
    await expectDenied(deleteDoc(doc(stranger, LIST, 'soup')));
  });

  it.each([
    { v: 2 },
    { extra: 1 },
    { title: 3 },
    { language: 'xx' },
    { text: ['4 eggs'] },
    { servings: 13 },
    { times: 0 },
    { round: 'next' },
    { lineIds: 'a' },
    { recipeVersion: 'new' },
    { picked: ['a'] },
    { ticks: 'all' },
    { finished: { at: 1, state: 'abc', by: 'me' } },
    { marks: { 0: 'lost' } },
    { marks: { eggs: 'bought' } },
  ])('refuses %j', async (fault) => {
    await expectDenied(setDoc(doc(me, LIST, uniqueId()), { ...ENTRY, ...fault }));
  });
});
