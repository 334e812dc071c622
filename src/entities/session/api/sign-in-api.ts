import { isRefusal, Refusal } from '@cooking/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { isSignInWithEmailLink, sendSignInLinkToEmail, signInWithEmailLink } from 'firebase/auth';
import { z } from 'zod';
import { auth } from '@/modules/firebase';
import { askProvider, type SocialProvider } from '@/modules/social-sign-in';
import { config } from '@/shared/config';
import { routes } from '@/shared/navigation';

const AWAITED_EMAIL = 'sign-in-email.v1';

const CANCELLED = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'ERR_REQUEST_CANCELED',
];
const UNREACHABLE = /^(auth\/network-request-failed|auth\/timeout|functions\/.*)$/;
const REFUSALS = new Map([
  ['auth/invalid-action-code', 'link-invalid'],
  ['auth/expired-action-code', 'link-invalid'],
  ['auth/user-mismatch', 'other-account'],
  ['auth/popup-blocked', 'popup-blocked'],
  ['auth/account-exists-with-different-credential', 'signs-in-otherwise'],
  ['auth/too-many-requests', 'too-fast'],
]);

export type SignInAttempt =
  | { way: 'send-link'; email: string }
  | { way: 'link'; email: string; link: string }
  | { way: SocialProvider };

export function isSignInLink(link: string): boolean {
  return isSignInWithEmailLink(auth, link);
}

/** The address that a link was last sent to from this device. */
export function readAwaitedEmail(): Promise<string | null> {
  return AsyncStorage.getItem(AWAITED_EMAIL);
}

export function forgetAwaitedEmail(): Promise<void> {
  return AsyncStorage.removeItem(AWAITED_EMAIL);
}

export async function sendLink(email: string): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  await sendSignInLinkToEmail(auth, email, {
    url: `${config.webUrl}${routes.signIn}`,
    handleCodeInApp: true,
    iOS: ios?.bundleIdentifier ? { bundleId: ios.bundleIdentifier } : undefined,
    android: android?.package ? { packageName: android.package } : undefined,
  });
}

async function openLink(email: string, link: string): Promise<void> {
  if (!isSignInLink(link)) throw new Refusal<string>('link-invalid');
  await signInWithEmailLink(auth, email, link);
  await forgetAwaitedEmail();
}

async function tryWay(attempt: SignInAttempt): Promise<unknown> {
  switch (attempt.way) {
    case 'send-link':
      await sendLink(attempt.email);
      return AsyncStorage.setItem(AWAITED_EMAIL, attempt.email);
    case 'link':
      return openLink(attempt.email, attempt.link);
    default:
      return askProvider(attempt.way);
  }
}

/** Turns the providers' failures into refusals. Undefined if the person backed out. */
export async function withRefusals<Result>(
  request: Promise<Result>,
  whenEmailIsWrong = 'link-invalid',
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    const code = z.object({ code: z.string() }).safeParse(error).data?.code;
    if (isRefusal(error) || code === undefined || UNREACHABLE.test(code)) throw error;
    if (CANCELLED.includes(code)) return undefined;
    if (code === 'auth/invalid-email') throw new Refusal<string>(whenEmailIsWrong);
    throw new Refusal<string>(REFUSALS.get(code) ?? 'sign-in-refused');
  }
}

export async function attemptSignIn(attempt: SignInAttempt): Promise<void> {
  await withRefusals(tryWay(attempt), attempt.way === 'send-link' ? 'email-invalid' : undefined);
}
