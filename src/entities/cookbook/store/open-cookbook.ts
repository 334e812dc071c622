import { numberedNamesakes, orderedCollections, syncCookbook } from '@cooking/core/cookbook';
import type { SyncCursor } from '@cooking/core/cookbook';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { useSession } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { callAndRead } from '@/modules/firebase';
import { useOutbox, type Entry } from '@/modules/outbox';
import { usePreferences } from '@/shared/store/preferences-store';
import { wishChanges } from '../api/change-api';
import { watchCollections, watchEntries, type Listeners } from '../api/watch-api';
import { useCookbookStore } from './cookbook-store';
import { oneAtATime } from './one-at-a-time';
import { isCookbookWish, wishesOver, withWishes } from './overlay';
import { keepPictures, readKeptPictures } from './pictures';
import { readReplica, storePage, type Replica } from './replica';

/** Just over the server's overlap, so that the reading after it brings nothing twice. */
const SETTLE_MS = 1200;
const LONGEST_DELAY_MS = 60_000;

/** `sync` resolves once the device has all that the server had when it was called. */
export type OpenCookbook = { sync: () => Promise<void> };

type Mark = Exclude<keyof SyncCursor, 'after'>;
type Heard = [mark: Mark, time: number];

/** A write that was slow to commit can appear behind the cursor, which then steps back for it. */
function rewound(cursor: SyncCursor, [mark, time]: Heard): SyncCursor {
  return { ...cursor, [mark]: Math.min(cursor[mark], time - 1) };
}

function tellNamesakesApart(uid: string): void {
  const ordered = orderedCollections(useCookbookStore.getState().collections.values());
  const { language } = usePreferences.getState();
  void wishChanges(uid, [{ edits: numberedNamesakes(ordered, language) }]);
}

function keepInStep(uid: string, stored: Replica, closed: AbortSignal): OpenCookbook {
  let replica = stored;
  let wishes: Entry[] = [];
  const heard: Heard[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = SETTLE_MS;

  function show(): void {
    wishes = wishesOver(replica, useOutbox.getState().entries);
    const { items, collections } = withWishes(replica, wishes);
    useCookbookStore.setState({ items, collections, loaded: true, complete: replica.syncedAt > 0 });
  }

  const fetchPictures = oneAtATime(() => keepPictures(uid, closed).catch(reportFault));

  async function readPages(): Promise<void> {
    while (!closed.aborted) {
      const askedAt = Date.now();
      const writes = replica.cursor?.after ? [] : [...heard];
      const cursor = replica.cursor && writes.reduce(rewound, replica.cursor);
      const reading = await callAndRead(syncCookbook, { cursor });
      const page = reading.value;
      heard.splice(0, writes.length);
      if (!closed.aborted) replica = await storePage(uid, replica, reading, askedAt);
      if (closed.aborted) return;
      show();
      if (page.cursor.after) continue;
      tellNamesakesApart(uid);
      delay = SETTLE_MS;
      useCookbookStore.setState({ error: null });
      if (page.recent) syncSoon();
      void fetchPictures();
      return;
    }
  }

  const sync = oneAtATime(() =>
    readPages().catch((error: unknown) => {
      if (!closed.aborted) useCookbookStore.setState({ error });
      delay = Math.min(2 * delay, LONGEST_DELAY_MS);
      syncSoon();
      throw error;
    }),
  );

  function syncNow(): void {
    clearTimeout(timer);
    timer = undefined;
    // A failure is in the store, and is tried again.
    if (onlineManager.isOnline()) sync().catch(() => undefined);
  }

  function syncSoon(): void {
    if (!closed.aborted) timer ??= setTimeout(syncNow, delay);
  }

  function followOutbox(): void {
    const before = new Set(wishes);
    if (shallow(wishes, wishesOver(replica, useOutbox.getState().entries))) return;
    show();
    const justSent = (wish: Entry): boolean => wish.outcome.state === 'sent' && !before.has(wish);
    if (wishes.filter(isCookbookWish).some(justSent)) syncNow();
  }

  const whenPast = (mark: Mark): Listeners => ({
    onWritten: (time, live) => {
      if (live) heard.push([mark, time]);
      if (live || time > (replica.cursor?.[mark] ?? 0)) syncSoon();
    },
    // Signing out ends the listeners with a denial, a moment before the cookbook is closed.
    onError: syncSoon,
  });

  const stops = [
    useOutbox.subscribe(followOutbox),
    onlineManager.subscribe(syncNow),
    usePreferences.subscribe(() => tellNamesakesApart(uid)),
    focusManager.subscribe((focused) => focused && syncNow()),
    watchEntries(uid, whenPast('through')),
    watchCollections(uid, whenPast('collectionsThrough')),
    () => clearTimeout(timer),
  ];
  closed.addEventListener('abort', () => stops.forEach((stop) => stop()));
  show();
  syncNow();
  return { sync };
}

let opening: Promise<OpenCookbook> | null = null;

/** Loads the account's cookbook on first use, and keeps it in step until the account is left. */
export function openCookbook(uid: string): Promise<OpenCookbook> {
  if (opening) return opening;
  const closer = new AbortController();
  const close = (): void => {
    stopWaiting();
    closer.abort();
    opening = null;
    useCookbookStore.setState(useCookbookStore.getInitialState());
  };
  const stopWaiting = useSession.subscribe(close);
  opening = Promise.all([readReplica(uid), readKeptPictures(uid)]).then(
    ([replica, keptPictures]) => {
      if (closer.signal.aborted) throw new Error('The account was left.');
      useCookbookStore.setState({ keptPictures, error: null });
      return keepInStep(uid, replica, closer.signal);
    },
  );
  opening.catch((error: unknown) => {
    if (closer.signal.aborted) return;
    close();
    reportFault(error);
    useCookbookStore.setState({ error });
  });
  return opening;
}

export async function syncCookbookOf(uid: string): Promise<void> {
  await (await openCookbook(uid)).sync();
}
