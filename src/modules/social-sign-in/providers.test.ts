import { reauthenticateWithCredential } from 'firebase/auth';
import { afterEach, expect, it, vi } from 'vitest';
import { revokeApple } from './providers';

vi.mock('@react-native-google-signin/google-signin', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('@/modules/firebase', () => ({}));
vi.mock('@/shared/config', () => ({ config: { firebaseApiKey: 'key' } }));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
  randomUUID: () => 'nonce',
}));
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: async () => ({ identityToken: 'identity', authorizationCode: 'code' }),
}));
vi.mock('firebase/auth', async (original) => ({
  ...(await original()),
  reauthenticateWithCredential: vi.fn(),
}));

const user = { getIdToken: async () => 'mine' };
const answering = (status) =>
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => new Response('{}', { status })),
  );
afterEach(() => vi.unstubAllGlobals());

it('revokes the code of a new sign-in with Apple', async () => {
  answering(200);
  await revokeApple(user);
  expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'mine',
  });
});

it('fails if the token is not revoked', async () => {
  answering(400);
  await expect(revokeApple(user)).rejects.toThrow('400');
});

it('revokes nothing of another Apple account', async () => {
  answering(200);
  reauthenticateWithCredential.mockRejectedValueOnce(new Error('auth/user-mismatch'));
  await expect(revokeApple(user)).rejects.toThrow('user-mismatch');
  expect(fetch).not.toHaveBeenCalled();
});
