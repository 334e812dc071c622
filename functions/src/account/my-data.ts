import type { DataRecord, getMyData } from '@cooking/core/account';
import { Refusal, type Page } from '@cooking/core/contract';
import { entriesPath } from '@cooking/core/cookbook';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import { rollUpsOf } from '../analytics/roll-ups';
import { conversations } from '../message/store';
import { editLogsOf } from '../recipe/edit-log';
import { db } from '../shared/firebase';
import { cursorParts } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { naming } from './rows';
import { loadSignIn } from './sign-in';

export const RECORDS_A_PAGE = 200;

type Source = { key: string; section: string; rows: Query };

/** Where a document also holds something of another person's, only their own fields are chosen. */
function sectionsOf(userId: string): Record<string, Query> {
  const own = (name: string): Query =>
    db.collection(name).where(FieldPath.documentId(), '==', userId);
  const by = (field: string, name: string): Query => naming(name, field, userId);
  return {
    profile: own('profiles'),
    account: own('accounts'),
    presence: own('presence'),
    notificationSettings: own('notificationSettings'),
    commentSettings: own('commentSettings'),
    searchLists: own('searchLists'),
    following: by('followerId', 'follows'),
    blocked: by('blockerId', 'blocks'),
    posts: by('authorId', 'posts'),
    recipes: by('authorId', 'recipes'),
    recipeConflicts: editLogsOf(userId).select('conflicts'),
    uploads: own('uploadTotals'),
    cookbook: db.collection(entriesPath(userId)),
    collections: by('ownerId', 'collections'),
    shoppingList: db.collection(`accounts/${userId}/shopping`),
    comments: by('authorId', 'comments').select('postId', 'kind', 'text', 'photoPath', 'createdAt'),
    likes: by('userId', 'likes'),
    reactions: by('userId', 'reactions'),
    shares: by('userId', 'shares'),
    views: by('userId', 'views').select('postId', 'watchedSec', 'completed', 'at'),
    storiesSeen: by('viewerId', 'storyMarks'),
    reports: by('reporterId', 'reports').select('targetId', 'reason', 'details', 'createdAt'),
    lives: by('hostId', 'lives'),
    liveChat: by('authorId', 'liveLines'),
    region: own('regions'),
    wallet: own('wallets'),
    ledger: by('userId', 'transactions'),
    giftsSent: by('senderId', 'gifts'),
    boosts: by('buyerId', 'boosts'),
    analytics: rollUpsOf(userId),
  };
}

async function loadSources(userId: string): Promise<Source[]> {
  const threads = await conversations.where('memberIds', 'array-contains', userId).select().get();
  return [
    ...Object.entries(sectionsOf(userId)).map(([key, rows]) => ({ key, section: key, rows })),
    ...threads.docs.map(({ id, ref }) => ({
      key: id,
      section: 'messagesSent',
      rows: ref.collection('messages').where('senderId', '==', userId),
    })),
  ];
}

function recordOf(section: string, fields: object): DataRecord {
  const json = JSON.stringify(fields, (_, value: unknown) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return { section, json };
}

async function signInRecord(userId: string): Promise<DataRecord> {
  const signIn = await loadSignIn(userId);
  const providers = signIn?.providerData.map(({ providerId }) => providerId) ?? [];
  return recordOf('signIn', { id: userId, email: signIn?.email ?? null, providers });
}

export async function handleGetMyData(
  { cursor }: InputOf<typeof getMyData>,
  { userId }: Caller,
): Promise<Page<DataRecord>> {
  const sources = await loadSources(userId);
  const [fromKey, afterId] =
    cursor === null ? [] : cursorParts(cursor, /^([\w-]{1,300}):((?!_)[\w-]{1,500})$/);
  const first = cursor === null ? 0 : sources.findIndex(({ key }) => key === fromKey);
  if (first < 0) throw new Refusal('invalid-input', { field: 'cursor' });

  const items = cursor === null ? [await signInRecord(userId)] : [];
  for (const { key, section, rows } of sources.slice(first)) {
    const ordered = rows.orderBy(FieldPath.documentId());
    const rest = key === fromKey ? ordered.startAfter(afterId) : rows;
    const { docs } = await rest.limit(RECORDS_A_PAGE).get();
    items.push(...docs.map((row) => recordOf(section, { path: row.ref.path, ...row.data() })));
    if (docs.length === RECORDS_A_PAGE) return { items, next: `${key}:${docs.at(-1)?.id}` };
  }
  return { items, next: null };
}
