import { BATTLE_MS, INVITATION_MS } from '@cooking/core/battle';
import { expect, it } from 'vitest';
import { handleLeaveBattle, tendBattle } from '../src/battle/close';
import { handleAcceptBattle } from '../src/battle/invite';
import { loadBattle } from '../src/battle/store';
import { handleSendGift } from '../src/gift/send';
import { closeLive } from '../src/live/close';
import { lines, loadLive } from '../src/live/store';
import { loadWallet } from '../src/wallet/ledger';
import { callerOf, makeBlock, makeFollow, makeUser, uniqueId } from './kit';
import { invite, makeBattle, makeLive } from './kit/live';
import { fund, giftTo, makeCreator } from './kit/money';

const onAir = async (choices?) => makeLive(await makeCreator(), choices);
const targetOf = ({ id }) => ({ type: 'live', id });
const accept = (battleId, { host }, now?) => handleAcceptBattle({ battleId }, callerOf(host, now));
const quit = (battleId, { host }) => handleLeaveBattle({ battleId }, callerOf(host));
const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ code });

async function makeFan(coins) {
  const fan = await makeUser();
  await fund(fan, { coins });
  return fan;
}

it('lets only the invited host accept, once, within 30 seconds', async () => {
  const [a, b, c] = await Promise.all([onAir(), onAir(), onAir()]);
  await expectRefusal(invite(a, a), 'not-allowed');
  await expectRefusal(invite({ ...a, host: c.host }, b), 'not-allowed');

  const declined = await invite(a, b);
  await expectRefusal(invite(c, b), 'battle-busy');
  await expectRefusal(accept(declined, a), 'unavailable');
  await expectRefusal(quit(declined, c), 'unavailable');
  await quit(declined, b);
  await expectRefusal(accept(declined, b), 'invitation-over');

  const now = Date.now();
  const expired = await invite(a, b, now - INVITATION_MS);
  await expectRefusal(accept(expired, b, now), 'invitation-over');

  const accepted = await invite(c, b, now);
  await accept(accepted, b, now);
  await accept(accepted, b, now + 1000);
  expect(await loadBattle(accepted)).toMatchObject({ state: 'active', endsAt: now + BATTLE_MS });
  await expectRefusal(invite(a, c), 'battle-busy');
});

it('never pairs a restricted live, an ended one, or hosts across a block', async () => {
  const [open, restricted, ended, blocker] = await Promise.all([
    onAir(),
    onAir({ visibility: 'followers' }),
    onAir(),
    onAir(),
  ]);
  await expectRefusal(invite(open, restricted), 'unavailable');
  await expectRefusal(giftTo(await makeFan(2), targetOf(restricted), 'coffee'), 'unavailable');
  await makeFollow(open.host, restricted.host);
  await expectRefusal(invite(open, restricted), 'battle-restricted');
  await expectRefusal(invite(restricted, open), 'battle-restricted');
  await closeLive(ended.id, Date.now());
  await expectRefusal(invite(open, ended), 'live-ended');

  const battleId = await makeBattle(open, blocker);
  await makeBlock(blocker.host, open.host);
  await tendBattle(await loadLive(open.id), Date.now());
  expect(await loadBattle(battleId)).toMatchObject({ state: 'finished', winnerId: null });
  await expectRefusal(invite(open, blocker), 'unavailable');
});

it('scores a gift once, and pays without scoring before and after the battle', async () => {
  const [a, b, fan] = await Promise.all([onAir(), onAir(), makeFan(2000)]);
  const battleId = await invite(a, b);
  await giftTo(fan, targetOf(b), 'trophy');
  await accept(battleId, b);
  const id = uniqueId();
  await Promise.all([1, 2].map(() => giftTo(fan, targetOf(a), 'ribbon', id)));
  await giftTo(fan, targetOf(b), 'pizza');

  const { endsAt } = await loadBattle(battleId);
  const late = { id: uniqueId(), giftType: 'trophy', target: targetOf(b) };
  await handleSendGift(late, callerOf(fan, endsAt));
  await tendBattle(await loadLive(a.id), endsAt - 1);
  expect(await loadBattle(battleId)).toMatchObject({ state: 'active' });
  await tendBattle(await loadLive(a.id), endsAt);
  await giftTo(fan, targetOf(b), 'trophy');

  const result = { state: 'finished', scoreA: 100, scoreB: 20, winnerId: a.host.id };
  expect(await loadBattle(battleId)).toMatchObject(result);
  expect(await loadWallet(a.host.id)).toMatchObject({ diamonds: 50 });
  expect(await loadWallet(b.host.id)).toMatchObject({ diamonds: 760 });
  const alerts = (await lines.where('liveId', '==', a.id).get()).docs.map((line) => line.data());
  expect(alerts).toMatchObject([{ kind: 'gift', body: 'ribbon', handle: fan.handle }]);
});

it('ends when a host leaves, with a result that gifts under way cannot contradict', async () => {
  const [a, b] = await Promise.all([onAir(), onAir()]);
  const fans = await Promise.all(Array.from({ length: 12 }, () => makeFan(20)));
  const battleId = await makeBattle(a, b);
  await Promise.all(fans.map((fan, n) => giftTo(fan, targetOf(n % 2 ? a : b), 'ice-cream')));
  expect(await loadBattle(battleId)).toMatchObject({ scoreA: 60, scoreB: 60 });

  const gifts = Promise.all(fans.map((fan) => giftTo(fan, targetOf(a), 'ice-cream')));
  await closeLive(b.id, Date.now());
  const result = await loadBattle(battleId);
  await gifts;
  expect(await loadBattle(battleId)).toEqual(result);
  expect(result).toMatchObject({
    state: 'finished',
    winnerId: result.scoreA > 60 ? a.host.id : null,
  });
  expect(await loadWallet(a.host.id)).toMatchObject({ diamonds: 90 });
});
