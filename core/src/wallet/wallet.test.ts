import { expect, it } from 'vitest';
import { DAY_MS } from '../day';
import { diamondsFor, GIFT_COINS, hostingFault } from '../gift';
import { EMPTY_WALLET, identityDetailsSchema, regionOf, withdrawalFault } from '.';

const NOW = Date.UTC(2027, 2, 10);
const rich = { ...EMPTY_WALLET, diamonds: 5000, payee: { reference: 'r', accountEnding: '1234' } };

it.each([
  [{}, 1000, null],
  [{}, 999, 'below-minimum'],
  [{ payee: null }, 900, 'below-minimum'],
  [{}, 5001, 'too-few-diamonds'],
  [{ payee: null }, 1000, 'identity-unverified'],
  [{ pendingWithdrawal: 1000 }, 1000, 'withdrawal-pending'],
  [{ lastWithdrawalAt: NOW - 7 * DAY_MS + 1 }, 1000, 'withdrawal-too-soon'],
  [{ lastWithdrawalAt: NOW - 7 * DAY_MS }, 1000, null],
])('judges a wallet with %j withdrawing %i: %s', (changes, diamonds, fault) => {
  expect(withdrawalFault({ ...rich, ...changes }, diamonds, NOW)).toBe(fault);
});

it('gives each country its currency', () => {
  const currencies = ['FR', 'GB', 'EG', null].map((country) => regionOf(country).currency);
  expect(currencies).toEqual(['EUR', 'GBP', 'USD', 'USD']);
});

it.each([
  [' fr76 3000-6000 ', 'FR7630006000'],
  ['١٢٣٤٥٦٧٨', '12345678'],
  ['\u202agb29\u00a0NWBK 6016\u202c', 'GB29NWBK6016'],
  ['123', undefined],
  ['<b>12345678', undefined],
])('reads the account number %j as %s', (accountNumber, read) => {
  const { data } = identityDetailsSchema.safeParse({ legalName: 'Ana', accountNumber });
  expect(data?.accountNumber).toBe(read);
});

it('gives whole diamonds for every gift', () => {
  expect(Object.values(GIFT_COINS).map(diamondsFor)).toEqual([1, 5, 10, 25, 50, 250]);
});

it.each([
  [{}, null],
  [{ birthDate: '2009-03-11' }, 'host-under-age'],
  [{ isCreator: false }, 'host-not-creator'],
  [{ followerCount: 0 }, 'host-without-followers'],
])('judges a host with %j: %s', (changes, fault) => {
  const justAdult = { birthDate: '2009-03-10', isCreator: true, followerCount: 1 };
  expect(hostingFault({ ...justAdult, ...changes }, NOW)).toBe(fault);
});
