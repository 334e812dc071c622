import { COOKBOOK_LIMITS } from '@cooking/core/cookbook';
import {
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

let myId, otherId, me, other;

beforeEach(async () => {
  [myId, otherId] = [uniqueId(), uniqueId()];
  [me, other] = [myId, otherId].map(clientOf);
  await arrange({ [`profiles/${myId}`]: { v: 1 }, [`profiles/${otherId}`]: { v: 1 } });
});

const merge = (client, path, fields) =>
  setDoc(doc(client, path), { v: 1, updatedAt: serverTimestamp(), ...fields }, { merge: true });
const newest = (documents) => getDocs(query(documents, orderBy('updatedAt', 'desc'), limit(1)));

describe('entries', () => {
  const entries = () => `cookbooks/${myId}/entries`;
  const soup = () => `${entries()}/soup`;
  const SAVE = {
    kind: 'recipe',
    title: 'Soup',
    saved: true,
    savedAt: 5,
    createdAt: serverTimestamp(),
  };

  it('are written by their owner one field at a time', async () => {
    const longest = '👩🏽‍🍳'.repeat(COOKBOOK_LIMITS.note);
    const edits = [
      SAVE,
      { notes: arrayUnion(longest) },
      { rating: 5 },
      { rating: null },
      { usualServings: 12 },
      { cookedAt: arrayUnion(7), collectionIds: arrayUnion('c') },
      { seenVersion: 9, saved: false },
    ];
    for (const fields of edits) await expectAllowed(merge(me, soup(), fields));
    await expectAllowed(newest(collection(me, entries())));
  });

  it('refuse bad fields, a claim of ownership and deletion', async () => {
    const bad = [
      { own: true },
      { v: 2 },
      { extra: 1 },
      { updatedAt: new Date(0) },
      { createdAt: 5 },
      { kind: 'story' },
      { saved: 'yes' },
      { rating: 6 },
      { rating: 2.5 },
      { usualServings: 0 },
      { notes: 'text' },
      { notes: ['x'.repeat(700_000)] },
      { title: 'x'.repeat(4000) },
    ];
    for (const fields of bad) await expectDenied(merge(me, soup(), { ...SAVE, ...fields }));
    await arrange({ [soup()]: { v: 1, own: true } });
    await expectAllowed(merge(me, soup(), { rating: 3 }));
    await expectDenied(merge(me, soup(), { own: false }));
    await expectDenied(deleteDoc(doc(me, soup())));
  });
});

describe('collections', () => {
  const fields = () => ({
    ownerId: myId,
    name: 'Soups',
    visibility: 'everyone',
    coverId: null,
    position: 0,
    deleted: false,
  });
  const mine = (client) =>
    newest(query(collection(client, 'collections'), where('ownerId', '==', myId)));

  it("are imported under an id that names their owner, and not under another's", async () => {
    const importedBy = (id) => `collections/import1-${'0'.repeat(32)}-${id}`;
    await expectDenied(merge(me, importedBy(otherId), fields()));
    await expectAllowed(merge(me, importedBy(myId), fields()));
  });

  it('are changed field by field, but never change hands', async () => {
    const path = `collections/${uniqueId()}`;
    await expectAllowed(merge(me, path, fields()));
    await expectAllowed(
      merge(me, path, { name: 'Broths', coverId: 'soup', position: 3, deleted: true }),
    );
    await expectAllowed(mine(me));
    await expectDenied(merge(other, path, { ownerId: otherId }));
    await expectDenied(merge(me, path, { ownerId: otherId }));
    await expectDenied(deleteDoc(doc(me, path)));
  });

  it('refuse bad fields', async () => {
    const bad = [
      { name: ' ' },
      { name: 'x'.repeat(1601) },
      { visibility: 'all' },
      { coverId: 'a/b' },
      { count: 3 },
    ];
    for (const change of bad)
      await expectDenied(merge(me, `collections/${uniqueId()}`, { ...fields(), ...change }));
  });
});
