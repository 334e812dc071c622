export type Permission = 'granted' | 'denied' | 'unasked';

/** On Android each channel has its own switch in the system's settings, under `name`. */
export type Channel = { id: string; name: string; urgent: boolean };

export type LocalNotification = {
  /** A notification replaces any other with its id. */
  id: string;
  title: string;
  body: string;
  channel: Channel;
  /** The address in the app that tapping it opens. */
  link: string | null;
  /** When to show it. At once, if absent. */
  at?: number;
};

export type LocalNotifications = {
  permission: () => Promise<Permission>;
  /** Shows the system's question, unless it has been answered for good. */
  askPermission: (channel: Channel) => Promise<Permission>;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  show: (notification: LocalNotification) => Promise<void>;
  /** Withdraws it, whether it is waiting or already shown. */
  cancel: (id: string) => Promise<void>;
  /** Reports taps until the returned function is called, starting with one that opened the app. */
  onOpen: (open: (link: string) => void) => () => void;
};
