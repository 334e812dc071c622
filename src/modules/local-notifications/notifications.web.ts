import type { LocalNotification, LocalNotifications, Permission } from './types';

/** A timeout stands still while a computer sleeps, so a long wait looks at the clock again. */
const LONGEST_WAIT_MS = 30_000;

const supported = typeof Notification !== 'undefined';
const withdrawals = new Map<string, () => void>();
const listeners = new Set<(link: string) => void>();

function permissionOf(answer: NotificationPermission): Permission {
  return answer === 'default' ? 'unasked' : answer;
}

function present({ id, title, body, link, channel }: LocalNotification): void {
  if (!supported || Notification.permission !== 'granted') return;
  const options = { body, tag: id, requireInteraction: channel.urgent };
  try {
    const shown = new Notification(title, options);
    withdrawals.set(id, () => shown.close());
    shown.onclick = () => {
      window.focus();
      shown.close();
      if (link !== null) listeners.forEach((open) => open(link));
    };
  } catch {
    // Browsers on Android let only a service worker show one.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}

function presentWhenDue(notification: LocalNotification): void {
  const waitMs = (notification.at ?? 0) - Date.now();
  if (waitMs <= 0) return present(notification);
  const timeout = setTimeout(() => presentWhenDue(notification), Math.min(waitMs, LONGEST_WAIT_MS));
  withdrawals.set(notification.id, () => clearTimeout(timeout));
}

function withdraw(id: string): void {
  withdrawals.get(id)?.();
  withdrawals.delete(id);
}

/** A browser can show a notification later only if the page is still open then. */
export const localNotifications: LocalNotifications = {
  permission: async () => (supported ? permissionOf(Notification.permission) : 'denied'),
  askPermission: async () =>
    supported ? permissionOf(await Notification.requestPermission()) : 'denied',
  openSettings: null,
  show: async (notification) => {
    withdraw(notification.id);
    presentWhenDue(notification);
  },
  cancel: async (id) => withdraw(id),
  onOpen: (open) => {
    listeners.add(open);
    return () => void listeners.delete(open);
  },
};
