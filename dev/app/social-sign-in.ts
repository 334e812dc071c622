import { OAuthProvider, reauthenticateWithCredential, signInWithCredential } from 'firebase/auth';
import type { User } from 'firebase/auth';
import { auth } from '@/modules/firebase';
import type { SocialProvider } from '@/modules/social-sign-in';

export { AppleButton, SOCIAL_PROVIDERS } from '@/modules/social-sign-in';

/** A local project is registered with neither company; its emulator takes claims as the token. */
export async function askProvider(provider: SocialProvider, user?: User): Promise<boolean> {
  const idToken = JSON.stringify({
    sub: `local-${provider}`,
    email: `${provider}.cook@example.com`,
    email_verified: true,
  });
  const local = new OAuthProvider(`${provider}.com`).credential({ idToken });
  await (user ? reauthenticateWithCredential(user, local) : signInWithCredential(auth, local));
  return true;
}

export async function revokeApple(user: User): Promise<void> {
  await askProvider('apple', user);
}
