/** What tapping a notification opens. */
export type Destination = 'post' | 'people' | 'live' | 'wallet' | 'inbox';

type KindRow = {
  /** The switch in Settings that turns it off. Null if nothing may. */
  topic: string | null;
  /** Whether all who did the same to one subject on one day share a row. */
  grouped: boolean;
  opens: Destination;
  icon: string;
};

/** A new kind is a row here, and the phrases `notification.did-KIND` and `notification.topic-TOPIC`. */
export const KINDS = {
  'post-removed': { topic: null, grouped: false, opens: 'inbox', icon: 'shield' },
  'comment-removed': { topic: null, grouped: false, opens: 'inbox', icon: 'shield' },
  'profile-cleared': { topic: null, grouped: false, opens: 'inbox', icon: 'shield' },
  'live-stopped': { topic: null, grouped: false, opens: 'inbox', icon: 'shield' },
  'boost-rejected': { topic: null, grouped: false, opens: 'wallet', icon: 'shield' },
  like: { topic: 'likes', grouped: true, opens: 'post', icon: 'heart' },
  'comment-like': { topic: 'likes', grouped: true, opens: 'post', icon: 'heart' },
  reaction: { topic: 'reactions', grouped: true, opens: 'post', icon: 'happy' },
  'comment-reaction': { topic: 'reactions', grouped: true, opens: 'post', icon: 'happy' },
  comment: { topic: 'comments', grouped: true, opens: 'post', icon: 'chatbubble' },
  reply: { topic: 'replies', grouped: true, opens: 'post', icon: 'arrow-undo' },
  mention: { topic: 'mentions', grouped: true, opens: 'post', icon: 'at' },
  live: { topic: 'lives', grouped: false, opens: 'live', icon: 'radio' },
  follow: { topic: 'follows', grouped: true, opens: 'people', icon: 'person-add' },
  tip: { topic: 'earnings', grouped: true, opens: 'wallet', icon: 'gift' },
  'programme-paid': { topic: 'earnings', grouped: false, opens: 'wallet', icon: 'diamond' },
} as const satisfies Record<string, KindRow>;

export type NotificationKind = keyof typeof KINDS;

/** A row of these kinds gathers different comments, where any other gathers different people. */
export function gathersComments(kind: NotificationKind): boolean {
  return kind === 'comment' || kind === 'reply' || kind === 'mention';
}

/** Messages have a list of their own, so their switch stops only the push. */
export type Topic = NonNullable<(typeof KINDS)[NotificationKind]['topic']> | 'messages';

export const TOPICS: Topic[] = [
  ...new Set(Object.values(KINDS).flatMap(({ topic }) => topic ?? [])),
  'messages',
];

/** Activity can be narrowed to one of these, so that a flood of one kind buries no other. */
export const ACTIVITY_FILTERS = {
  comments: ['comment', 'reply'],
  mentions: ['mention'],
  likes: ['like', 'comment-like', 'reaction', 'comment-reaction'],
  follows: ['follow'],
} satisfies Partial<Record<Topic, NotificationKind[]>>;
export type ActivityFilter = keyof typeof ACTIVITY_FILTERS;
