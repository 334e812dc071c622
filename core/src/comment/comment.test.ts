import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { directionOf } from '../text';
import {
  addComment,
  afterAction,
  COMMENT_ACTIONS,
  countWithReplies,
  handlesIn,
  isInList,
  mentionAt,
  paceWith,
  paragraphsOf,
  partsOf,
  soundsLikeQuestion,
  UNTOUCHED_COMMENT,
  withMention,
  withReply,
  type StoredComment,
} from '.';

const SEEDED = { seed: 6 };
const links = { mentions: [{ id: 'a', handle: 'cook_a' }], durationSec: 60 };
const linksIn = (text) => partsOf(text, links).filter(({ type }) => type !== 'plain');

describe('text', () => {
  it('links bound handles, hashtags and times within the video', () => {
    expect(linksIn('@Cook_A @cook_b at 0:42, not 1:01 or 10:00:00 #crème #1')).toEqual([
      { type: 'mention', text: '@Cook_A', personId: 'a' },
      { type: 'time', text: '0:42', seconds: 42 },
      { type: 'hashtag', text: '#crème' },
    ]);
    expect(linksIn('عند ٠:٤٢')).toEqual([{ type: 'time', text: '٠:٤٢', seconds: 42 }]);
    expect(partsOf('0:00', { mentions: [], durationSec: null })).toMatchObject([{ type: 'plain' }]);
  });

  it('finds no handle in an address', () => {
    expect(handlesIn('me@cook_a.com https://x.example/@cook_b و@cook_c @COOK_C')).toEqual([
      'cook_c',
    ]);
  });

  it('runs right to left after a handle, which stays whole', () => {
    const text = '@cook_a الوصفة رائعة!';
    expect(directionOf(text)).toBe('rtl');
    expect(linksIn(text)).toMatchObject([{ text: '@cook_a' }]);
  });

  it('loses no character to its links', () => {
    const piece = fc.constantFrom('@', 'cook_a', '#', '0', ':', '42', '٤', ' ', '👩🏽‍🍳', 'é', '<b>');
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 30 }), (text) => {
        expect(
          partsOf(text, links)
            .map((part) => part.text)
            .join(''),
        ).toBe(text);
      }),
      SEEDED,
    );
  });

  it('takes 500 characters as a person counts them', () => {
    const fits = (text) => addComment.input.safeParse({ id: 'c', postId: 'p', text }).success;
    expect([500, 501].map((count) => fits('👩🏽‍🍳'.repeat(count)))).toEqual([true, false]);
  });

  it('keeps every word of a comment of many lines, in a few', () => {
    const paragraphs = paragraphsOf('a\r\n\n'.repeat(100));
    expect(paragraphs).toHaveLength(12);
    expect(paragraphs.join(' ').split(' ')).toHaveLength(100);
  });

  it('hears a question in any of the languages, but not in a link', () => {
    const texts = ['How long?', '¿Cuánto', 'كم؟', 'See https://x.example/?a=1'];
    expect(texts.map(soundsLikeQuestion)).toEqual([true, true, true, false]);
  });

  it('completes the mention at the caret', () => {
    const text = 'Ask @coo about it';
    expect(withMention(text, mentionAt(text, 7), 'cook_a')).toBe('Ask @cook_a about it');
    expect(mentionAt('me@coo', 6)).toBeNull();
  });
});

it('allows 20 comments in any minute', () => {
  const times = Array.from({ length: 20 }, (_, n) => n * 1000);
  expect(paceWith(times, 59_999)).toBeNull();
  expect(paceWith(times, 60_000)).toEqual([...times.slice(1), 60_000]);
});

it('counts what a stranger can read, and queues what is unanswered, after any actions', () => {
  const written = (id, fields): StoredComment => ({
    ...UNTOUCHED_COMMENT,
    ...{ id, postId: 'p', creatorId: 'chef', replyToId: null, score: 0, createdAt: 0 },
    ...fields,
  });
  const steps = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...COMMENT_ACTIONS)), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(steps, (actions) => {
      let root = written('root', { authorId: 'ana', kind: 'question' });
      const replies = ['chef', 'chef', 'ben'].map((authorId, n) =>
        written(`reply${n}`, { authorId, parentId: 'root' }),
      );
      for (const reply of replies) root = withReply(root, null, reply);
      for (const [index, action] of actions) {
        const before = replies[index];
        if (before) replies[index] = afterAction(before, action, 1);
        root = before ? withReply(root, before, replies[index]) : afterAction(root, action, 1);
      }
      const open = replies.filter((reply) => isInList(reply, 'replies:root', 'stranger'));
      const read = isInList(root, 'all', 'stranger')
        ? [root, ...open].filter((c) => !c.deleted)
        : [];
      expect(countWithReplies(root)).toBe(read.length);
      expect(isInList(root, 'unanswered', 'chef')).toBe(
        read.includes(root) && !root.dismissed && !read.some((c) => c.authorId === 'chef'),
      );
    }),
    SEEDED,
  );
});
