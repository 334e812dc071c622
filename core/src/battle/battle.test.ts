import fc from 'fast-check';
import { expect, it } from 'vitest';
import { battleFault, phaseOf, sidesOf, winnerOf } from '.';

it.each([
  ['invited', ['invited', 'expired', 'past']],
  ['active', ['active', 'finished', 'past']],
  ['finished', ['finished', 'finished', 'past']],
  ['declined', ['declined', 'declined', 'past']],
])('judges a battle stored as %s from the time', (state, phases) => {
  expect([999, 1000, 31_000].map((now) => phaseOf({ state, endsAt: 1000 }, now))).toEqual(phases);
});

it('names the same winner to both audiences, and none on a tie', () => {
  const ids = { liveAId: 'a', liveBId: 'b', hostAId: 'ana', hostBId: 'ben' };
  fc.assert(
    fc.property(fc.nat(3), fc.nat(3), fc.constantFrom('a', 'b'), (scoreA, scoreB, liveId) => {
      const battle = { ...ids, scoreA, scoreB };
      const { home, away } = sidesOf(battle, liveId);
      expect(home.liveId).toBe(liveId);
      expect(winnerOf(battle) === home.hostId).toBe(home.score > away.score);
      expect(winnerOf(battle) === null).toBe(scoreA === scoreB);
    }),
    { seed: 9 },
  );
});

it('lets only public lives that are on air meet', () => {
  const open = { state: 'live', visibility: 'everyone' };
  const others = [{}, { visibility: 'followers' }, { visibility: 'friends' }, { state: 'ended' }];
  expect(others.map((other) => battleFault([open, { ...open, ...other }]))).toEqual([
    null,
    'battle-restricted',
    'battle-restricted',
    'live-ended',
  ]);
});
