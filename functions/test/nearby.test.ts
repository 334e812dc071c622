import { cellAt, cellsAround, MOST_NEARBY } from '@cooking/core/nearby';
import { expect, it } from 'vitest';
import { refreshEntries } from '../src/catalogue/refresh';
import { handleListNearby } from '../src/nearby/list';
import { CROWD, RANKING_KEPT_MS } from '../src/nearby/ranking';
import { callerOf, db, makeBlock, makePost, makeUser, stored } from './kit';
import { uniquePlace } from './kit/neighbours';

const at = (nearbyCell, more = {}) => makeUser({ account: { nearbyCell, ...more } });
const cellOf = async ({ id }) => (await stored(`accounts/${id}`)).nearbyCell;

it('lists adults who opted in, in this cell and the next, trending first, and says no place', async () => {
  const cell = cellAt(uniquePlace());
  const next = cellsAround(cell)[1];
  const beyond = cellsAround(next).find((one) => !cellsAround(cell).includes(one));
  const young = { birthDate: `${new Date().getFullYear() - 16}-01-01` };
  const [me, quiet, popular] = await Promise.all([
    at(cell),
    at(cell),
    at(next),
    at(beyond),
    at(null),
    at(cell, young),
  ]);
  const { id } = await makePost(popular);
  await db.doc(`posts/${id}`).update({ viewCount: 5 });
  await refreshEntries('post', [id]);

  const rowOf = ({ id, handle, displayName }) => ({
    id,
    handle,
    displayName,
    avatarPath: null,
    followed: false,
  });
  expect(await handleListNearby({ cell }, callerOf(me))).toEqual({
    people: [popular, quiet].map(rowOf),
  });
});

it('moves the cell of someone who is listed, and stores none for anyone else', async () => {
  const cell = cellAt(uniquePlace());
  const people = await Promise.all([at(cellAt(uniquePlace())), at(null)]);
  for (const person of people) await handleListNearby({ cell }, callerOf(person));
  expect(await Promise.all(people.map(cellOf))).toEqual([cell, null]);
});

it('keeps a crowd’s ranking for a while, but drops at once one who opts out or blocks', async () => {
  const cell = cellAt(uniquePlace());
  const [me] = await Promise.all(Array.from({ length: CROWD }, () => at(cell)));
  const rowAt = async (now) =>
    (await handleListNearby({ cell }, callerOf(me, now))).people.map(({ id }) => id);
  const now = Date.now();
  const [leaverId, blockerId, ...stayingIds] = await rowAt(now);

  const star = await makeUser({ id: `0-${me.id}`, account: { nearbyCell: cell } });
  await db.doc(`accounts/${leaverId}`).update({ nearbyCell: null });
  await makeBlock({ id: blockerId }, me);
  const row = await rowAt(now);
  expect([row.length, row.slice(0, -2)]).toEqual([MOST_NEARBY, stayingIds]);
  // Where nobody has posted, the least id leads.
  expect((await rowAt(now + RANKING_KEPT_MS))[0]).toBe(star.id);
});
