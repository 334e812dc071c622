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

  it.each([
    { v: 2 },
    { extra: 1 },
    { title: 3 },
    { language: 'xx' },
    { text: ['4 eggs'] },
    { servings: 13 },
    { times: 0 },
    { marks: { 0: 'lost' } },
    { marks: { eggs: 'bought' } },
  ])('refuses %j', async (fault) => {
    await expectDenied(setDoc(doc(me, LIST, uniqueId()), { ...ENTRY, ...fault }));
  });
});
