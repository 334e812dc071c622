import {
  getTrends,
  searchCatalogue,
  searchQuerySchema,
  suggestSearches,
} from '@cooking/core/search';
import { expect, it } from 'vitest';
import { appendChanges } from '../src/catalogue/change-log';
import { refreshEntries } from '../src/catalogue/refresh';
import { revisionsOf } from '../src/catalogue/sources';
import { handleSearch, handleSuggest, handleTrends } from '../src/search/handlers';
import {
  allPages,
  callAs,
  callerOf,
  db,
  makeBlock,
  makeFollow,
  makePost,
  makeRecipe,
  makeUser,
  uniqueId,
} from './kit';

const uniqueWord = () =>
  `zq${uniqueId()
    .slice(-12)
    .replace(/\d/g, (digit) => 'ghjklmnprt'[digit])}x`;
const lines = (...texts) => texts.map((text, at) => ({ id: String(at), heading: false, text }));
const ask = (viewer, query, rest = {}) =>
  handleSearch(searchCatalogue.input.parse({ query, ...rest }), callerOf(viewer));
const idsFound = async (...asked) => (await ask(...asked)).items.map(({ id }) => id);

/** How many of the ways in which a word could show do show it. */
async function tracesOf(word, viewer) {
  const query = (text) => searchQuerySchema.parse({ text });
  const [exact, closest, mistyped, narrowed, suggestions, trends] = await Promise.all([
    ask(viewer, { text: word }),
    ask(viewer, { text: `${word} ${uniqueWord()}` }),
    ask(viewer, { text: word.replace('zq', 'zw') }),
    ask(viewer, { text: word, maxMinutes: 1 }),
    handleSuggest(query(word.slice(0, -2)), callerOf(viewer)),
    handleTrends(query(word), callerOf(viewer)),
  ]);
  return [
    exact.items[0],
    closest.items[0],
    mistyped.correction,
    narrowed.drop,
    suggestions[0],
    trends.recipes[0],
    trends.hashtags[0],
  ].filter(Boolean).length;
}

it('serves search, suggestions and trends to the signed in, and refuses bad input', async () => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  const word = uniqueWord();
  const post = { hashtags: [`${word}é`], likeCount: 2 };
  const { postId } = await makeRecipe(author, {
    title: `${word} pâté`,
    ingredients: lines('150 g smoked mackerel, flaked'),
    post,
  });

  expect(
    await callAs(viewer, searchCatalogue, { query: { text: word, ingredients: ['fish'] } }),
  ).toMatchObject({
    group: 'recipes',
    next: null,
    items: [
      {
        id: postId,
        person: { id: author.id },
        reasons: [{ field: 'title' }, { field: 'ingredient' }],
      },
    ],
  });
  expect(await callAs(viewer, suggestSearches, { text: word })).toMatchObject([
    { label: `#${word}é` },
    { kind: 'title' },
  ]);
  expect(await callAs(viewer, getTrends, { text: word })).toMatchObject({
    recipes: [{ id: postId }],
    hashtags: post.hashtags,
  });

  await expect(callAs(null, searchCatalogue, { query: {} })).rejects.toThrow('signed-out');
  for (const bad of [{ query: { text: 'a'.repeat(201) } }, { query: {}, cursor: 'nonsense' }]) {
    await expect(callAs(viewer, searchCatalogue, bad)).rejects.toThrow('invalid-input');
  }
});

it('shows each audience its own posts, and nobody a private recipe or a story', async () => {
  const [author, stranger, follower, friend] = await Promise.all(
    [1, 2, 3, 4].map(() => makeUser()),
  );
  await makeFollow(follower, author);
  await makeFollow(friend, author);
  await makeFollow(author, friend);
  const caption = uniqueWord();
  await Promise.all([
    ...['everyone', 'followers', 'friends'].map((visibility) =>
      makePost(author, { caption, visibility }),
    ),
    makePost(author, { caption, type: 'story', expiresAt: Date.now() + 60_000 }),
    makeRecipe(author, { title: caption }),
  ]);
  const found = await Promise.all(
    [stranger, follower, friend, author].map((viewer) => idsFound(viewer, { text: caption })),
  );
  expect(found.map(({ length }) => length)).toEqual([1, 2, 3, 3]);
});

it.each([
  ['deleted', ({ post }) => post.delete()],
  ['removed', ({ post }) => post.update({ status: 'removed' })],
  ['for friends now', ({ post }) => post.update({ visibility: 'friends' })],
  ['by someone who blocked the viewer', ({ author, viewer }) => makeBlock(author, viewer)],
  ['by someone who is gone', ({ author }) => db.doc(`profiles/${author.id}`).delete()],
])('shows no trace of a post that is %s, though the index still has it', async (_, hide) => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  const word = uniqueWord();
  const { postId } = await makeRecipe(author, {
    title: `${word} stew`,
    post: { hashtags: [word], likeCount: 1 },
  });
  const post = db.doc(`posts/${postId}`);
  // Dated ahead, so that no trigger can bring the index up to date.
  const [revision] = await revisionsOf('post', [await post.get()]);
  await appendChanges([{ ...revision, readAt: revision.readAt + 60_000 }]);
  expect(await tracesOf(word, viewer)).toBe(7);
  await hide({ post, author, viewer });
  expect(await tracesOf(word, viewer)).toBe(0);
  await appendChanges([{ ...revision, readAt: revision.readAt + 60_001, entry: null }]);
});

it('says whether the viewer follows a creator as it is now', async () => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  await makeFollow(viewer, author);
  const caption = uniqueWord();
  await makePost(author, { caption });
  await refreshEntries('person', [author.id]);
  const first = async (group) => (await ask(viewer, { text: caption }, { group })).items[0];
  expect(await first('videos')).toMatchObject({ followed: null });
  expect(await first('creators')).toMatchObject({ id: author.id, followed: true });
  await db.doc(`follows/${viewer.id}_${author.id}`).delete();
  expect(await first('creators')).toMatchObject({ id: author.id, followed: false });
});

it('hides two people from each other once one blocks the other', async () => {
  const [first, second] = await Promise.all([makeUser(), makeUser()]);
  const finds = async (viewer, other) =>
    (await idsFound(viewer, { text: `@${other.handle}` })).includes(other.id);
  await expect
    .poll(() => Promise.all([finds(first, second), finds(second, first)]))
    .toEqual([true, true]);
  await makeBlock(first, second);
  expect(await Promise.all([finds(first, second), finds(second, first)])).toEqual([false, false]);
});

it('pages through tied posts, and keeps to a stored avoid list that the device did not send', async () => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  const title = uniqueWord();
  const made = await Promise.all(
    Array.from({ length: 14 }, (_, at) =>
      makeRecipe(author, {
        title,
        ingredients: lines(at < 3 ? 'tahini' : 'leek'),
        post: { createdAt: 1000 },
      }),
    ),
  );
  await db.doc(`searchLists/${viewer.id}`).set({ v: 1, avoidedAllergens: ['sesame'] });
  const found = await allPages((cursor) =>
    ask(viewer, { text: title }, { group: 'videos', cursor }),
  );
  expect(found.map(({ id }) => id).sort()).toEqual(
    made
      .slice(3)
      .map(({ postId }) => postId)
      .sort(),
  );
});

it('ranks trends by activity that fades with age, and falls back to the newest', async () => {
  const author = await makeUser();
  const post = (title, choices) => makeRecipe(author, { title, post: choices });
  const trends = () =>
    handleTrends(searchQuerySchema.parse({ creators: [author.id] }), callerOf(author));
  await post('Unseen', {});
  expect(await trends()).toMatchObject({
    recipes: [],
    newest: [{ post: { recipe: { title: 'Unseen' } } }],
  });
  await post('Liked', { likeCount: 2 });
  await post('Saved', { saveCount: 2 });
  await post('Old', { likeCount: 20, createdAt: Date.now() - 60 * 86_400_000 });
  expect((await trends()).recipes.map(({ post }) => post.recipe.title)).toEqual([
    'Saved',
    'Liked',
    'Old',
  ]);
});

it('follows an edited caption and a new name through the triggers', async () => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  const { id } = await makePost(author);
  const [caption, displayName] = [uniqueWord(), uniqueWord()];
  await db.doc(`posts/${id}`).update({ caption });
  await db.doc(`profiles/${author.id}`).update({ displayName });
  await expect.poll(() => idsFound(viewer, { text: caption })).toEqual([id]);
  await expect.poll(() => idsFound(viewer, { text: displayName })).toEqual([author.id]);
});
