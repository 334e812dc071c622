import { isRefusal } from '@cooking/core/contract';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { callables } from '../src/handlers';
import { closeLive } from '../src/live/close';
import { makeBlock, uniqueId } from './kit';
import { makeMessage } from './kit/inbox';
import { makeNeighbours } from './kit/neighbours';

const served = Object.fromEntries(callables.map((callable) => [callable.contract.name, callable]));

const startedAt = Date.now();
const first = { cursor: null };
/** Asks about something of the other's, and about the same thing of a friend of both. */
const ofBoth =
  (inputFor) =>
  ({ other, friend }) =>
    [other, friend].map(inputFor);
const onPosts = (more = {}) => ofBoth(({ post }) => ({ postId: post.id, ...first, ...more }));

/** These show people. Each must show the other before the block, and nothing of them after it. */
const SHOWING = {
  getFeed: () => ['following', 'for-you'].map((feed) => ({ feed, ...first })),
  listStories: () => [first],
  listFriends: () => [first],
  listNearby: ({ me }) => [{ cell: me.account.nearbyCell }],
  listFollows: ({ me, other, friend }) =>
    [me, other, friend].flatMap(({ id: userId }) =>
      ['followers', 'following'].map((side) => ({ userId, side, ...first })),
    ),
  searchCatalogue: ({ me }) =>
    ['recipes', 'videos', 'creators'].map((group) => ({ query: { text: me.dish }, group })),
  suggestSearches: ({ other }) => [{ text: other.word.slice(0, -2) }],
  suggestMentions: ({ other }) => [{ text: other.word }],
  getRecipe: ofBoth(({ recipe }) => ({ id: recipe.id })),
  getPreview: ({ other }) => [
    { type: 'profile', id: other.id },
    { type: 'post', id: other.post.id },
    { type: 'recipe', id: other.recipe.id },
    { type: 'collection', id: other.collectionId },
    { type: 'comment', id: other.note.id, postId: other.post.id },
  ],
  syncCookbook: () => [first],
  listShownCollections: ofBoth(({ id }) => ({ ownerId: id, ...first })),
  getCollection: ofBoth(({ collectionId }) => ({ id: collectionId })),
  listCollection: ofBoth(({ collectionId }) => ({ id: collectionId, ...first })),
  listComments: onPosts({ order: 'top', filter: 'all' }),
  listReplies: ofBoth(({ post, note }) => ({ postId: post.id, parentId: note.id, ...first })),
  getComment: ofBoth(({ post, note }) => ({ postId: post.id, id: note.id })),
  getThreadNews: onPosts({ since: startedAt }),
  searchComments: onPosts({ text: 'flour' }),
  findAnswers: onPosts({ text: 'Which flour?' }),
  listLineNotes: onPosts(),
  listCommentQueue: () => [{ queue: 'unanswered', ...first }],
  listReactors: onPosts({ commentId: null, group: 'like' }),
  listLikedPosts: () => [first],
  listNotifications: () => [first],
  listUnreadNotifications: () => [null],
  listThreads: () => [first],
  listUnreadThreads: () => [null],
  listLives: ({ other }) => [{ hostId: null }, { hostId: other.id }],
  getLive: ofBoth(({ live }) => ({ liveId: live.id })),
  listLiveChat: ofBoth(({ live }) => ({ liveId: live.id, since: 0 })),
};

const withoutFlour = ({ me }) => [
  { query: { text: me.dish, without: ['flour'] }, group: 'recipes' },
];

/** These need not show the other even before the block. */
const SUMMING_UP = {
  getTrends: () => [{}],
  getSetAside: withoutFlour,
  searchDoubtful: withoutFlour,
  getAnalytics: () => [{ span: 7 }],
};

/** These are aimed at the other, and must be refused. */
const REACHING = {
  addComment: ({ other }) => [{ id: uniqueId(), postId: other.post.id, text: 'Hello' }],
  getPostTally: ({ other }) => [{ postId: other.post.id }],
  recordView: ({ other }) => [
    { id: uniqueId(), postId: other.post.id, watchedSec: 1, completed: false },
  ],
  sendMessage: ({ other }) => [
    { id: uniqueId(), friendId: other.id, text: 'Hello', photoPath: null, subject: null },
  ],
  checkGiftTarget: ({ other }) => [{ type: 'live', id: other.live.id }],
  sendGift: ({ other }) => [
    { id: uniqueId(), giftType: 'coffee', target: { type: 'post', id: other.post.id } },
  ],
  attendLive: ({ other }) => [{ liveId: other.live.id, visitId: uniqueId(), arriving: true }],
  inviteToBattle: ({ me, other }) => [
    { id: uniqueId(), liveId: me.live.id, rivalLiveId: other.live.id },
  ],
};

/** These answer with nothing, or with the caller's own affairs. */
const SHOWING_NOBODY = `
  createAccount deleteAccount requestUpload removeMedia becomeCreator publishPost
  editPost deletePost saveRecipe deleteRecipe importRecipes settleSaves editComment actOnComments
  saveCommentSettings switchComments countShare markRead sendReport stateRegion redeemReceipt
  verifyIdentity withdrawDiamonds orderBoost checkMayGoLive startLive hostLive endLive leaveLive
  acceptBattle leaveBattle editEntries editRecipe checkAppVersion requestUploads`.match(/\w+/g);

const FOR_MODERATORS = ['listOpenReports', 'listRunningBoosts', 'listModerationLog', 'moderate'];
const WALKED_APART = ['listBlocked', 'getMyData'];

async function ask(name, inputsFor, side) {
  const answers = inputsFor(side).map((data) =>
    served[name]({ auth: { uid: side.me.id }, data, rawRequest: { headers: {} } }).catch(
      (error) => {
        if (isRefusal(error) && error.code !== 'invalid-input') return 'refused';
        throw error;
      },
    ),
  );
  return JSON.stringify(await Promise.all(answers));
}

async function thoseThatShow(walked, side) {
  const names = [];
  for (const [name, inputsFor] of Object.entries(walked)) {
    const answer = await ask(name, inputsFor, side);
    if (answer.includes(side.other.id) || answer.includes(side.other.word)) names.push(name);
  }
  return names;
}

it('knows of every callable', () => {
  const walked = Object.keys({ ...SHOWING, ...SUMMING_UP, ...REACHING });
  const known = [...walked, ...WALKED_APART, ...SHOWING_NOBODY, ...FOR_MODERATORS];
  expect(Object.keys(served).sort()).toEqual(known.sort());
});

describe('a block', () => {
  const sides = {};
  const shownBefore = {};

  beforeAll(async () => {
    vi.stubEnv('FUNCTIONS_EMULATOR', 'true');
    const [blocker, blocked, friend] = await makeNeighbours(3);
    sides.blocker = { me: blocker, other: blocked, friend };
    sides.blocked = { me: blocked, other: blocker, friend };
    for (const [name, side] of Object.entries(sides)) {
      const { me, other } = side;
      const question = { id: uniqueId(), postId: me.post.id, text: 'Why?', kind: 'question' };
      await ask('addComment', () => [question], { me: other });
      await makeMessage(other, me, 'Still unread');
      shownBefore[name] = await thoseThatShow(SHOWING, side);
    }
    await makeBlock(blocker, blocked);
  });

  afterAll(async () => {
    for (const { live } of Object.values(sides.blocker)) await closeLive(live.id, Date.now());
    vi.unstubAllEnvs();
  });

  it.each(['blocker', 'blocked'])('leaves the %s no trace of the other', async (name) => {
    expect.soft(shownBefore[name]).toEqual(Object.keys(SHOWING));
    expect(await thoseThatShow({ ...SHOWING, ...SUMMING_UP }, sides[name])).toEqual([]);
    // My own records keep the ids that they were made with, but no name or word of the other's.
    expect(await ask('getMyData', () => [first], sides[name])).not.toContain(
      sides[name].other.word,
    );
  });

  it.each(Object.keys(REACHING))('refuses %s both ways', async (name) => {
    for (const side of Object.values(sides))
      expect(await ask(name, REACHING[name], side)).toBe('["refused"]');
  });

  it('is listed only for the blocker', async () => {
    const listing = { listBlocked: () => [first] };
    expect(await thoseThatShow(listing, sides.blocker)).toEqual(['listBlocked']);
    expect(await thoseThatShow(listing, sides.blocked)).toEqual([]);
  });
});
