import {
  browserPopupRedirectResolver as resolver,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  revokeAccessToken,
  signInWithPopup,
  type User,
} from 'firebase/auth';
import { auth } from '@/modules/firebase';
import type { SocialProvider } from './types';

export const SOCIAL_PROVIDERS: SocialProvider[] = ['google', 'apple'];

export async function askProvider(provider: SocialProvider, user?: User): Promise<boolean> {
  const source = provider === 'google' ? new GoogleAuthProvider() : new OAuthProvider('apple.com');
  await (user
    ? reauthenticateWithPopup(user, source, resolver)
    : signInWithPopup(auth, source, resolver));
  return true;
}

export async function revokeApple(user: User): Promise<void> {
  const result = await reauthenticateWithPopup(user, new OAuthProvider('apple.com'), resolver);
  await revokeAccessToken(auth, OAuthProvider.credentialFromResult(result)?.accessToken ?? '');
}
