import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
} from 'firebase/auth';
import type { AuthCredential, User } from 'firebase/auth';
import { Platform } from 'react-native';
import { auth } from '@/modules/firebase';
import { config } from '@/shared/config';
import type { SocialProvider } from './types';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

// Apple has no sign-in sheet for Android.
export const SOCIAL_PROVIDERS: SocialProvider[] =
  Platform.OS === 'ios' ? ['google', 'apple'] : ['google'];

async function googleCredential(): Promise<AuthCredential | null> {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  // Firebase holds the session. Leaving Google's lets the next person choose their own account.
  await GoogleSignin.signOut();
  return GoogleAuthProvider.credential(data.idToken);
}

async function askApple(): Promise<{ credential: AuthCredential; code: string | null }> {
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  const idToken = identityToken ?? undefined;
  const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
  return { credential, code: authorizationCode };
}

/** Signs in or, given a user, signs that user in again. False if the person backed out. */
export async function askProvider(provider: SocialProvider, user?: User): Promise<boolean> {
  const credential =
    provider === 'google' ? await googleCredential() : (await askApple()).credential;
  if (!credential) return false;
  await (user
    ? reauthenticateWithCredential(user, credential)
    : signInWithCredential(auth, credential));
  return true;
}

/** Apple's sheet gives a code, and the SDK's `revokeAccessToken` takes only access tokens. */
export async function revokeApple(user: User): Promise<void> {
  const { credential, code } = await askApple();
  await reauthenticateWithCredential(user, credential);
  const idToken = await user.getIdToken();
  const { ok, status } = await fetch(`${REVOKE_URL}?key=${config.firebaseApiKey}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-ios-bundle-identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
  });
  if (!ok) throw new Error(`Apple's token was not revoked: the answer was ${status}.`);
}
