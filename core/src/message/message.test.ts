import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chatLines, MESSAGES_A_PAGE, newestPart, withNewest, withOlder, withSending } from '.';

const message = (createdAt, senderId = 'me') => ({
  id: `m${createdAt}`,
  senderId,
  text: '',
  photoPath: null,
  subject: null,
  createdAt,
});

it('never leaves a gap or a repeat, whatever arrives while the device is away', () => {
  const step = fc.oneof(fc.integer({ min: 0, max: 70 }), fc.constantFrom('older', 'leave'));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 15 }), (steps) => {
      const all = [];
      let history = withNewest(undefined, []);
      for (const next of steps) {
        const known = history.messages.length;
        if (typeof next === 'number') {
          for (let count = 0; count < next; count++) all.unshift(message(all.length));
          history = withNewest(history, all.slice(0, MESSAGES_A_PAGE));
        } else if (next === 'leave') history = newestPart(history);
        else if (history.hasOlder) {
          const [beforeId, page] = [all[known - 1].id, all.slice(known, known + MESSAGES_A_PAGE)];
          history = withOlder(withOlder(history, beforeId, page), beforeId, page);
        }
        expect(history.messages).toEqual(
          history.hasOlder ? all.slice(0, history.messages.length) : all,
        );
      }
    }),
    { seed: 11 },
  );
});

it('shows a message once, whether the listener or the answer comes first', () => {
  const marksOf = (parts) =>
    chatLines({ myId: 'me', stored: [], answered: [], waiting: [], seenUpTo: 0, ...parts }).map(
      ({ mark }) => mark,
    );
  const one = [message(5)];
  expect(marksOf({ waiting: one })).toEqual(['sending']);
  for (const parts of [
    { waiting: one, stored: one },
    { answered: one },
    { answered: one, stored: one },
  ]) {
    expect(marksOf(parts)).toEqual(['sent']);
  }
  const stored = [message(5), message(4), message(3, 'you'), message(2), message(1)];
  expect(marksOf({ stored, seenUpTo: 3, waiting: [message(0)] })).toEqual([
    'sending',
    'sent',
    null,
    null,
    'seen',
    null,
  ]);
});

it('puts the thread of an unsent message first, once', () => {
  const to = (id) => ({ friend: { id }, message: message(1) });
  const threads = withSending([{ id: 'a' }, { id: 'b' }], [to('b'), to('c'), to('b')]);
  expect(threads.map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});
