import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { isSignInLink, type SignIn } from '@/entities/session';

// A phone reports the same launch link again after signing out.
const useSpentLink = create<{ link: string | null }>(() => ({ link: null }));

export type ArrivingLink = { link: string; dismiss: () => void };

/**
 * Signs in with the e-mailed link that opened the app. A link asked for on another device needs
 * its address typed first, and is returned for that.
 */
export function useArrivingLink({ awaitedEmail, attempt }: SignIn): ArrivingLink | null {
  const url = useLinkingURL();
  const spent = useSpentLink(({ link }) => link);
  const link = url !== null && url !== spent && isSignInLink(url) ? url : null;

  useEffect(() => {
    if (link === null || !awaitedEmail) return;
    useSpentLink.setState({ link });
    attempt({ way: 'link', email: awaitedEmail, link });
  }, [link, awaitedEmail, attempt]);

  return link === null ? null : { link, dismiss: () => useSpentLink.setState({ link }) };
}
