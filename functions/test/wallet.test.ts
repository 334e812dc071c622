import { DAY_MS } from '@cooking/core/day';
import { redeemReceipt, stateRegion, withdrawDiamonds } from '@cooking/core/wallet';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { rollUpsOf } from '../src/analytics/roll-ups';
import { eraseMoneyOf, settleWallet } from '../src/wallet/close';
import { loadWallet } from '../src/wallet/ledger';
import { localPayouts } from '../../dev/functions/money';
import { resendPending } from '../src/wallet/pending';
import { handleWithdraw } from '../src/wallet/withdraw';
import { callAs, callerOf, makePost, makeUser, stored, uniqueId } from './kit';
import { entriesOf, fund, makeOrder, redeem, testReceipt, verify } from './kit/money';

let me;

beforeEach(async () => {
  vi.stubEnv('FUNCTIONS_EMULATOR', 'true');
  me = await makeUser();
});

afterEach(() => {
  vi.unstubAllEnvs().restoreAllMocks();
});

const myWallet = () => loadWallet(me.id);
const withdraw = (diamonds, { id = uniqueId(), now = Date.now() } = {}) =>
  handleWithdraw({ id, diamonds }, callerOf(me, now));

describe('purchases', () => {
  it('credits a receipt once, at the catalogue’s amount, in the currency first stated', async () => {
    await callAs(me, stateRegion, { country: 'FR' });
    expect((await callAs(me, stateRegion, { country: 'GB' })).currency).toBe('EUR');
    const receipt = testReceipt(me, 'coins_100').replace('{', '{"coins":9999,');
    await callAs(me, redeemReceipt, { receipt });
    await Promise.all([redeem(me, receipt), redeem(me, receipt)]);
    expect((await myWallet()).coins).toBe(100);
    expect(await entriesOf(me)).toMatchObject([
      { kind: 'coin_purchase', amount: 100, money: { minor: 99, currency: 'EUR' } },
    ]);
  });

  it('refuses a broken receipt, an unknown product and another person’s purchase', async () => {
    const stolen = testReceipt({ id: uniqueId() }, 'coins_100');
    for (const receipt of ['{', testReceipt(me, 'coins_9999'), stolen]) {
      await expect(redeem(me, receipt)).rejects.toThrow('receipt-invalid');
    }
    expect(await entriesOf(me)).toEqual([]);
  });
});

describe('withdrawals', () => {
  beforeEach(() => fund(me, { diamonds: 3000 }));

  it('needs 1,000 diamonds that I have, and a verified identity', async () => {
    await expect(withdraw(900)).rejects.toThrow('below-minimum');
    await expect(verify(me, '12345678', 'Nobody')).rejects.toThrow('identity-rejected');
    await expect(withdraw(1000)).rejects.toThrow('identity-unverified');
    await verify(me);
    await expect(withdraw(3001)).rejects.toThrow('too-few-diamonds');
    const negative = callAs(me, withdrawDiamonds, { id: uniqueId(), diamonds: -1000 });
    await expect(negative).rejects.toThrow('invalid-input');
    expect((await myWallet()).diamonds).toBe(3000);
  });

  it('pays a repeated request once, and another only after 7 days', async () => {
    await verify(me);
    const first = { id: uniqueId(), now: Date.now() };
    const answers = await Promise.all([withdraw(1000, first), withdraw(1000, first)]);
    expect(answers).toEqual(['succeeded', 'succeeded']);
    const weekOn = first.now + 7 * DAY_MS;
    await expect(withdraw(1000, { now: weekOn - 1 })).rejects.toThrow('withdrawal-too-soon');
    await withdraw(1500, { now: weekOn });
    expect(await myWallet()).toMatchObject({ diamonds: 500, pendingWithdrawal: 0 });
  });

  it('returns the diamonds of a failed payout, and keeps the week', async () => {
    await verify(me, '12340000');
    await expect(withdraw(3000)).rejects.toThrow('payout-failed');
    expect(await myWallet()).toMatchObject({ diamonds: 3000, pendingWithdrawal: 0 });
    await verify(me);
    expect(await withdraw(3000)).toBe('succeeded');
    expect((await entriesOf(me)).slice(0, 2)).toMatchObject([
      { status: 'succeeded', amount: -3000, money: { minor: 3000 } },
      { status: 'failed' },
    ]);
  });

  it('holds the diamonds while a payout has no answer, and asks again', async () => {
    await verify(me);
    const pay = vi.spyOn(localPayouts, 'pay').mockRejectedValueOnce(new Error('No answer'));
    expect(await withdraw(1000)).toBe('pending');
    expect(await myWallet()).toMatchObject({ diamonds: 2000, pendingWithdrawal: 1000 });
    await expect(withdraw(1000)).rejects.toThrow('withdrawal-pending');
    await expect(settleWallet(me.id, 'give-up', Date.now())).rejects.toThrow('withdrawal-pending');
    await resendPending(Date.now() + 3 * 60_000);
    expect(pay.mock.calls[1]).toEqual(pay.mock.calls[0]);
    expect(await myWallet()).toMatchObject({ diamonds: 2000, pendingWithdrawal: 0 });
  });
});

describe('deleting an account', () => {
  beforeEach(() => fund(me, { coins: 30, diamonds: 1040 }));

  it('pays out the last diamonds, with no minimum and no wait', async () => {
    await expect(settleWallet(me.id, 'pay-out', Date.now())).rejects.toThrow('identity-unverified');
    await verify(me);
    await withdraw(1000);
    await settleWallet(me.id, 'pay-out', Date.now());
    expect((await entriesOf(me))[0]).toMatchObject({ amount: -40, status: 'succeeded' });
  });

  it('writes off what is given up, and erases all but the ledger', async () => {
    await callAs(me, stateRegion, { country: 'FR' });
    await settleWallet(me.id, 'give-up', Date.now());
    await eraseMoneyOf(me.id, Date.now());
    await eraseMoneyOf(me.id, Date.now());
    const amounts = (await entriesOf(me)).map(({ amount }) => amount);
    expect(amounts.sort((a, b) => a - b)).toEqual([-1040, -30, 30, 1040]);
    expect(await stored(`wallets/${me.id}`)).toBeUndefined();
    expect(await stored(`regions/${me.id}`)).toBeUndefined();
    expect((await rollUpsOf(me.id).get()).size).toBe(0);
  });
});

it.each([
  ['true', 'cooking-live'],
  ['', 'demo-cooking'],
])('refuses each stand-in with FUNCTIONS_EMULATOR=%j in project %j', async (emulator, project) => {
  const post = await makePost(me);
  await fund(me, { diamonds: 1000 });
  await verify(me);
  vi.stubEnv('FUNCTIONS_EMULATOR', emulator).stubEnv('GCLOUD_PROJECT', project);
  await expect(redeem(me, testReceipt(me, 'coins_100'))).rejects.toThrow('purchases-unavailable');
  await expect(makeOrder(me, post.id)).rejects.toThrow('purchases-unavailable');
  await expect(verify(me)).rejects.toThrow('payouts-unavailable');
  await expect(withdraw(1000)).rejects.toThrow('payouts-unavailable');
  expect(await myWallet()).toMatchObject({ coins: 0, diamonds: 1000, pendingWithdrawal: 0 });
});
