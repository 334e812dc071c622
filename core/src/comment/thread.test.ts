import { expect, it } from 'vitest';
import { afterAction, BLANK_DRAFT, commentFrom, layOutThread } from '.';

const author = { id: 'ana', handle: 'ana', displayName: 'Ana', avatarPath: null };
const comment = (id, fields = {}) => ({
  ...commentFrom({ ...BLANK_DRAFT, text: id }, { id, postId: 'p', author, createdAt: 1 }),
  fetchedAt: 10,
  ...fields,
});
const news = (changed, gone = []) => ({ openedAt: 5, changed, gone });

function laidOut(sources) {
  const { rows, newIds } = layOutThread({
    ...{ viewerId: 'me', creatorId: 'chef', filter: 'all', withOwnChanges: (same) => same },
    ...{ listed: [], linked: [], written: [], replyPages: [], revealedIds: [] },
    ...sources,
  });
  return { newIds, shown: rows.map((row) => (row.type === 'more' ? row.count : row.comment.text)) };
}

it("keeps others' new comments out of the list until they are revealed", () => {
  const sources = { listed: [comment('a')], news: news([comment('b', { createdAt: 6 })]) };
  expect(laidOut(sources)).toEqual({ shown: ['a'], newIds: ['b'] });
  expect(laidOut({ ...sources, revealedIds: ['b'] })).toEqual({ shown: ['b', 'a'], newIds: [] });
});

it('shows my comment once, on top, wherever else it arrives', () => {
  const stored = comment('mine', { createdAt: 6 });
  const written = [comment('mine', { pending: true, fetchedAt: 0 })];
  expect(laidOut({ written, listed: [comment('a'), stored], news: news([stored]) })).toEqual({
    shown: ['mine', 'a'],
    newIds: [],
  });
});

it('believes the newest word on each comment, and keeps its place', () => {
  const listed = ['a', 'b', 'c', 'd'].map((id) => comment(id));
  const changed = [
    comment('a', { text: 'stale', fetchedAt: 9 }),
    comment('b', { text: 'edited', fetchedAt: 11 }),
  ];
  const gone = [
    { id: 'c', fetchedAt: 11 },
    { id: 'd', fetchedAt: 9 },
  ];
  expect(laidOut({ listed, news: news(changed, gone) }).shown).toEqual(['a', 'edited', 'd']);
});

it("shows the creator's answer unopened, and each reply once when opened", () => {
  const question = comment('q', { replyCount: 3, answerIds: ['r2'] });
  const replies = [1, 2, 3].map((n) => comment(`r${n}`, { parentId: 'q', createdAt: n }));
  const listed = [question, replies[1]];
  expect(laidOut({ listed }).shown).toEqual(['q', 'r2', 2]);
  const replyPages = [{ parentId: 'q', items: replies, next: null }];
  expect(laidOut({ listed, replyPages }).shown).toEqual(['q', 'r1', 'r2', 'r3', 0]);
});

it('puts a linked reply first, under its comment, and pins next', () => {
  const linked = [comment('c', { replyCount: 9 }), comment('r', { parentId: 'c' })];
  const listed = [comment('a'), comment('b', { pinnedAt: 1 }), linked[0]];
  expect(laidOut({ listed, linked }).shown).toEqual(['c', 'r', 8, 'b', 'a']);
});

it('leaves a stub of a comment that I delete only if it has replies', () => {
  const listed = [comment('a'), comment('b', { replyCount: 2 })];
  const withOwnChanges = (one) => afterAction(one, 'delete', 0);
  expect(laidOut({ listed, withOwnChanges }).shown).toEqual(['', 2]);
});
