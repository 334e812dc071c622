import { CHAT_WINDOW, SEATS } from '@cooking/core/live';
import { leave, linger, makeLive, setTime } from '../functions/test/kit/live';
import { fund, makeCreator } from '../functions/test/kit/money';
import {
  button,
  checkScreen,
  db,
  expect,
  makeBlock,
  makeFollow,
  makeUser,
  shown,
  stored,
  test,
  uniqueHandle,
} from './kit';
import {
  chatBox,
  chatOf,
  endLive,
  expectPlaying,
  openLinks,
  say,
  sayInTurn,
  videoOf,
  visitProbed,
} from './kit/live';

// Each encodes and decodes video in several browsers, so they take turns and get more time.
test.describe.configure({ mode: 'default', timeout: 300_000 });

test('a creator goes live, and a follower is pushed, watches and chats @check-8', async ({
  visit,
}) => {
  const [chef, fan] = await Promise.all([makeCreator({ displayName: 'Ana Alves' }, 0), makeUser()]);
  const host = await visitProbed(visit, chef, '/go-live');
  await expect(shown(host, 'You can’t go live yet')).toBeVisible();
  await expect(shown(host, /follower/)).toBeVisible();
  await makeFollow(fan, chef);
  await host.reload();
  const viewer = await visitProbed(visit, fan, `/cook/${chef.id}`);
  await expect(shown(viewer, 'Ana Alves')).toBeVisible();

  await button(host, 'Go live').click();
  await expect(host.getByRole('alert').filter({ hasText: /./ })).toBeVisible();
  await host.getByLabel('Title').fill('Fresh pasta from scratch');
  await host.getByLabel('Tags').fill('#Pasta, dinner');
  await host.getByRole('radio', { name: 'Followers' }).click();
  await checkScreen(host, 'live-form');
  await host.context().setOffline(true);
  await expect(shown(host, 'You need a connection to go live.')).toBeVisible();
  await expect(button(host, 'Go live')).toBeDisabled();
  await host.context().setOffline(false);
  await button(host, 'Go live').click();
  await expect(shown(host, '#pasta #dinner')).toBeVisible();

  const pushes = () => viewer.evaluate('pushes.map(({ title }) => title)');
  await expect.poll(pushes).toEqual(['Ana Alves went live']);
  await expect(viewer.getByRole('link', { name: 'Watch live: Fresh pasta' })).toBeVisible();
  await checkScreen(viewer, 'live-profile');
  await viewer.evaluate('pushes[0].onclick()');
  await expectPlaying(viewer, 'Ana Alves');
  await expect(host.getByLabel('Live, 1 watching')).toBeVisible();

  // A slow machine may need several tries to send two messages within two seconds.
  await expect(async () => {
    await sayInTurn(viewer, 'Which flour is that?');
    await say(viewer, 'And how many eggs?');
    await expect(shown(viewer, 'Slow mode')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 60_000 });
  await expect(chatBox(viewer)).toHaveValue('And how many eggs?');
  await expect(chatOf(host).getByRole('button').last()).toContainText('Which flour is that?');
  await sayInTurn(viewer, 'كم بيضة نحتاج؟');
  await expect(chatOf(host)).toContainText('كم بيضة نحتاج؟');
  await say(host, 'Tipo 00, and one egg for every 100 g. <b>No water</b> at all.');
  await expect(chatOf(viewer)).toContainText('<b>No water</b>');
  await checkScreen(viewer, 'live-viewer');
  await say(viewer, 'a'.repeat(201));
  await expect(viewer.getByRole('alert').filter({ hasText: '200' })).toBeVisible();
  await chatBox(viewer).clear();
  await button(viewer, 'Yum').click();
  await expect(host.getByTestId('floating-reactions')).toContainText('😋');
  await checkScreen(host, 'live-host');

  await chatOf(host).getByRole('button').first().click();
  await button(host, 'Mute for the rest of this live').click();
  await expect(shown(viewer, 'The host has muted you')).toBeVisible();
  await button(host, 'Report').click();
  await host.getByRole('radio', { name: 'Harassment' }).click();
  await button(host, 'Send report').click();
  await button(host, 'Done').click();
  await expect
    .poll(() => stored(`reports/${chef.id}_user_${fan.id}`))
    .toMatchObject({ excerpt: expect.stringContaining('Which flour is that?') });
  await button(host, 'Battle').click();
  await expect(shown(host, 'both must be open to everyone')).toBeVisible();
  await button(host, 'Close').click();

  await endLive(host);
  await expect(shown(viewer, 'This live has ended')).toBeVisible();
  const trackStates = () =>
    host.evaluate('[...new Set(captured.map((track) => track.readyState))]');
  await expect.poll(trackStates).toEqual(['ended']);
  expect([await openLinks(host), await openLinks(viewer)]).toEqual([0, 0]);
  await checkScreen(viewer, 'live-ended');
  await button(viewer, 'Close').click();
  await expect(viewer.getByRole('link', { name: 'Watch live' })).toBeHidden();
});

test('a viewer waits with stills, moves up, outlasts drops, and is subject to blocks', async ({
  visit,
}) => {
  const [chef, fan, ...crowd] = await Promise.all([
    makeCreator({ displayName: 'Ben Okafor' }),
    ...Array.from({ length: SEATS + 1 }, () => makeUser()),
  ]);
  await makeFollow(fan, chef);
  const live = await makeLive(chef);
  const pest = crowd[0];
  await makeBlock(pest, fan);
  for (const user of crowd) await linger(live, user);
  await expect.poll(() => stored(`circles/${fan.id}`)).toMatchObject({ blockedIds: [pest.id] });
  const jeer = { authorId: pest.id, handle: pest.handle, kind: 'text', body: 'Too much salt' };
  await db.collection('liveLines').add({ ...jeer, liveId: live.id, createdAt: new Date() });

  const host = await visitProbed(visit, chef, `/live/${live.id}`);
  const viewer = await visitProbed(visit, fan, '/');
  await expect(button(viewer, /^Live now: /)).toBeVisible();
  await checkScreen(viewer, 'live-home');
  await button(viewer, /^Live now: /).click();
  const row = viewer.getByRole('dialog').getByRole('link').first();
  await expect(row).toContainText(chef.handle);
  await checkScreen(viewer, 'live-list');
  await row.click();

  await expect(shown(viewer, 'You are number 1 in line')).toBeVisible();
  const still = viewer.getByAltText('Latest still of Ben Okafor').last();
  await expect(still).not.toHaveAttribute('src', await still.getAttribute('src'));
  await expect(still).toHaveJSProperty('naturalWidth', 480);
  await sayInTurn(viewer, 'Room for one more?');
  await expect(chatOf(host)).toContainText(/Too much salt.*Room for one more/);
  await expect(chatOf(viewer)).toContainText('Room for one more?');
  await expect(chatOf(viewer)).not.toContainText('Too much salt');
  await checkScreen(viewer, 'live-waiting');

  const burst = db.batch();
  for (let n = 0; n < 3 * CHAT_WINDOW; n++) {
    const line = { ...jeer, body: `Burst ${n}`, liveId: live.id, createdAt: new Date() };
    burst.create(db.collection('liveLines').doc(), line);
  }
  await burst.commit();
  await expect(chatOf(host).getByText('Burst')).toHaveCount(3 * CHAT_WINDOW);

  await leave(live, pest);
  await expectPlaying(viewer, 'Ben Okafor');
  await expect(shown(viewer, 'in line')).toBeHidden();
  for (const user of crowd) await leave(live, user);

  await viewer.evaluate('peers.forEach((peer) => peer.close())');
  await expectPlaying(viewer, 'Ben Okafor');
  await host.reload();
  await expect.poll(() => host.evaluate('peers.at(-1)?.connectionState')).toBe('connected');
  await expectPlaying(viewer, 'Ben Okafor');

  await makeBlock(chef, fan);
  await expect.poll(() => openLinks(host)).toBe(0);
  await expect(viewer.getByRole('heading', { name: 'Unavailable' })).toBeVisible({
    timeout: 30_000,
  });
});

test('two creators battle, and a gift scores and pays @check-9', async ({ visit }) => {
  const [nameA, nameB] = ['Lola', 'Jun'].map((name) => `${name} ${uniqueHandle().slice(-6)}`);
  const [a, b, fan] = await Promise.all([
    makeCreator({ displayName: nameA }),
    makeCreator({ displayName: nameB }),
    makeUser(),
  ]);
  const [liveA, liveB] = await Promise.all([makeLive(a), makeLive(b), fund(fan, { coins: 100 })]);
  await makeFollow(a, b);
  const hostA = await visitProbed(visit, a, `/live/${liveA.id}`);
  const hostB = await visitProbed(visit, b, `/live/${liveB.id}`);
  const viewer = await visitProbed(visit, fan, `/live/${liveA.id}`);
  await expectPlaying(viewer, nameA);

  async function invite() {
    await button(hostA, 'Battle').click();
    await button(hostA, `Invite ${nameB}`).click();
    await expect(shown(hostB, `Battle invitation from ${nameA}`)).toBeVisible();
  }
  const battlePath = async () => `battles/${(await stored(`lives/${liveA.id}`)).battleId}`;

  await invite();
  await button(hostB, 'Decline').click();
  await expect(shown(hostA, `No battle with ${nameB}`)).toBeVisible();
  await invite();
  await checkScreen(hostB, 'live-invitation');
  await setTime(await battlePath(), 'endsAt', 0);
  await expect(shown(hostA, 'has expired')).toBeVisible();
  await expect(button(hostB, 'Accept')).toBeHidden();
  await invite();
  await button(hostB, 'Accept').click();
  await expect(viewer.getByRole('timer')).toHaveText(/^4:\d\d$/);
  await setTime(await battlePath(), 'endsAt', 0);
  await expect(shown(viewer, 'It’s a tie')).toBeVisible();
  await expect.poll(async () => (await stored(await battlePath())).state).toBe('finished');

  await invite();
  await button(hostB, 'Accept').click();
  await expectPlaying(viewer, nameB);
  await expectPlaying(viewer, nameA);
  await expectPlaying(hostA, nameB);
  await expectPlaying(hostB, nameA);
  await button(viewer, 'Send a gift').click();
  await viewer.getByRole('radio', { name: 'Rosette, 100 coins' }).click();
  await button(viewer, 'Send for 100 coins').click();
  await expect(hostA.getByRole('alert').filter({ hasText: 'Rosette (100 coins)' })).toBeVisible();
  for (const page of [viewer, hostA, hostB]) {
    await expect(page.getByLabel(`Score of ${nameA}: 100`)).toBeVisible();
    await expect(page.getByLabel(`Score of ${nameB}: 0`)).toBeVisible();
  }
  expect(await stored(`wallets/${a.id}`)).toMatchObject({ diamonds: 50 });
  await checkScreen(hostA, 'live-battle');

  await endLive(hostB);
  for (const page of [viewer, hostA]) await expect(shown(page, `Winner: ${nameA}`)).toBeVisible();
  await expect(videoOf(viewer, nameB)).toBeHidden();
  await checkScreen(viewer, 'live-result');
  await expectPlaying(viewer, nameA);
});
