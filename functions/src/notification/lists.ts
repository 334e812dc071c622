import type { Page } from '@cooking/core/contract';
import {
  ACTIVITY_FILTERS,
  MOST_ON_BADGE,
  notificationSettingsSchema,
} from '@cooking/core/notification';
import type { listNotifications, Notification } from '@cooking/core/notification';
import { Timestamp, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { showRows } from './show';
import { notifications, settingsOf } from './store';

const PAGE_SIZE = 20;

async function loadSeenAt({ userId }: Caller): Promise<number> {
  return notificationSettingsSchema.parse((await settingsOf(userId).get()).data() ?? {}).seenAt;
}

export async function handleListNotifications(
  { cursor, filter }: InputOf<typeof listNotifications>,
  caller: Caller,
): Promise<Page<Notification>> {
  const seenAt = await loadSeenAt(caller);
  const mine = notifications.where('recipientId', '==', caller.userId);
  const wanted = filter ? mine.where('kind', 'in', ACTIVITY_FILTERS[filter]) : mine;
  return newestPage(wanted, { cursor, size: PAGE_SIZE }, (rows) => showRows(rows, seenAt, caller));
}

/** The newest items of a query, until there are more than the badge counts. */
export async function enoughForBadge<Item>(
  query: Query,
  show: (rows: QueryDocumentSnapshot[]) => Promise<(Item | null)[]>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await newestPage(query, { cursor, size: MOST_ON_BADGE + 1 }, show);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor !== null && items.length <= MOST_ON_BADGE);
  return items;
}

export async function handleListUnreadNotifications(
  _: null,
  caller: Caller,
): Promise<Notification[]> {
  const seenAt = await loadSeenAt(caller);
  const newer = notifications
    .where('recipientId', '==', caller.userId)
    .where('createdAt', '>=', Timestamp.fromMillis(seenAt + 1));
  const shown = await enoughForBadge(newer, (rows) => showRows(rows, seenAt, caller));
  return shown.filter(({ unread }) => unread);
}
