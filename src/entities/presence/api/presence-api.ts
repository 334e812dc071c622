import { DOCUMENT_VERSION, type Page } from '@cooking/core/contract';
import {
  listFriends,
  presenceChoiceSchema,
  presenceSchema,
  UNKNOWN_PRESENCE,
} from '@cooking/core/presence';
import type { Friend, Presence } from '@cooking/core/presence';
import { setServerTime } from '@/entities/live';
import { call, readDocument, watchDocument } from '@/modules/firebase';
import { wish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export const presenceKeys = { friends: ['presence', 'friends'], choice: ['presence', 'choice'] };

export const HIDE_WISH = 'presence/hidden';

export type FriendsAsked = { text: string; namesOnly: boolean };

export async function fetchFriends(
  asked: FriendsAsked,
  cursor: string | null,
): Promise<Page<Friend>> {
  const { now, ...page } = await call(listFriends, { ...asked, cursor });
  setServerTime(now);
  return page;
}

export async function fetchChoice(myId: string): Promise<{ hidden: boolean }> {
  return (await readDocument(`presence/${myId}`, presenceChoiceSchema)) ?? { hidden: false };
}

/** It replaces the whole document, so hiding also erases the last-seen time. */
export function wishHidden(myId: string, hidden: boolean): void {
  void wish({
    key: HIDE_WISH,
    value: hidden,
    what: translate('presence.show'),
    steps: [{ type: 'set', path: `presence/${myId}`, data: { v: DOCUMENT_VERSION, hidden } }],
  });
}

/** The listener is refused, and ends, once the friend hides their presence. */
export function watchPresence(id: string, onChange: (presence: Presence) => void): () => void {
  return watchDocument(
    `presence/${id}`,
    presenceSchema,
    (presence) => onChange(presence ?? UNKNOWN_PRESENCE),
    () => onChange(UNKNOWN_PRESENCE),
  );
}
