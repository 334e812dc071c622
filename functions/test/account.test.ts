import { createAccount } from '@cooking/core/account';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { handleCreateAccount } from '../src/account/create-account';
import { handleEnterAsDemoCook } from '../../dev/functions/demo-cook';
import { handleRequestUpload } from '../src/media/request-upload';
import { callAs, callerOf, makeUser, stored, uniqueHandle, uniqueId } from './kit';

const form = (changes = {}) => ({
  handle: uniqueHandle(),
  displayName: 'Noor',
  language: 'ar',
  birthDate: '1995-03-02',
  ...changes,
});
const newcomer = (now?) => callerOf({ id: uniqueId() }, now);

describe('createAccount', () => {
  it('keeps the birth date out of the public profile', async () => {
    const user = { id: uniqueId() };
    const input = form({ displayName: '  Noor ', isCreator: true });
    expect(await callAs(user, createAccount, input)).toEqual({
      language: 'ar',
      birthDate: '1995-03-02',
      theme: 'system',
      interests: [],
      defaultVisibility: 'everyone',
    });
    expect(await stored(`profiles/${user.id}`)).toEqual({
      v: 1,
      handle: input.handle,
      displayName: 'Noor',
      bio: '',
      avatarPath: null,
      isCreator: false,
      followerCount: 0,
      followingCount: 0,
      postCount: 0,
      createdAt: expect.anything(),
    });
  });

  it('gives a handle to one of those who race for it, and nothing to the others', async () => {
    const input = form();
    const callers = Array.from({ length: 8 }, () => newcomer());
    const answers = await Promise.allSettled(callers.map((who) => handleCreateAccount(input, who)));
    expect(answers.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(7).fill('handle-taken'),
    );
    const accounts = await Promise.all(callers.map(({ userId }) => stored(`accounts/${userId}`)));
    expect(accounts.filter(Boolean)).toHaveLength(1);
  });

  it('answers a repeat with the first account, and claims no second handle', async () => {
    const [caller, first, second] = [newcomer(), form(), form({ birthDate: '1970-01-01' })];
    const [account, twin] = await Promise.all([1, 2].map(() => handleCreateAccount(first, caller)));
    expect(twin).toEqual(account);
    expect(await handleCreateAccount(second, caller)).toEqual(account);
    await expect(handleCreateAccount(second, newcomer())).resolves.toBeDefined();
  });

  it('accepts a handle of the form that Firestore reserves for ids', () =>
    expect(
      handleCreateAccount(form({ handle: `__${uniqueHandle()}__` }), newcomer()),
    ).resolves.toBeDefined());

  it.each([
    ['2017-06-16', 'too-young'],
    ['2017-06-15', 'friends'],
    ['2012-06-16', 'friends'],
    ['2012-06-15', 'everyone'],
    ['2031-01-01', 'birth-date-invalid'],
    ['1850-01-01', 'birth-date-invalid'],
  ])('on 15 June 2030, someone born on %s gets %s', async (birthDate, outcome) => {
    const answer = handleCreateAccount(form({ birthDate }), newcomer(Date.UTC(2030, 5, 15, 12)));
    expect(
      await answer.then(
        (account) => account.defaultVisibility,
        (error) => error.code,
      ),
    ).toBe(outcome);
  });
});

describe.each([
  ['', 'demo-cooking'],
  ['false', 'demo-cooking'],
  ['true', 'cooking-demo-live'],
  ['true', ''],
])('with FUNCTIONS_EMULATOR=%j in project %j', (emulator, project) => {
  afterEach(() => vi.unstubAllEnvs());

  it('the local stand-ins refuse', async () => {
    const user = await makeUser();
    vi.stubEnv('FUNCTIONS_EMULATOR', emulator).stubEnv('GCLOUD_PROJECT', project);
    await expect(handleEnterAsDemoCook()).rejects.toThrow('not-allowed');
    const upload = { path: `${user.id}/${uniqueId()}.jpg`, bytes: 10 };
    await expect(handleRequestUpload(upload, callerOf(user))).rejects.toThrow('not-allowed');
  });
});
