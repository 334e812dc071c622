import type { InboxSignal } from '@cooking/core/notification';
import { useEffect, useState } from 'react';
import { messageKeys } from '@/entities/message';
import { notificationKeys, watchInbox } from '@/entities/notification';
import { presenceKeys } from '@/entities/presence';
import { profileKeys } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { shareKeys } from '@/entities/share';
import { refresherOf } from './refresher';

const EVERY_PROFILE = profileKeys.one('').slice(0, -1);

/** Keeps the inbox fresh through one listener. Answers with how it stood when the app opened. */
export function useInboxSignal(): InboxSignal | undefined {
  const myId = useMyId();
  const [first, setFirst] = useState<InboxSignal>();
  useEffect(() => {
    const refreshBadge = refresherOf(notificationKeys.unread);
    const refreshNotifications = refresherOf(notificationKeys.news);
    const refreshThreads = refresherOf(messageKeys.threads);
    const refreshPeople = refresherOf(presenceKeys.friends, EVERY_PROFILE, shareKeys.all);
    let last: InboxSignal | undefined;
    return watchInbox(myId, (signal) => {
      const retied = last !== undefined && signal.ties !== last.ties;
      // The first signal is no change, and an open list has just asked for itself.
      if (!last && signal.notifications > 0) refreshBadge();
      if (retied || (last && signal.notifications !== last.notifications)) refreshNotifications();
      if (retied || signal.messages !== (last?.messages ?? 0)) refreshThreads();
      if (retied) refreshPeople();
      if (!last) setFirst(signal);
      last = signal;
    });
  }, [myId]);
  return first;
}
