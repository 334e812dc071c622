import { DIET_IDS } from '@cooking/core/diet';
import { allergenIdSchema, LIST_LIMITS } from '@cooking/core/search-lists';
import { arrayRemove, arrayUnion, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { it } from 'vitest';
import { clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

const myId = uniqueId();
const me = clientOf(myId);
const listsAs = (client) => doc(client, 'searchLists', myId);
const write = (fields, client = me) =>
  setDoc(listsAs(client), { v: 1, ...fields }, { merge: true });
const items = (length) => Array.from({ length }, (_, at) => `item ${at}`);

it('lets the owner keep each list up to its limit, and no further', async () => {
  await expectAllowed(getDoc(listsAs(me)));
  for (const [list, limit] of Object.entries(LIST_LIMITS)) {
    await expectAllowed(write({ [list]: arrayUnion(...items(limit)) }));
    await expectDenied(write({ [list]: arrayUnion('one more') }));
    await expectAllowed(write({ [list]: arrayRemove('item 0') }));
  }
  await expectAllowed(write({ avoidedAllergens: allergenIdSchema.options, keptDiets: DIET_IDS }));
  await expectAllowed(deleteDoc(listsAs(me)));
});

it.each([
  { v: 2 },
  { other: [] },
  { pantry: 'egg' },
  { recent: ['x'.repeat(100_000)] },
  { avoidedAllergens: ['leek'] },
  { keptDiets: ['carnivore'] },
])('refuses a list of the wrong shape (%#)', (fields) => expectDenied(write(fields)));
