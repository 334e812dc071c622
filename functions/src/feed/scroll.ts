import { pairId } from '@cooking/core/contract';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { cursorParts } from '../shared/paging';

// Scores move between requests, so a place in For You cannot be a score. A scroll's document
// lists the pages that it has been given, and a cursor names the scroll and a page number.

const KEPT_MS = 7 * 24 * 60 * 60 * 1000;

/** With the longest ids, this many pages still fit in one document. */
const MAX_PAGES = 500;

export type ScrollPlace = { userId: string; scrollId: string; pageNumber: number };
export type ServedPage = {
  postIds: string[];
  /** By the id of each boosted post. */
  boostIds?: Record<string, string>;
  hasMore: boolean;
};

export function scrollPlace(userId: string, cursor: string | null): ScrollPlace {
  if (cursor === null) return { userId, scrollId: randomUUID(), pageNumber: 0 };
  const [scrollId = '', pageNumber] = cursorParts(cursor, /^([0-9a-f-]{36}):([1-9]\d{0,2})$/);
  return { userId, scrollId, pageNumber: Number(pageNumber) };
}

export function cursorAfter(
  { scrollId, pageNumber }: ScrollPlace,
  hasMore: boolean,
): string | null {
  return hasMore && pageNumber + 1 < MAX_PAGES ? `${scrollId}:${pageNumber + 1}` : null;
}

function scrollAt({ userId, scrollId }: ScrollPlace): DocumentReference {
  return db.collection('scrolls').doc(pairId(userId, scrollId));
}

export async function loadServedPages(place: ScrollPlace): Promise<ServedPage[]> {
  return place.pageNumber === 0 ? [] : ((await scrollAt(place).get()).get('pages') ?? []);
}

/** False if another request for the same page got there first. */
export function addServedPage(place: ScrollPlace, page: ServedPage, now: number): Promise<boolean> {
  const scroll = scrollAt(place);
  const expiresAt = Timestamp.fromMillis(now + KEPT_MS);
  return db.runTransaction(async (transaction) => {
    const pages: ServedPage[] = (await transaction.get(scroll)).get('pages') ?? [];
    if (pages.length > place.pageNumber) return false;
    transaction.set(
      scroll,
      versioned({ userId: place.userId, pages: [...pages, page], expiresAt }),
    );
    return true;
  });
}
