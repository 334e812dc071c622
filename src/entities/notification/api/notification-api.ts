import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { inboxSignalSchema, notificationSettingsSchema } from '@cooking/core/notification';
import type { InboxSignal, NotificationSettings } from '@cooking/core/notification';
import noop from 'lodash/noop';
import { readDocument, watchDocument } from '@/modules/firebase';
import { wish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export const notificationKeys = {
  news: ['notification', 'news'],
  list: ['notification', 'news', 'list'],
  unread: ['notification', 'news', 'unread'],
  settings: ['notification', 'settings'],
};

export const SEEN_WISH = 'notification/seen';
export const SILENCE_WISH = 'notification/silence/';

/** A topic turned off, or a post muted, or either undone. */
export type Silence = { list: 'offTopics' | 'mutedPostIds'; id: string; silent: boolean };

export async function fetchSettings(myId: string): Promise<NotificationSettings> {
  const chosen = await readDocument(`notificationSettings/${myId}`, notificationSettingsSchema);
  return chosen ?? notificationSettingsSchema.parse({});
}

/** Its listener fails only on signing out. */
export function watchInbox(myId: string, onSignal: (signal: InboxSignal) => void): () => void {
  const hear = (signal: InboxSignal | null): void =>
    onSignal(signal ?? inboxSignalSchema.parse({}));
  return watchDocument(`inboxes/${myId}`, inboxSignalSchema, hear, noop);
}

export function wishSilence(myId: string, silence: Silence): void {
  const { list, id, silent } = silence;
  const change = { [silent ? 'add' : 'drop']: { [list]: [id] } };
  void wish({
    key: `${SILENCE_WISH}${list}/${id}`,
    value: silence,
    what: translate('notification.title'),
    steps: [
      {
        type: 'merge',
        path: `notificationSettings/${myId}`,
        data: { v: DOCUMENT_VERSION },
        ...change,
      },
    ],
  });
}

export function wishSeen(myId: string, seenAt: number): void {
  const data = { v: DOCUMENT_VERSION, seenAt };
  void wish({
    key: SEEN_WISH,
    value: seenAt,
    what: translate('notification.title'),
    steps: [{ type: 'merge', path: `notificationSettings/${myId}`, data }],
  });
}
