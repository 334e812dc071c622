import { EventEmitter } from 'eventemitter3';
import { askToNotify, localNotifications, type Channel } from '@/modules/local-notifications';
import { translate } from '@/shared/i18n';
import type { Push, PushGateway } from './types';

const events = new EventEmitter<{ message: [Push] }>();

function inboxChannel(): Channel {
  return { id: 'inbox', name: translate('common.tabInbox'), urgent: false };
}

/** It has no service behind it: the app feeds it, so it works while the app runs. */
export const pushGateway: PushGateway = {
  register: async () => (await askToNotify(inboxChannel())) === 'granted',
  onMessage: (receive) => {
    events.on('message', receive);
    return () => void events.off('message', receive);
  },
  onOpen: localNotifications.onOpen,
};

export function feedLocalGateway(push: Push): void {
  events.emit('message', push);
}

/** Puts a push that arrived while the app runs among the system's notifications. */
export function showPush(push: Push): Promise<void> {
  return localNotifications.show({ ...push, channel: inboxChannel() });
}

export function dismissPush(id: string): Promise<void> {
  return localNotifications.cancel(id);
}
