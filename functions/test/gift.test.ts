import { checkGiftTarget, sendGift } from '@cooking/core/gift';
import { listNotifications } from '@cooking/core/notification';
import { beforeEach, expect, it } from 'vitest';
import { loadWallet } from '../src/wallet/ledger';
import { callAs, db, makeBlock, makePost, stored, uniqueId } from './kit';
import { entriesOf, fund, giftTo, makeCreator } from './kit/money';

let fan, cook, target;

async function postBy(author, choices = {}) {
  return { type: 'post', id: (await makePost(author, choices)).id };
}

beforeEach(async () => {
  [fan, cook] = await Promise.all([makeCreator(), makeCreator()]);
  target = await postBy(cook);
  await fund(fan, { coins: 100 });
});

it('turns 100 coins into 50 diamonds, once', async () => {
  const request = { id: uniqueId(), giftType: 'ribbon', target };
  await Promise.all([1, 2].map(() => giftTo(fan, target, 'ribbon', request.id)));

  await db.doc(`posts/${target.id}`).update({ status: 'removed' });
  await callAs(fan, sendGift, request);
  expect((await loadWallet(fan.id)).coins).toBe(0);
  expect((await loadWallet(cook.id)).diamonds).toBe(50);
  expect(await entriesOf(cook)).toMatchObject([{ kind: 'gift_received', amount: 50 }]);
  expect(await stored(`gifts/${fan.id}_${request.id}`)).toMatchObject({
    receiverId: cook.id,
    postId: target.id,
    coinValue: 100,
  });
});

it('tells the cook of a tip', async () => {
  await giftTo(fan, target, 'coffee');
  const inbox = async () => (await callAs(cook, listNotifications, { cursor: null })).items;
  await expect.poll(inbox).toMatchObject([{ kind: 'tip' }]);
  expect(JSON.stringify(await inbox())).toContain(fan.handle);
});

it('sends only as many gifts at once as the wallet covers', async () => {
  const sent = Array.from({ length: 8 }, () => giftTo(fan, target, 'pizza'));
  const refusals = (await Promise.allSettled(sent)).flatMap(({ reason }) => reason?.code ?? []);
  expect(refusals).toEqual(Array(3).fill('too-few-coins'));
  expect((await loadWallet(cook.id)).diamonds).toBe(50);
});

it('refuses myself, a block, a hidden post and anyone who may not receive gifts', async () => {
  const [blocker, blocked] = await Promise.all([makeCreator(), makeCreator()]);
  await Promise.all([makeBlock(blocker, fan), makeBlock(fan, blocked)]);
  const birthDate = `${new Date().getFullYear() - 16}-01-01`;
  const cases = [
    [await postBy(fan), 'gift-to-self'],
    [await postBy(blocker), 'unavailable'],
    [await postBy(blocked), 'unavailable'],
    [await postBy(cook, { visibility: 'followers' }), 'unavailable'],
    [{ type: 'live', id: uniqueId() }, 'unavailable'],
    [await postBy(await makeCreator({ account: { birthDate } })), 'cannot-receive-gifts'],
    [await postBy(await makeCreator({ isCreator: false })), 'cannot-receive-gifts'],
    [await postBy(await makeCreator({}, 0)), 'cannot-receive-gifts'],
  ];
  for (const [refused, code] of cases) {
    await expect(giftTo(fan, refused, 'coffee')).rejects.toThrow(code);
  }
  await expect(callAs(fan, checkGiftTarget, cases.at(-1)[0])).rejects.toThrow('cannot-receive');
  expect((await loadWallet(fan.id)).coins).toBe(100);
});
