import { getRecipe } from '@cooking/core/recipe';
import { readFile } from 'node:fs/promises';
import { continueErasing, LAST_ROUND_AFTER_MS } from '../functions/src/account/erasing/job';
import { loadSignIn } from '../functions/src/account/sign-in';
import { OVERLAP_MS } from '../functions/src/catalogue/change-log';
import { currentCatalogue } from '../functions/src/catalogue/replica';
import { tendCatalogue } from '../functions/src/catalogue/tend';
import { closeLive } from '../functions/src/live/close';
import { makeLeaver } from '../functions/test/kit/leaver';
import { entriesOf } from '../functions/test/kit/money';
import { scanDatabase, scanMedia } from '../functions/test/kit/scan';
import { collectionOf, ROWS } from '../functions/test/rules/matrix/rows';
import { button, callAs, checkScreen, expect, shown, signedInState, stored, test } from './kit';

/** These hold no person's id, or only for a moment. The leaver must be in every other collection. */
const NAMELESS = `
  catalogues catalogues/changes catalogues/chunks catalogues/recounted deletions demo liveStills
  lockouts programmeRuns threads threads/digests`.match(/\S+/g);

const collectionsOf = (paths) => [...new Set(paths.map(collectionOf))];

const eventually = (read) => expect.poll(read, { timeout: 120_000, intervals: [2000] });

/** The emulator's tokens have no signature, so a test can date one back. */
async function signedInYesterday(user, origin) {
  const state = await signedInState(user, origin);
  const [kept] = state.origins[0].localStorage;
  const [, part] = JSON.parse(kept.value).stsTokenManager.accessToken.split('.');
  const claims = JSON.parse(Buffer.from(part, 'base64url').toString());
  claims.auth_time -= 86_400;
  kept.value = kept.value.replace(part, Buffer.from(JSON.stringify(claims)).toString('base64url'));
  return state;
}

async function withoutMediaStore(work) {
  const { MEDIA_FOLDER } = process.env;
  delete process.env.MEDIA_FOLDER;
  await work().finally(() => Object.assign(process.env, { MEDIA_FOLDER }));
}

test('someone who used every feature leaves nothing behind @check-deletion', async ({
  visit,
  baseURL,
}) => {
  test.slow();
  const { leaver, friend, mention } = await makeLeaver();
  const { id, word } = leaver;
  const [before] = await scanDatabase(id);
  expect(new Set([...collectionsOf(before), ...NAMELESS])).toEqual(new Set(ROWS.keys()));
  expect((await scanMedia(`${id}/`)).length).toBeGreaterThan(5);

  const page = await visit(leaver, '/settings', {
    storageState: await signedInYesterday(leaver, baseURL),
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    signIn: [{ email: `${word}@example.com` }],
    profile: [{ handle: leaver.handle }],
    shoppingList: [{ text: word }],
  });

  await eventually(() => stored(`posts/${friend.post.id}`)).toMatchObject({
    likeCount: 1,
    saveCount: 1,
    shareCount: 1,
    viewCount: 1,
  });
  await eventually(() => stored(`comments/${friend.note.id}`)).toMatchObject({
    reactionCounts: { fire: 1 },
  });
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('radio', { name: 'Pay me $0.05' }).click();
  await checkScreen(page, 'safety-delete');
  await button(page, 'Delete my account').click();
  const fields = page.getByRole('dialog').getByRole('textbox');
  await fields.first().fill('A Cook');
  await fields.last().fill('12345678');
  await button(page, 'Verify').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, /^Sign in again/)).toBeVisible();
  await button(page, /link$/).click();
  await expect(page.getByRole('textbox', { name: 'Sign-in link' })).toBeVisible();
  await checkScreen(page, 'safety-sign-in-again');
  await button(page, /^Open/).click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Enter as a demo cook')).toBeVisible();
  await expect(callAs(friend, getRecipe, { id: leaver.recipe.id })).rejects.toThrow('unavailable');

  await expect(withoutMediaStore(() => continueErasing(id, Date.now()))).rejects.toThrow(
    'No media store',
  );
  const { done, alias } = await stored(`deletions/${id}`);
  expect(done).toContain('ties');
  expect(await stored(`posts/${leaver.post.id}`)).toBeDefined();
  await continueErasing(id, Date.now());

  // The last round comes hours later, when every trigger and the minute's jobs have long run.
  await eventually(async () => (await currentCatalogue()).get('person', id)).toBeNull();
  await eventually(() => stored(`profiles/${friend.id}`)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  await eventually(async () =>
    collectionsOf((await scanDatabase(id))[0]).filter((name) =>
      /^(counted|circles|comments)$/.test(name),
    ),
  ).toEqual([]);
  await tendCatalogue();
  const quietAt = Date.now();
  await expect.poll(Date.now).toBeGreaterThan(quietAt + OVERLAP_MS);
  await continueErasing(id, Date.now() + LAST_ROUND_AFTER_MS);

  const [naming, quoting] = await scanDatabase(id, word);
  expect(naming).toEqual([]);
  // The friend typed the handle, and keeps their own words.
  expect(quoting.filter((path) => !path.startsWith(`threads/${friend.post.id}/`))).toEqual([
    `comments/${mention.id}`,
  ]);
  const { byId } = await stored(`threads/${friend.post.id}/digests/0`);
  expect(JSON.stringify({ ...byId, [mention.id]: '' })).not.toContain(word);
  expect(await scanMedia(id)).toEqual([]);
  expect(await loadSignIn(id)).toBeNull();

  expect(await stored(`posts/${friend.post.id}`)).toMatchObject({
    likeCount: 0,
    saveCount: 0,
    shareCount: 0,
    viewCount: 0,
    commentCount: 4,
  });
  expect(await stored(`comments/${friend.note.id}`)).toMatchObject({
    reactionCounts: { fire: 0 },
    replyCount: 1,
  });
  expect(await stored(`wallets/${friend.id}`)).toMatchObject({ diamonds: 10 });
  expect((await entriesOf(friend)).filter(({ kind }) => kind === 'gift_received')).toHaveLength(2);
  const ledger = (await entriesOf({ id: alias })).filter(({ currency }) => currency !== 'money');
  expect(ledger).toContainEqual(
    expect.objectContaining({ kind: 'withdrawal', amount: -5, status: 'succeeded' }),
  );
  expect(ledger.reduce((sum, { amount }) => sum + amount, 0)).toBe(0);
  await closeLive(friend.live.id, Date.now());
});
