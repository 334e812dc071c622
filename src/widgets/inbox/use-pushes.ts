import type { InboxSignal } from '@cooking/core/notification';
import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { summaryOf, useUnreadThreads } from '@/entities/message';
import {
  routeOfNotification,
  sentenceOf,
  useSilences,
  useUnreadNotifications,
} from '@/entities/notification';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { dismissPush, feedLocalGateway, pushGateway, showPush, type Push } from '@/modules/push';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

/** A push leaves the system's list once its subject is read, withdrawn or across a block. */
function useDismissal(unreadIds: string[]): void {
  const earlier = useRef(unreadIds);
  useEffect(() => {
    for (const id of earlier.current)
      if (!unreadIds.includes(id)) dismissPush(id).catch(reportFault);
    earlier.current = unreadIds;
  }, [unreadIds]);
}

/** Feeds the local gateway with what has become unread since the app opened, each thing once. */
export function usePushFeed(opening: InboxSignal | undefined): void {
  const myId = useMyId();
  const notifications = useUnreadNotifications();
  const threads = useUnreadThreads();
  const messagesOff = useSilences().isSilent('offTopics', 'messages');
  const toldUpTo = useRef(new Map<string, number>());

  useEffect(() => {
    if (!opening) return;
    function takeIfNew(id: string, at: number, since: number): boolean {
      if (at <= (toldUpTo.current.get(id) ?? since)) return false;
      toldUpTo.current.set(id, at);
      return true;
    }
    for (const item of notifications) {
      if (!takeIfNew(item.id, item.createdAt, opening.notifications)) continue;
      const link = routeOfNotification(item, myId);
      feedLocalGateway({
        id: item.id,
        title: sentenceOf(translate, item),
        body: item.excerpt,
        link,
      });
    }
    for (const { id, friend, latest } of threads) {
      if (!takeIfNew(id, latest.createdAt, opening.messages) || messagesOff) continue;
      const body = summaryOf(translate, latest);
      feedLocalGateway({ id, title: friend.displayName, body, link: routes.chat(id) });
    }
  }, [myId, opening, notifications, threads, messagesOff]);
  useDismissal([...notifications, ...threads].map(({ id }) => id));
}

/** Shows each push unless the screen already does, and opens any notification that is tapped. */
export function usePushes(): void {
  const path = usePathname();
  const receive = useEffectEvent((push: Push) => {
    const isOnScreen = focusManager.isFocused() && [routes.inbox, push.link].includes(path);
    if (!isOnScreen) showPush(push).catch(reportFault);
  });
  useEffect(() => pushGateway.onMessage((push) => receive(push)), []);
  useEffect(() => pushGateway.onOpen((link) => router.navigate(link)), []);
}
