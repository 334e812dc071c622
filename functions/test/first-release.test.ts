import { accountSchema } from '@cooking/core/account';
import { battleSchema } from '@cooking/core/battle';
import { boostSchema } from '@cooking/core/boost';
import { Catalogue } from '@cooking/core/catalogue';
import {
  commentSettingsSchema,
  storedCommentSchema,
  threadSignalSchema,
} from '@cooking/core/comment';
import { collectionSchema, entrySchema } from '@cooking/core/cookbook';
import { chatLineSchema, liveSchema, signalSchema, stillSchema } from '@cooking/core/live';
import { conversationSchema, messageSchema } from '@cooking/core/message';
import { logEntrySchema } from '@cooking/core/moderation';
import * as notification from '@cooking/core/notification';
import { storedPostSchema } from '@cooking/core/post';
import { presenceSchema } from '@cooking/core/presence';
import { profileSchema } from '@cooking/core/profile';
import { editRecipe, getRecipe, recipeSchema } from '@cooking/core/recipe';
import { editOf } from '@cooking/core/recipe-merge';
import { reportSchema } from '@cooking/core/report';
import { searchListsSchema } from '@cooking/core/search-lists';
import { shoppingEntrySchema } from '@cooking/core/shopping';
import { ledgerEntrySchema, regionSchema, walletSchema } from '@cooking/core/wallet';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { catalogueRoot, unpack } from '../src/catalogue/packing';
import { clearAbandonedUploads, endBoosts, eraseDeletedAccounts, sweepLives } from '../src/domains';
import { callables } from '../src/handlers';
import { callAs, stored, uniqueId } from './kit';
import { makeChoice } from './kit/engagement';
import {
  firstReleaseDocuments,
  firstReleaseRecipe,
  ines,
  restoreFirstRelease,
  rosa,
  tariq,
} from './kit/first-release';
import { giftTo } from './kit/money';
import { collectionOf } from './rules/matrix/rows';

const [soup, dal] = ['Quillon leek soup', 'Fennwick dal'].map(firstReleaseRecipe);
const pathsIn = (name: string) =>
  Object.keys(firstReleaseDocuments).filter((path) => collectionOf(path) === name);
const idIn = (name: string, isWanted) =>
  pathsIn(name)
    .find((path) => isWanted(firstReleaseDocuments[path]))
    .split('/')
    .at(-1);

/** The other collections have no schema in core, and are reached through the callables below. */
const SCHEMAS = {
  accounts: accountSchema,
  'accounts/shopping': shoppingEntrySchema,
  battles: battleSchema,
  boosts: boostSchema,
  collections: collectionSchema,
  comments: storedCommentSchema,
  commentSettings: commentSettingsSchema.partial(),
  conversations: conversationSchema,
  'conversations/messages': messageSchema,
  'cookbooks/entries': entrySchema,
  inboxes: notification.inboxSignalSchema,
  liveLines: chatLineSchema,
  lives: liveSchema,
  liveSignals: signalSchema,
  liveStills: stillSchema,
  moderationLog: logEntrySchema,
  notifications: notification.notificationRowSchema,
  notificationSettings: notification.notificationSettingsSchema,
  posts: storedPostSchema,
  presence: presenceSchema,
  profiles: profileSchema,
  recipes: recipeSchema,
  regions: regionSchema,
  reports: reportSchema,
  searchLists: searchListsSchema,
  threads: threadSignalSchema,
  transactions: ledgerEntrySchema,
  wallets: walletSchema,
};

it.each(Object.entries(SCHEMAS))('reads the %s of the first release', (name, schema) => {
  expect(pathsIn(name)).not.toEqual([]);
  for (const path of pathsIn(name)) {
    const fields = firstReleaseDocuments[path];
    const read = schema.parse({ ...fields, id: path.split('/').at(-1) });
    // A schema may fall back on a default for what it cannot read, which would pass unnoticed.
    const texts = Object.entries(fields).filter(
      ([field, value]) => field in read && typeof value !== 'object',
    );
    expect(read, path).toMatchObject(Object.fromEntries(texts));
  }
});

it('reads the first release’s catalogue, or has a format of its own to build', () => {
  const [head] = pathsIn('catalogues');
  const packs = [...pathsIn('catalogues/chunks'), ...pathsIn('catalogues/changes')];
  const catalogue = new Catalogue();
  for (const path of head === catalogueRoot.path ? packs : []) {
    catalogue.apply(unpack({ get: (field) => firstReleaseDocuments[path][field] }));
  }
  const isListed = [...catalogue.revisions()].some(({ id }) => id === soup.postId);
  expect(isListed).toBe(head === catalogueRoot.path);
});

describe('with the first release’s documents stored', () => {
  beforeAll(restoreFirstRelease);

  const first = { cursor: null };
  const onSoup = { postId: soup.postId, ...first };
  const liveId = idIn('lives', ({ hostId }) => hostId === tariq.id);
  const weeknights = idIn('collections', ({ name }) => name === 'Weeknights');

  it.each([
    ['getRecipe', { id: dal.id }, rosa, '1 tsp cumin seeds'],
    ['syncCookbook', first, rosa, 'Double the cumin', 'Gran’s barley stew', 'شاي', 'Weeknights'],
    ['listCollection', { id: weeknights, ...first }, tariq, 'Fennwick dal'],
    ['getFeed', { feed: 'following', ...first }, rosa, 'Dal for Monday'],
    ['searchCatalogue', { query: { text: 'quillon' }, group: 'recipes' }, ines, soup.postId],
    ['listComments', { ...onSoup, order: 'top', filter: 'all' }, ines, 'onions instead'],
    ['searchComments', { ...onSoup, text: 'onions' }, ines, 'onions instead'],
    ['listReactors', { ...onSoup, commentId: null, group: 'like' }, rosa, 'Tariq Fenn'],
    ['listNotifications', first, rosa, '"like"', '"comment"', '"tip"'],
    ['listThreads', first, rosa, 'Bring bread.'],
    ['listFriends', first, rosa, 'Tariq Fenn'],
    ['listBlocked', first, rosa, 'Pan Seller'],
    ['listFollows', { userId: rosa.id, side: 'followers', ...first }, tariq, 'Inès Marlow'],
    ['getLive', { liveId }, ines, 'Dal, slowly'],
    ['getAnalytics', { span: 7 }, rosa, soup.postId],
    ['getMyData', first, rosa, 'birthday candles', 'nan’s chutney', 'casino'],
  ])('%s answers from them', async (name, input, user, ...texts) => {
    const { contract } = callables.find((served) => served.contract.name === name);
    // Search hears of the posts from their triggers.
    await expect
      .poll(
        async () => {
          const answer = JSON.stringify(await callAs(user, contract, input));
          return texts.filter((text) => !answer.includes(text));
        },
        { timeout: name === 'searchCatalogue' ? 60_000 : 5000 },
      )
      .toEqual([]);
  });

  it('goes on from their recipes, counts and wallets', async () => {
    const { recipe } = await callAs(rosa, getRecipe, soup);
    const edits = [editOf(uniqueId(), recipe, { ...recipe, title: 'Quillon soup' })];
    await callAs(rosa, editRecipe, { id: soup.id, edits });
    const { id, updatedAt, ...unchanged } = soup;
    expect(await stored(`recipes/${id}`)).toEqual({
      ...unchanged,
      title: 'Quillon soup',
      updatedAt: expect.any(Timestamp),
    });

    await makeChoice(ines, { id: soup.postId });
    await giftTo(tariq, { type: 'post', id: soup.postId }, 'ice-cream');
    const before = (path: string) => firstReleaseDocuments[path];
    expect((await stored(`wallets/${rosa.id}`)).diamonds).toBe(
      2 * before(`wallets/${rosa.id}`).diamonds,
    );
    await expect
      .poll(async () => (await stored(`posts/${soup.postId}`)).likeCount)
      .toBe(before(`posts/${soup.postId}`).likeCount + 1);
  });

  it('finishes the scheduled work that they left', async () => {
    for (const job of [sweepLives, endBoosts, eraseDeletedAccounts, clearAbandonedUploads])
      await job(Date.now());
    expect(await stored(`lives/${liveId}`)).not.toMatchObject({ state: 'live' });
    expect(await stored(pathsIn('boosts')[0])).toMatchObject({ state: 'completed' });
    expect(await stored(pathsIn('deletions')[0])).toMatchObject({ round: 'last' });
    expect(await stored(pathsIn('looseFiles')[0])).toBeUndefined();
  });
});
