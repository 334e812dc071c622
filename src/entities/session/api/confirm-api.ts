import { Refusal } from '@cooking/core/contract';
import { EmailAuthProvider, reauthenticateWithCredential, type User } from 'firebase/auth';
import { auth } from '@/modules/firebase';
import {
  askProvider,
  revokeApple,
  SOCIAL_PROVIDERS,
  type SocialProvider,
} from '@/modules/social-sign-in';
import { isSignInLink, sendLink, withRefusals, type SignInAttempt } from './sign-in-api';

function me(): User {
  if (!auth.currentUser) throw new Refusal('signed-out');
  return auth.currentUser;
}

function signsInWith(provider: SocialProvider): boolean {
  return !!auth.currentUser?.providerData.some(
    ({ providerId }) => providerId === `${provider}.com`,
  );
}

/** How I can sign in again on this device. */
export function myWayIn(): SignInAttempt {
  const provider = SOCIAL_PROVIDERS.find(signsInWith);
  return provider ? { way: provider } : { way: 'send-link', email: auth.currentUser?.email ?? '' };
}

async function openLink(email: string, link: string): Promise<true> {
  if (!isSignInLink(link)) throw new Refusal<string>('link-invalid');
  await reauthenticateWithCredential(me(), EmailAuthProvider.credentialWithLink(email, link));
  return true;
}

async function tryAgain(attempt: SignInAttempt): Promise<boolean> {
  if (attempt.way === 'link') return openLink(attempt.email, attempt.link);
  if (attempt.way === 'send-link') return sendLink(attempt.email).then(() => false);
  return askProvider(attempt.way, me());
}

/** True once I have signed in again, as the same person. */
export async function confirmSignIn(attempt: SignInAttempt): Promise<boolean> {
  return (await withRefusals(tryAgain(attempt))) ?? false;
}

/** Revokes Apple's token, if I sign in with Apple. False if I backed out. */
export async function releaseSignIn(): Promise<boolean> {
  if (!signsInWith('apple')) return true;
  if (!SOCIAL_PROVIDERS.includes('apple')) throw new Refusal<string>('apple-elsewhere');
  return (await withRefusals(revokeApple(me()).then(() => true))) ?? false;
}
