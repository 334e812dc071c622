import { faceOfPost } from '@cooking/core/cookbook';
import { GIFT_COINS, GIFT_TYPES } from '@cooking/core/gift';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { setTimeout } from 'node:timers/promises';
import { signedInState } from '../../e2e/kit';
import { db, makeFollow, makeRecipe, makeUser, stored } from '../../functions/test/kit';
import { fund, makeCreator } from '../../functions/test/kit/money';
import { Device } from './device';
import { NETWORK_FAULTS, startFaultyNetwork } from './faulty-network';
import { killed } from './kill-functions';
import { serveHeadlessApp } from './serve-app';

const SEED = Number(process.env.FAULTS_SEED ?? 1);
const PEOPLE = 8;
const EACH_DOES = { save: 30, comment: 20, message: 30, upload: 10, import: 10, gift: 25 };
const KILLED_SHARE = 0.02;
const COINS = 100_000;

function seededRandom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat(1e9 - 1)), { seed, numRuns: 10_000 });
  let drawn = 0;
  return () => draws[drawn++ % draws.length] / 1e9;
}

const recipeText = (name) =>
  JSON.stringify({
    '@type': 'Recipe',
    name,
    recipeIngredient: ['2 eggs'],
    recipeInstructions: ['Boil them.'],
  });

/** One person's operations in a seeded order. No two are alike, so a double would show. */
function planOf(posts, chance) {
  const all = Object.entries(EACH_DOES).flatMap(([kind, count]) =>
    times(count, (at) => ({
      kind,
      words: `${kind} ${at}`,
      post: posts[at],
      gift: { postId: posts[at].id, type: GIFT_TYPES[at % GIFT_TYPES.length] },
      killedAfterMs: at === 0 || chance() < KILLED_SHARE ? 250 * chance() ** 2 : null,
    })),
  );
  return sortBy(all, () => chance());
}

async function perform(device: Device, friend, { kind, words, post, gift, killedAfterMs }) {
  if (kind === 'save') await device.take((app, face) => app.save(face), faceOfPost(post, friend));
  if (kind === 'comment')
    await device.take((app, [id, text]) => app.onPost[id].comment(text), [post.id, words]);
  if (kind === 'message') await device.take((app, to) => app.message(...to), [friend, words]);
  if (kind === 'upload') await device.take((app, caption) => app.publish(caption), words);
  if (kind === 'import') await device.importText(recipeText(words));
  if (killedAfterMs !== null) {
    if (kind === 'gift') void device.tapGift(gift);
    await setTimeout(killedAfterMs);
    await device.killAndLaunch();
  }
  if (kind === 'gift') await device.giftUntilSent(gift);
}

async function valuesOf(field, collection, ownerField, ownerId) {
  const { docs } = await db.collection(collection).where(ownerField, '==', ownerId).get();
  return docs.map((row) => row.get(field)).sort();
}

async function expectEachOnce(person, cook, plan) {
  const planned = (kind, valueOf = ({ words }) => words) =>
    plan.flatMap((operation) => (operation.kind === kind ? valueOf(operation) : []));
  const thread = `conversations/${[person.id, cook.id].sort().join('_')}/messages`;
  const messages = await db.collection(thread).orderBy('createdAt').get();
  const giftTypes = planned('gift', ({ gift }) => gift.type);
  expect({
    saves: await valuesOf('title', `cookbooks/${person.id}/entries`, 'saved', true),
    comments: await valuesOf('text', 'comments', 'authorId', person.id),
    messages: messages.docs.map((message) => message.get('text')),
    uploads: await valuesOf('caption', 'posts', 'authorId', person.id),
    imports: await valuesOf('title', 'recipes', 'authorId', person.id),
    gifts: await valuesOf('giftType', 'gifts', 'senderId', person.id),
    coins: (await stored(`wallets/${person.id}`)).coins,
  }).toEqual({
    saves: [...planned('save', ({ post }) => post.recipe.title), ...planned('import')].sort(),
    comments: planned('comment').sort(),
    messages: planned('message'),
    uploads: planned('upload').sort(),
    imports: planned('import').sort(),
    gifts: giftTypes.toSorted(),
    coins: COINS - sumBy(giftTypes, (type) => GIFT_COINS[type]),
  });
}

async function expectExactCounts(cook, posts, operations) {
  const doneTo = (post, kind) => operations.filter((one) => one.kind === kind && one.post === post);
  for (const post of posts) {
    expect(await stored(`posts/${post.id}`)).toMatchObject({
      saveCount: doneTo(post, 'save').length,
      commentCount: doneTo(post, 'comment').length,
    });
  }
  const gifts = posts.flatMap((post) => doneTo(post, 'gift'));
  const diamonds = sumBy(gifts, ({ gift }) => GIFT_COINS[gift.type] / 2);
  expect(await stored(`wallets/${cook.id}`)).toMatchObject({ diamonds });
}

test('1,000 operations through faults and kills: none is lost, none doubled', async ({
  browser,
}) => {
  const cook = { ...(await makeCreator()), avatarPath: null };
  const posts = [];
  for (const at of times(EACH_DOES.save)) {
    const post = { visibility: 'friends' };
    const { postId } = await makeRecipe(cook, { title: `Dish ${at}`, post });
    posts.push({ ...(await stored(`posts/${postId}`)), id: postId });
  }
  const tally = {};
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const { appPorts, untilQuiet } = await startFaultyNetwork(seededRandom(-SEED), count);
  const origin = await serveHeadlessApp(appPorts);

  async function live(seed) {
    const person = await makeUser();
    await makeFollow(person, cook);
    await makeFollow(cook, person);
    await fund(person, { coins: COINS });
    const context = await browser.newContext({ storageState: await signedInState(person, origin) });
    context.on('weberror', (fault) => expect.soft(fault.error()).toBeNull());
    const device = new Device(
      context,
      `${origin}/?${posts.map(({ id }) => `post=${id}`).join('&')}`,
    );
    await device.launch();
    const plan = planOf(posts, seededRandom(seed));
    for (const operation of plan) {
      await perform(device, cook, operation);
      count('operations');
      if (operation.killedAfterMs !== null) count('apps killed');
    }
    await device.untilAllIsSent();
    await untilQuiet();
    await context.close();
    await expectEachOnce(person, cook, plan);
    return plan;
  }

  const plans = await Promise.all(times(PEOPLE, (at) => live(1000 * SEED + at)));
  await expectExactCounts(cook, posts, plans.flat());
  console.log(`With FAULTS_SEED=${SEED}:`, { ...tally, 'functions killed': killed.processes });
  expect(killed.processes).toBeGreaterThan(0);
  expect(tally.operations).toBe(1000);
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(NETWORK_FAULTS));
});
