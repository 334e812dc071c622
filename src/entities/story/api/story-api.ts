import { DOCUMENT_VERSION, pairId, type Page } from '@cooking/core/contract';
import { postSchema, type Post } from '@cooking/core/post';
import { listStories, type Ring } from '@cooking/core/story';
import { collection, query, where } from 'firebase/firestore';
import { call, firestore, readPage } from '@/modules/firebase';
import { wish } from '@/modules/outbox';

const ARCHIVE_PAGE_SIZE = 18;

export const storyKeys = { rings: ['story', 'rings'], archive: ['story', 'archive'] };

export function fetchRingsPage(cursor: string | null): Promise<Page<Ring>> {
  return call(listStories, { cursor });
}

export function fetchArchivePage(myId: string, cursor: string | null): Promise<Page<Post>> {
  const from = query(
    collection(firestore, 'posts'),
    where('authorId', '==', myId),
    where('type', '==', 'story'),
    where('status', '==', 'published'),
  );
  return readPage({
    from,
    newestBy: 'createdAt',
    size: ARCHIVE_PAGE_SIZE,
    cursor,
    schema: postSchema,
  });
}

export function wishSeen(viewerId: string, authorId: string, seenUpTo: number): void {
  const path = `storyMarks/${pairId(viewerId, authorId)}`;
  const data = { v: DOCUMENT_VERSION, viewerId, authorId, seenUpTo };
  void wish({ key: path, value: seenUpTo, steps: [{ type: 'set', path, data }] });
}
