import { createAccount, deleteAccount } from '@cooking/core/account';
import { verifyIdentity } from '@cooking/core/wallet';
import { describe, expect, it } from 'vitest';
import { handleDeleteAccount } from '../src/account/delete-account';
import { eraseDueAccounts } from '../src/account/erasing/job';
import { handleGetMyData, RECORDS_A_PAGE } from '../src/account/my-data';
import { handleSendReport } from '../src/report/reports';
import { allPages, callAs, callerOf, db, makePost, makeUser, stored } from './kit';
import { makeComment, textsSeenBy } from './kit/engagement';
import { makeFriends, makeMessage } from './kit/inbox';
import { entriesOf, fund } from './kit/money';

describe('deleting an account', () => {
  it('deletes nothing until the sign-in is recent and the diamonds are settled', async () => {
    const user = await makeUser();
    await fund(user, { diamonds: 7 });
    const asking = (diamonds) => expect(callAs(user, deleteAccount, { diamonds })).rejects;
    const stale = { ...callerOf(user), signedInAt: Date.now() - 6 * 60_000 };
    await expect(handleDeleteAccount({ diamonds: 'give-up' }, stale)).rejects.toThrow(
      'sign-in-again',
    );
    await asking(null).toThrow('diamonds-unsettled');
    await asking('pay-out').toThrow('identity-unverified');
    await callAs(user, verifyIdentity, { legalName: 'A Cook', accountNumber: '123456780000' });
    await asking('pay-out').toThrow('payout-failed');
    expect(await stored(`profiles/${user.id}`)).toBeDefined();
    expect(await stored(`wallets/${user.id}`)).toMatchObject({ diamonds: 7 });
  });

  it('hides the person at once, and writes off diamonds that they gave up', async () => {
    const [user, friend] = await makeFriends('Leaver', 'Friend');
    const [post, friendsPost] = await Promise.all([makePost(user), makePost(friend)]);
    await Promise.all([makeComment(user, friendsPost, 'Lovely'), fund(user, { diamonds: 7 })]);
    await callAs(user, deleteAccount, { diamonds: 'give-up' });

    await expect(textsSeenBy(friend, post)).rejects.toThrow('unavailable');
    expect(await textsSeenBy(friend, friendsPost)).toEqual([]);
    await expect(callAs(user, createAccount, { ...user, ...user.account })).rejects.toThrow(
      'account-deleted',
    );
    expect(await callAs(user, deleteAccount, { diamonds: null })).toBeNull();

    await eraseDueAccounts(Date.now());
    const { alias } = await stored(`deletions/${user.id}`);
    expect(await entriesOf(user)).toEqual([]);
    expect(await entriesOf({ id: alias })).toMatchObject([
      { kind: 'forfeit', amount: -7 },
      { amount: 7 },
    ]);
  });
});

it('gives all of my data, in pages, and none of another person’s words', async () => {
  const [me, friend] = await makeFriends('Me', 'Friend');
  const batch = db.batch();
  for (let at = 0; at <= RECORDS_A_PAGE; at += 1) {
    batch.set(db.doc(`accounts/${me.id}/shopping/item-${at}`), { v: 1, marks: {} });
  }
  const hidden = await makePost(await makeUser(), {
    visibility: 'friends',
    caption: 'Their secret',
  });
  await handleSendReport(
    { targetType: 'post', targetId: hidden.id, reason: 'spam', details: 'Mine' },
    callerOf(me),
  );
  await Promise.all([batch.commit(), makeMessage(me, friend, 'My words')]);
  await makeMessage(friend, me, 'Their secret');

  const records = await allPages((cursor) => handleGetMyData({ cursor }, callerOf(me)));
  const rowsOf = (name) =>
    records.flatMap(({ section, json }) => (section === name ? JSON.parse(json) : []));
  expect(rowsOf('shoppingList')).toHaveLength(RECORDS_A_PAGE + 1);
  expect(rowsOf('account')).toMatchObject([{ birthDate: '1990-05-17' }]);
  expect(rowsOf('reports')).toMatchObject([{ details: 'Mine' }]);
  expect(rowsOf('messagesSent')).toMatchObject([
    { text: 'My words', createdAt: expect.stringMatching(/^\d{4}-.*Z$/) },
  ]);
  expect(JSON.stringify(records)).not.toContain('Their secret');
});
