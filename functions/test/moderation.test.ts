import { getMyData } from '@cooking/core/account';
import { getRecipe } from '@cooking/core/recipe';
import { listBlocked } from '@cooking/core/relation';
import { reportId } from '@cooking/core/report';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, it } from 'vitest';
import { inRoot } from '../../scripts/local/paths';
import { handleListNotifications } from '../src/notification/lists';
import { handleSendReport } from '../src/report/reports';
import { auth } from '../src/shared/firebase';
import { callAs, callerOf, db, makePost, makeRecipe, makeUser, stored } from './kit';
import { makeModerator, openTerminal } from './kit/back-office';
import { makePicture } from './kit/cookbook';
import { commentCountOf, makeComment, textsSeenBy } from './kit/engagement';
import { buyBoost } from './kit/leaver';
import { makeLive } from './kit/live';
import { entriesOf, makeCreator } from './kit/money';
import { scanMedia } from './kit/scan';

let moderator, reporter;
beforeAll(async () => {
  [moderator, reporter] = await Promise.all([makeModerator(), makeUser()]);
});

async function report(targetType, { id: targetId }, { from = reporter, ...more } = {}) {
  await handleSendReport(
    { targetType, targetId, reason: 'spam', details: '', ...more },
    callerOf(from),
  );
  return reportId(from.id, { targetType, targetId });
}

const statusOf = async (id) => (await stored(`reports/${id}`)).status;

async function toldTo(user) {
  const { items } = await handleListNotifications({ cursor: null }, callerOf(user));
  return items.map(({ kind, values }) => `${kind}: ${values.reason}`).sort();
}

it('serves only moderators, from the grant to the revocation', async () => {
  const user = await makeUser();
  const email = `${user.handle}@example.com`;
  await auth.createUser({ uid: user.id, email });
  const run = openTerminal(async () => {
    const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
    const mailbox = await fetch(`http://${host}/emulator/v1/projects/${project}/oobCodes`);
    return (await mailbox.json()).oobCodes.find((mail) => mail.email === email).oobLink;
  });
  await expect(run('reports')).rejects.toThrow('Sign in first');
  await run(`sign-in ${email}`);
  for (const line of ['reports', 'boosts', 'log', `suspend ${reporter.handle} --reason spam`]) {
    await expect(run(line)).rejects.toThrow('Only a moderator');
  }
  await run(`grant ${user.handle}`);
  expect(await run('log')).toContain(`(operator) grant user ${user.id}`);
  await expect(run('end-live missing --reason spam')).rejects.toThrow('no such');
  await run(`revoke ${user.handle}`);
  await expect(run('log')).rejects.toThrow('Only a moderator');
});

it('runs as a command, which fails with a message', () =>
  expect(
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'scripts/backoffice.ts', 'grant', 'nobody_at_all'],
      { cwd: inRoot('.') },
    ),
  ).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('There is no such') }));

it('lists a report with its content as plain text, until it is dismissed', async () => {
  const caption = 'Soup\u001b[2J\u009b31m\u202e\r\nreport forged';
  const { postId } = await makeRecipe(await makeUser(), {
    post: { caption, visibility: 'friends' },
  });
  const id = await report('post', { id: postId }, { details: caption });
  const printed = await moderator.run('reports');
  expect(printed).toContain(`report ${id}`);
  expect(printed).toContain('now: "Soup\\u001b[2J\\u009b31m\\u202e\\r\\nreport forged"');
  expect(printed).toContain('now: "200 g flour"');
  expect(printed).not.toMatch(/(?!\n)[\p{Cc}\p{Bidi_Control}]|^report forged/mu);

  await moderator.run(`dismiss ${id}`);
  expect(await moderator.run('reports')).not.toContain(id);
  expect(await stored(`posts/${postId}`)).toBeDefined();
});

it('keeps the chat line for which someone was reported, if it is theirs', async () => {
  const [pest, bystander] = await Promise.all([makeUser(), makeUser()]);
  const line = await db.collection('liveLines').add({ authorId: pest.id, body: 'Rude words' });
  const excerptOf = async (user) =>
    (await stored(`reports/${await report('user', user, { chatLineId: line.id })}`)).excerpt;
  expect(await excerptOf(pest)).toContain('Rude words');
  expect(await excerptOf(bystander)).not.toContain('Rude words');
});

it('removes a post, a comment and a profile’s words, tells the author, and logs it', async () => {
  const author = await makeUser({ displayName: 'Rude', bio: 'Ruder' });
  const post = await makePost(author, { mediaPaths: [await makePicture(author)] });
  const elsewhere = await makePost(reporter);
  const comment = await makeComment(author, elsewhere, 'Rudest');
  const second = await report('post', post, { from: moderator });
  await moderator.run(`remove ${await report('post', post)}`);
  await moderator.run(`remove ${await report('comment', comment)} --reason hate`);
  await moderator.run(`remove ${await report('user', author)}`);

  expect(await stored(`posts/${post.id}`)).toBeUndefined();
  expect(await scanMedia(post.mediaPaths[0])).toEqual([]);
  await expect(moderator.run(`dismiss ${second}`)).rejects.toThrow('already acted');
  expect(await statusOf(second)).toBe('actioned');
  expect([await textsSeenBy(reporter, elsewhere), await commentCountOf(elsewhere)]).toEqual([
    [],
    0,
  ]);
  expect(await stored(`profiles/${author.id}`)).toMatchObject({
    displayName: author.handle,
    bio: '',
  });
  expect(await toldTo(author)).toEqual([
    'comment-removed: hate',
    'post-removed: spam',
    'profile-cleared: spam',
  ]);
  expect(await moderator.run('log')).toContain(
    `@${moderator.handle} remove comment ${comment.id} of @${author.handle} (hate)`,
  );
});

it('ends a live, and rejects and refunds a boost once', async () => {
  const host = await makeCreator();
  const [live, boostId] = await Promise.all([makeLive(host), buyBoost(host, await makePost(host))]);
  const id = await report('live', live);
  expect(await moderator.run('boosts')).toContain(`boost ${boostId}`);
  await moderator.run(`end-live ${live.id} --reason unsafe`);
  await moderator.run(`reject-boost ${boostId} --reason spam`);
  await moderator.run(`reject-boost ${boostId} --reason spam`);

  expect(await stored(`lives/${live.id}`)).toMatchObject({ state: 'ended' });
  expect(await statusOf(id)).toBe('actioned');
  expect((await entriesOf(host)).map(({ amount }) => amount)).toEqual([500, -500]);
  expect(await toldTo(host)).toEqual(['boost-rejected: spam', 'live-stopped: unsafe']);
});

it('stops and hides a suspended person, until they are reinstated', async () => {
  const cook = await makeCreator();
  const [live, recipe, post] = await Promise.all([
    makeLive(cook),
    makeRecipe(cook, { post: {} }),
    makePost(reporter),
  ]);
  await makeComment(cook, post, 'Buy my pans');
  await moderator.run(`suspend @${cook.handle} --reason spam`);

  await expect(callAs(cook, listBlocked, { cursor: null })).rejects.toThrow('suspended');
  await expect(callAs(reporter, getRecipe, recipe)).rejects.toThrow('unavailable');
  expect(await textsSeenBy(reporter, post)).toEqual([]);
  expect(await stored(`lives/${live.id}`)).toMatchObject({ state: 'ended' });
  expect(JSON.stringify(await callAs(cook, getMyData, { cursor: null }))).toContain('Buy my pans');

  await moderator.run(`reinstate ${cook.handle}`);
  expect(await callAs(cook, listBlocked, { cursor: null })).toMatchObject({ items: [] });
  expect(await textsSeenBy(reporter, post)).toEqual(['Buy my pans']);
});

it('ends a file’s address, with its post, once its owner is suspended', async () => {
  const cook = await makeUser();
  const [posted, bare, spared] = await Promise.all([1, 2, 3].map(() => makePicture(cook)));
  const post = await makePost(cook, { mediaPaths: [posted] });
  const remove = (path) => moderator.run(`remove-file https://media.example/${path} --reason hate`);
  await expect(remove(bare)).rejects.toThrow('not suspended');
  await moderator.run(`suspend ${cook.handle} --reason hate`);
  for (const path of [posted, bare]) await remove(path);

  await expect(remove(bare)).rejects.toThrow('no such');
  expect(await scanMedia(`${cook.id}/`)).toEqual([spared]);
  expect(await stored(`posts/${post.id}`)).toBeUndefined();
  expect(await toldTo(cook)).toEqual(['post-removed: hate']);
  expect(await moderator.run('log')).toContain(`remove-file user ${cook.id}`);
});
