import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chosenReactions, likeCountOf, reactionCountOf, reactionOf, REACTIONS, tallyOf } from '.';

it('reads both spellings of the heart as one reaction, and nothing else as any', () => {
  const emoji = ['\u2764', '\u2764\ufe0f', '💩', '', undefined];
  expect(emoji.map(reactionOf)).toEqual(['love', 'love', null, null, null]);
});

it('gives the true counts whatever the server has counted of the viewer so far', () => {
  const choices = fc.record({
    liked: fc.boolean(),
    reaction: fc.option(fc.constantFrom(...REACTIONS)),
  });
  const countersOf = (people) => ({
    likeCount: people.filter(({ liked }) => liked).length,
    reactionCounts: Object.fromEntries(
      REACTIONS.map((id) => [id, people.filter(({ reaction }) => reaction === id).length]),
    ),
  });
  fc.assert(
    fc.property(fc.array(choices), choices, choices, (others, own, counted) => {
      const tally = tallyOf(countersOf([...others, counted]), own, counted);
      const truth = countersOf([...others, own]);
      expect(likeCountOf(tally)).toBe(truth.likeCount);
      expect(chosenReactions(tally).map((id) => [id, reactionCountOf(tally, id)])).toEqual(
        Object.entries(truth.reactionCounts)
          .filter(([, count]) => count > 0)
          .sort(([, first], [, second]) => second - first),
      );
    }),
    { seed: 6 },
  );
});
