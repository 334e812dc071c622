import { createAccount } from '@cooking/core/account';
import { v1 } from 'firebase-admin/firestore';
import merge from 'lodash/merge';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { api } from '../../dev/functions';
import { callables } from '../src/handlers';
import { setSuspension } from '../src/moderation/measures';
import { callAs, makeUser } from './kit';
import { badInputsOf, sampleOf } from './kit/bad-input';

const CONTRACTS = callables.map(({ contract }) => contract);

/** What a sample needs to meet a rule that spans several fields. */
const TO_FIT = { publishPost: { type: 'recipe', details: { recipeId: 'recipe' } } };
const OPEN_TO_THE_SUSPENDED = ['getMyData', 'stateRegion', 'verifyIdentity', 'deleteAccount'];

let cook, suspended;
beforeAll(async () => {
  [cook, suspended] = await Promise.all([makeUser(), makeUser()]);
  await setSuspension(suspended.id, 'spam', Date.now());
});
afterEach(() => vi.restoreAllMocks());

/** The refusal's code and values, or nothing for an answer. Any other failure is thrown. */
function refusalOf({ name }, user, data) {
  const request = {
    auth: user && { uid: user.id },
    data,
    rawRequest: { path: `/${name}`, headers: {} },
  };
  return api.run(request).then(
    () => ({}),
    (error) => error.details ?? Promise.reject(error),
  );
}

/** Counts the writes that this process asks the database for, from now on. */
function watchWrites() {
  const spies = ['commit', 'batchWrite'].map((method) =>
    vi.spyOn(v1.FirestoreClient.prototype, method),
  );
  return () => spies.flatMap(({ mock }) => mock.calls).length;
}

describe.each(CONTRACTS)('$name', (contract) => {
  it('refuses missing, mistyped and oversized input by its field, and writes nothing', async () => {
    const writes = watchWrites();
    const inputs = [...badInputsOf(contract.input)];
    expect(inputs.length).toBeGreaterThan(5);
    for (const { fault, path, data } of inputs) {
      const field = path.join('.');
      expect
        .soft(await refusalOf(contract, cook, data), `${fault} ${field}`)
        .toEqual({ code: 'invalid-input', values: { field } });
    }
    expect(writes()).toBe(0);
  });

  it('keeps out the signed out and the suspended, and bears ids that name nothing', async () => {
    const sample = sampleOf(contract.input);
    const input = sample && merge(sample, TO_FIT[contract.name]);
    const codeFor = async (user) => (await refusalOf(contract, user, input)).code;
    expect(await codeFor(undefined)).toBe('signed-out');
    expect((await codeFor(suspended)) !== 'suspended').toBe(
      OPEN_TO_THE_SUSPENDED.includes(contract.name),
    );
    expect(await codeFor(cook)).not.toBeOneOf(['signed-out', 'suspended']);
  });
});

it('would notice a write', async () => {
  const writes = watchWrites();
  await refusalOf({ name: 'becomeCreator' }, cook, null);
  expect(writes()).toBeGreaterThan(0);
});

it('carries a refusal with its values over HTTP', () =>
  expect(callAs(cook, createAccount, { handle: 'x' })).rejects.toMatchObject({
    code: 'invalid-input',
    values: { field: 'handle' },
  }));
