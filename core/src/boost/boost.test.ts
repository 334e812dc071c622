import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../day';
import { drawBoosts, orderBoost, reachOwed, weaveBoosted } from '.';

const running = (postId, budgetMinor, days = 1) => ({
  postId,
  budgetMinor,
  days,
  state: 'active',
  reach: 0,
  endsAt: days * DAY_MS,
});

it('puts at most one boosted post in any 8 items, across pages, and loses or repeats none', () => {
  const ids = (maxLength) => fc.uniqueArray(fc.nat(14), { maxLength });
  fc.assert(
    fc.property(fc.array(fc.tuple(ids(10), ids(3))), (pages) => {
      const scroll = [];
      for (const [number, lists] of pages.entries()) {
        const [ranked, boosted] = lists.map((list, isBoosted) =>
          list.map((id) => ({ id: `${number}/${id}`, isBoosted })),
        );
        const page = weaveBoosted(ranked, boosted, scroll.length);
        const pageIds = page.map(({ id }) => id);
        expect(pageIds).toEqual(expect.arrayContaining(ranked.map(({ id }) => id)));
        expect(new Set(pageIds).size).toBe(page.length);
        scroll.push(...page);
      }
      const places = scroll.flatMap(({ isBoosted }, place) => (isBoosted ? place : []));
      expect(places.filter((place, at) => place - places[at - 1] < 8)).toEqual([]);
    }),
    { seed: 8, numRuns: 300 },
  );
});

it('shares too small an audience in proportion to the budgets', () => {
  const boosts = [running('small', 500), running('middle', 2000), running('large', 10_000)];
  let state = 8;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  for (let person = 0; person < 2500; person++) drawBoosts(boosts, 1, 0, random)[0].reach++;
  for (const { reach, budgetMinor } of boosts) expect(reach / budgetMinor).toBeCloseTo(0.2, 1);
});

it('releases a share of the reach each day, and none after the end', () => {
  const boost = { ...running('a', 1000, 4), reach: 250 };
  const owed = [0, 1, 3.9, 4].map((days) => reachOwed(boost, days * DAY_MS));
  expect(owed).toEqual([0, 250, 750, 0]);
  expect(drawBoosts([boost], 2, 0)).toEqual([]);
  expect(drawBoosts([boost, boost], 2, DAY_MS)).toEqual([boost]);
});

it.each([
  [500, 1, true],
  [50_000, 7, true],
  [400, 1, false],
  [700, 1, false],
  [60_000, 1, false],
  [500, 0, false],
  [500, 8, false],
])('takes a budget of %i for %i days: %s', (budgetMinor, days, taken) => {
  const order = { id: 'a', postId: 'b', budgetMinor, days };
  expect(orderBoost.input.safeParse(order).success).toBe(taken);
});
