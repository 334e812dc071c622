import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

let myId, otherId, thirdId, me;

beforeEach(async () => {
  [myId, otherId, thirdId] = [uniqueId(), uniqueId(), uniqueId()];
  me = clientOf(myId);
  await arrange(
    Object.fromEntries([myId, otherId, thirdId].map((id) => [`profiles/${id}`, { v: 1 }])),
  );
});

const FIELDS = { follows: ['followerId', 'followeeId'], blocks: ['blockerId', 'blockedId'] };

function tieFields(name, fromId, toId) {
  const [from, to] = FIELDS[name];
  return { v: 1, [from]: fromId, [to]: toId, createdAt: serverTimestamp() };
}

function tie(client, name, fromId, toId, changes = {}) {
  return setDoc(doc(client, name, `${fromId}_${toId}`), {
    ...tieFields(name, fromId, toId),
    ...changes,
  });
}

describe.each(['follows', 'blocks'])('%s', (name) => {
  const [from, to] = FIELDS[name];

  it('can be set twice and deleted twice, and read when missing', async () => {
    const mine = doc(me, name, `${myId}_${otherId}`);
    await expectAllowed(tie(me, name, myId, otherId));
    await expectAllowed(tie(me, name, myId, otherId));
    await expectAllowed(getDoc(mine));
    await expectAllowed(deleteDoc(mine));
    await expectAllowed(deleteDoc(mine));
    await expectAllowed(getDoc(mine));
  });

  it('join two different people who both have accounts', async () => {
    const newcomer = uniqueId();
    await expectDenied(tie(me, name, myId, myId));
    await expectDenied(tie(me, name, myId, newcomer));
    await expectDenied(tie(clientOf(newcomer), name, newcomer, myId));
  });

  it('hold exactly their four fields, which agree with the id', async () => {
    for (const changes of [
      { v: 2 },
      { note: 'x' },
      { createdAt: new Date(0) },
      { [to]: thirdId },
      { [to]: 7 },
    ]) {
      await expectDenied(tie(me, name, myId, otherId, changes));
    }
    await expectDenied(
      setDoc(doc(me, name, `${myId}_${otherId}`), { [from]: myId, [to]: otherId }),
    );
  });
});

it('refuses a follow across a block in either direction, but allows a block in return', async () => {
  await tie(me, 'blocks', myId, otherId);
  await expectDenied(tie(me, 'follows', myId, otherId));
  await expectDenied(tie(clientOf(otherId), 'follows', otherId, myId));
  await expectAllowed(tie(clientOf(otherId), 'blocks', otherId, myId));
});

it('refuses a follow in the same batch as a block', async () => {
  const batch = writeBatch(me);
  for (const name of ['blocks', 'follows']) {
    batch.set(doc(me, name, `${myId}_${otherId}`), tieFields(name, myId, otherId));
  }
  await expectDenied(batch.commit());
});
