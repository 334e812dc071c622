import { serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import type { Audience, Role } from './roles';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

export type Row = {
  /** One document of the owner's, with fields that the rules accept. */
  path: string;
  fields: object;
  /** An operation that is left out is open to nobody. */
  may: Partial<Record<Operation, Audience>>;
  /** The fields that a list is filtered by. */
  listedBy?: string[];
  /** Who keeps their right to read while the owner is suspended, if not the owner alone. */
  despiteSuspension?: Role[];
  /** What must be created in the same batch. */
  beside?: Record<string, object>;
};

const now = serverTimestamp();

const post = { authorId: 'owner', status: 'published', expiresAt: null, visibility: 'followers' };
const live = { hostId: 'owner', state: 'live', visibility: 'followers' };
const like = { userId: 'owner', postId: 'post', commentId: null, createdAt: now };
const inChat = { v: 1, liveId: 'live', kind: 'text' };
const line = { ...inChat, authorId: 'owner', handle: 'owner', body: 'Hello', createdAt: now };
const gate = { ...inChat, userId: 'owner', lineId: 'line', at: now };
const toPartner = { fromId: 'owner', toId: 'partner' };

/** What the rows' documents refer to. */
export const SUBJECTS = { 'posts/post': post, 'lives/live': live };

const reads = { get: 'owner', list: 'owner' } as const;
const writes = { create: 'owner', update: 'owner' } as const;
const keeps = { get: 'owner', ...writes, delete: 'owner' } as const;

const OPEN_TO_THE_APP: Row[] = [
  {
    path: 'profiles/owner',
    fields: { displayName: 'Cook', bio: '', avatarPath: null },
    may: { get: 'anyone', update: 'owner' },
  },
  {
    path: 'accounts/owner',
    fields: { language: 'en', theme: 'dark', defaultVisibility: 'everyone' },
    may: { get: 'owner', update: 'owner' },
  },
  {
    path: 'presence/owner',
    fields: { state: 'online', lastSeenAt: now },
    may: { get: 'friends', ...writes },
  },
  {
    path: 'follows/owner_partner',
    fields: { followerId: 'owner', followeeId: 'partner', createdAt: now },
    listedBy: ['followerId'],
    may: { ...keeps, get: 'both' },
    despiteSuspension: ['partner', 'owner'],
  },
  {
    path: 'blocks/owner_partner',
    fields: { blockerId: 'owner', blockedId: 'partner', createdAt: now },
    listedBy: ['blockerId'],
    may: keeps,
  },

  {
    path: 'posts/post',
    fields: post,
    listedBy: Object.keys(post),
    may: { get: 'audience', list: 'audience' },
  },
  {
    path: 'recipes/recipe',
    fields: { authorId: 'owner', postId: 'post' },
    listedBy: ['authorId'],
    may: { get: 'audience', list: 'owner' },
  },
  {
    path: 'storyMarks/owner_partner',
    fields: { viewerId: 'owner', authorId: 'partner', seenUpTo: 1 },
    may: writes,
  },
  { path: 'likes/owner_post', fields: like, listedBy: ['userId'], may: keeps },
  {
    path: 'reactions/owner_post',
    fields: { ...like, emoji: '😋' },
    listedBy: ['userId'],
    may: keeps,
  },
  { path: 'threads/post', fields: {}, may: { get: 'audience' } },
  { path: 'commentSettings/owner', fields: {}, may: { get: 'owner' } },

  {
    path: 'cookbooks/owner/entries/recipe',
    fields: { saved: true, updatedAt: now },
    may: { ...reads, ...writes },
  },
  {
    path: 'collections/soups',
    fields: {
      ownerId: 'owner',
      name: 'Soups',
      visibility: 'everyone',
      coverId: null,
      position: 0,
      deleted: false,
      updatedAt: now,
    },
    listedBy: ['ownerId'],
    may: { ...reads, ...writes },
  },
  { path: 'accounts/owner/shopping/eggs', fields: { marks: {} }, may: { ...reads, ...keeps } },
  { path: 'searchLists/owner', fields: { pantry: ['egg'] }, may: keeps },

  { path: 'inboxes/owner', fields: {}, may: { get: 'owner' } },
  { path: 'notificationSettings/owner', fields: { seenAt: 1 }, may: { get: 'owner', ...writes } },
  { path: 'conversations/owner_partner', fields: {}, may: { get: 'both' }, despiteSuspension: [] },
  {
    path: 'conversations/owner_partner/messages/hello',
    fields: { senderId: 'owner' },
    may: { list: 'both' },
    despiteSuspension: [],
  },
  {
    path: 'typing/owner_partner',
    fields: { ...toPartner, token: randomUUID() },
    listedBy: ['toId'],
    may: { ...keeps, get: 'addressee' },
  },

  { path: 'lives/live', fields: live, listedBy: Object.keys(live), may: { get: 'audience' } },
  {
    path: 'battles/battle',
    fields: { hostAId: 'owner', hostBId: 'owner' },
    may: { get: 'anyone' },
  },
  {
    path: 'liveViewers/live_partner',
    fields: { hostId: 'owner' },
    listedBy: ['hostId'],
    may: { list: 'owner' },
  },
  {
    path: 'liveSignals/live_owner_partner',
    fields: { liveId: 'live', ...toPartner, callId: randomUUID(), sdp: 'v=0' },
    listedBy: ['liveId', 'toId'],
    may: { get: 'addressee', ...writes },
  },
  { path: 'liveStills/live', fields: { base64Jpeg: 'AAAA' }, may: { get: 'audience', ...writes } },
  {
    path: 'liveLines/line',
    fields: line,
    listedBy: ['liveId'],
    beside: { 'liveGates/live_owner_text': gate },
    may: { list: 'audience', create: 'owner' },
  },
  {
    path: 'liveGates/live_owner_text',
    fields: gate,
    listedBy: ['userId'],
    beside: { 'liveLines/line': line },
    may: writes,
  },
  {
    path: 'liveMutes/live_partner',
    fields: { liveId: 'live', userId: 'partner' },
    listedBy: ['liveId'],
    may: { get: 'both', ...writes },
    despiteSuspension: ['partner', 'owner'],
  },

  { path: 'wallets/owner', fields: { coins: 1 }, may: { get: 'owner' } },
  { path: 'transactions/entry', fields: { userId: 'owner' }, listedBy: ['userId'], may: reads },
  { path: 'boosts/boost', fields: { buyerId: 'owner' }, listedBy: ['buyerId'], may: reads },
];

const SERVER_ONLY = [
  'accounts/owner/recipeEdits',
  'analytics/owner/days',
  'audiences',
  'catalogues',
  'catalogues/format/changes',
  'catalogues/format/chunks',
  'catalogues/format/recounted',
  'circles',
  'commentPace',
  'comments',
  'counted',
  'deletions',
  'demo',
  'gifts',
  'handles',
  'liveGuests',
  'liveRooms',
  'lockouts',
  'looseFiles',
  'moderationLog',
  'notices',
  'notifications',
  'programmeRuns',
  'regions',
  'reports',
  'saves',
  'scrolls',
  'seen',
  'shares',
  'threads/post/digests',
  'uploadTotals',
  'views',
];

const OWNER_FIELDS = [
  'userId',
  'authorId',
  'ownerId',
  'hostId',
  'senderId',
  'recipientId',
  'reporterId',
];

/** Its document is the owner's in every way that a rule might ask about. */
export function closedRow(collection: string): Row {
  const fields = Object.fromEntries(OWNER_FIELDS.map((field) => [field, 'owner']));
  return { path: `${collection}/owner`, fields, listedBy: OWNER_FIELDS, may: {} };
}

/** A path without its ids: `threads/digests` for `threads/post/digests/0`. */
export function collectionOf(path: string): string {
  return path
    .split('/')
    .filter((_, depth) => depth % 2 === 0)
    .join('/');
}

export const ROWS = new Map(
  [...OPEN_TO_THE_APP, ...SERVER_ONLY.map(closedRow)].map((row) => [collectionOf(row.path), row]),
);
