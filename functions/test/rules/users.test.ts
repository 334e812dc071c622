import { interestSchema, startingAccount, THEME_CHOICES } from '@cooking/core/account';
import { LANGUAGES } from '@cooking/core/language';
import { BIO_LIMIT, DISPLAY_NAME_LIMIT } from '@cooking/core/profile';
import { UNITS_PER_CHARACTER } from '@cooking/core/text';
import { VISIBILITIES } from '@cooking/core/visibility';
import { deleteField, doc, getDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

const id = uniqueId();
const account = startingAccount({ language: 'en', birthDate: '1990-05-17' }, Date.now());
const profile = {
  v: 1,
  handle: 'cook',
  displayName: 'Cook',
  bio: '',
  avatarPath: null,
  isCreator: false,
  followerCount: 0,
};
const me = clientOf(id);
const token = 'a'.repeat(32);

beforeEach(() =>
  arrange({ [`profiles/${id}`]: profile, [`accounts/${id}`]: { v: 1, ...account } }),
);

it.each(['profiles', 'accounts'])('lets a newcomer look for their document in %s', (name) => {
  const newcomer = uniqueId();
  return expectAllowed(getDoc(doc(clientOf(newcomer), name, newcomer)));
});

describe('a profile', () => {
  const edit = (fields) => updateDoc(doc(me, 'profiles', id), fields);

  it('takes the longest texts that core accepts, and a picture of its owner', async () => {
    const cook = '👩🏽‍🍳';
    await expectAllowed(
      edit({ displayName: cook.repeat(DISPLAY_NAME_LIMIT), bio: cook.repeat(BIO_LIMIT) }),
    );
    await expectAllowed(edit({ avatarPath: `${id}/${token}.jpg` }));
    await expectAllowed(edit({ avatarPath: null }));
  });

  it.each([
    ['a handle', { handle: 'someone_else' }],
    ['a role', { isCreator: true }],
    ['a counter', { followerCount: 1000 }],
    ['an unknown field', { verified: true }],
    ['a blank name', { displayName: '  ' }],
    ['a long name', { displayName: 'x'.repeat(DISPLAY_NAME_LIMIT * UNITS_PER_CHARACTER + 1) }],
    ['a long bio', { bio: 'x'.repeat(BIO_LIMIT * UNITS_PER_CHARACTER + 1) }],
    ['a bio that is no text', { bio: ['x'] }],
    ['a removed field', { avatarPath: deleteField() }],
    ["someone else's picture", { avatarPath: `other/${token}.jpg` }],
    ['a video as its picture', { avatarPath: `${id}/${token}.mp4` }],
    ['a path that climbs out', { avatarPath: `${id}/../other/${token}.jpg` }],
  ])('refuses %s', (_, fields) => expectDenied(edit(fields)));
});

describe('an account', () => {
  const edit = (fields) => updateDoc(doc(me, 'accounts', id), fields);

  it('takes every value that core knows', async () => {
    for (const language of LANGUAGES) await expectAllowed(edit({ language }));
    for (const theme of THEME_CHOICES) await expectAllowed(edit({ theme }));
    for (const defaultVisibility of VISIBILITIES) await expectAllowed(edit({ defaultVisibility }));
    await expectAllowed(edit({ interests: interestSchema.options }));
    await expectAllowed(edit({ interests: ['thai', 'greek', 'vegan'] }));
  });

  it.each([
    { birthDate: '1980-01-01' },
    { suspendedFor: null },
    { moderator: true },
    { v: 2 },
    { language: 'de' },
    { theme: 'sepia' },
    { defaultVisibility: 'private' },
    { interests: ['thai', 'greek'] },
    { interests: ['thai', 'thai', 'greek'] },
    { interests: ['thai', 'greek', 'martian'] },
    { interests: 'thai' },
  ])('refuses %j', (fields) => expectDenied(edit(fields)));
});

it('stores a five-character cell, for adults only', async () => {
  async function accountOf(daysToEighteen) {
    const [id, born] = [uniqueId(), new Date(Date.now() + daysToEighteen * 86_400_000)];
    born.setUTCFullYear(born.getUTCFullYear() - 18);
    await arrange({
      [`accounts/${id}`]: { ...account, birthDate: born.toISOString().slice(0, 10) },
    });
    return doc(clientOf(id), 'accounts', id);
  }
  const [adult, minor] = [await accountOf(-1), await accountOf(2)];
  await expectAllowed(updateDoc(adult, { nearbyCell: 'u4pru' }));
  for (const nearbyCell of ['u4pruy', '57.64', 5])
    await expectDenied(updateDoc(adult, { nearbyCell }));
  await expectAllowed(updateDoc(adult, { nearbyCell: null }));
  await expectDenied(updateDoc(minor, { nearbyCell: 'u4pru' }));
});
