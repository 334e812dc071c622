import { isRefusal } from '@cooking/core/contract';
import { DAY_MS } from '@cooking/core/day';
import fc from 'fast-check';
import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';
import { failedWith } from '../src/shared/documents';
import { loadWallet } from '../src/wallet/ledger';
import { handleWithdraw } from '../src/wallet/withdraw';
import { callerOf, makePost } from './kit';
import { entriesOf, fund, giftTo, makeCreator, redeem, verify } from './kit/money';

// Each request is as if on a server of its own, so that only the transactions keep the books right.
vi.mock('../src/shared/turns', () => ({ inTurn: (_lane, work) => work() }));
vi.stubEnv('FUNCTIONS_EMULATOR', 'true');

const START = { coins: 120, diamonds: 1200 };

const operations = fc.record({
  kind: fc.constantFrom('gift', 'gift', 'gift', 'buy', 'withdraw'),
  who: fc.nat(2),
  placesOn: fc.constantFrom(1, 2),
  giftType: fc.constantFrom('flame', 'ribbon'),
  /** Few, so that requests are repeated. */
  id: fc.constantFrom('a', 'b', 'c'),
  daysOn: fc.nat(20),
});
const parallel = fc.array(operations, { minLength: 3, maxLength: 5 });

/** Each request could go through alone, and a wallet covers only one of each kind. */
const OVERSPENDING = [
  { kind: 'gift', who: 0 },
  { kind: 'withdraw', who: 1 },
  { kind: 'withdraw', who: 2 },
].map((race) =>
  ['a', 'a', 'b'].map((id) => ({ ...race, id, placesOn: 1, giftType: 'ribbon', daysOn: 0 })),
);

async function makePerson(accountNumber) {
  const person = await makeCreator();
  await fund(person, START);
  await verify(person, accountNumber);
  return { ...person, target: { type: 'post', id: (await makePost(person)).id } };
}

function perform(people, { kind, who, placesOn, giftType, id, daysOn }) {
  const person = people[who];
  const { target } = people[(who + placesOn) % people.length];
  if (kind === 'gift') return giftTo(person, target, giftType, id);
  if (kind === 'withdraw') {
    return handleWithdraw({ id, diamonds: 1000 }, callerOf(person, Date.now() + daysOn * DAY_MS));
  }
  const purchase = { transactionId: person.id + id, productId: 'coins_100', orderId: null };
  return redeem(person, JSON.stringify({ ...purchase, buyerId: person.id }));
}

const sumOf = (entries, counts) =>
  entries.reduce((sum, entry) => (counts(entry) ? sum + entry.amount : sum), 0);

async function checkedLedgerOf(person) {
  const [wallet, entries] = await Promise.all([loadWallet(person.id), entriesOf(person)]);
  const standing = entries.filter(({ status }) => status !== 'failed');
  expect(wallet).toMatchObject({
    coins: sumOf(standing, ({ currency }) => currency === 'coin'),
    diamonds: sumOf(standing, ({ currency }) => currency === 'diamond'),
    pendingWithdrawal: Math.abs(sumOf(standing, ({ status }) => status === 'pending')),
  });
  expect(Math.min(wallet.coins, wallet.diamonds)).toBeGreaterThanOrEqual(0);
  return entries;
}

it('keeps each balance equal to its ledger and never negative, whatever runs at once', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(parallel, { minLength: 4, maxLength: 4 }), async (rounds) => {
      const people = await Promise.all(['11111111', '22222222', '33330000'].map(makePerson));
      for (const round of rounds) {
        const outcomes = await Promise.allSettled(round.map((step) => perform(people, step)));
        for (const { reason } of outcomes.filter(({ status }) => status === 'rejected')) {
          if (!isRefusal(reason) && !failedWith(reason, GrpcStatus.ABORTED)) throw reason;
          seen.add(reason.code);
        }
        const entries = (await Promise.all(people.map(checkedLedgerOf))).flat();
        const given = sumOf(entries, ({ kind }) => kind === 'gift_sent');
        const received = sumOf(entries, ({ kind }) => kind === 'gift_received');
        expect(received).toBe(people.length * START.diamonds - given / 2);
        for (const { kind, status } of entries) seen.add(`${kind} ${status}`);
      }
    }),
    { seed: 8, numRuns: 4, examples: [[OVERSPENDING]], endOnFailure: true },
  );
  const exercised = ['gift_sent succeeded', 'withdrawal succeeded', 'withdrawal failed'];
  expect([...seen]).toEqual(expect.arrayContaining([...exercised, 'too-few-coins']));
}, 240_000);
