import { z } from 'zod';
import { idSchema, timeSchema } from '../contract';
import { personSchema } from '../profile';
import { reactionCountsSchema, tallySchema } from '../reaction';
import { lineSchema } from './line';

export const COMMENT_LIMITS = {
  text: 500,
  mentions: 10,
  aMinute: 20,
  pins: 3,
  /** Comments in one request to hide or delete. The app splits a longer selection. */
  atOnce: 50,
  searchText: 100,
  filteredWords: 200,
  filteredWord: 60,
} as const;

export type CommentRefusalCode =
  'comments-closed' | 'comment-gone' | 'too-many-mentions' | 'too-many-pins';

export const COMMENT_KINDS = ['question', 'tip', 'made'] as const;
export const commentKindSchema = z.enum(COMMENT_KINDS);
export type CommentKind = z.infer<typeof commentKindSchema>;

/** A handle in the text, bound to whoever had it when it was written. */
export const mentionSchema = z.object({ id: idSchema, handle: z.string() });
export type Mention = z.infer<typeof mentionSchema>;

const commonSchema = z.object({
  id: idSchema,
  postId: idSchema,
  /** The top-level comment that a reply stands under. */
  parentId: idSchema.nullable(),
  kind: commentKindSchema.nullable(),
  text: z.string(),
  mentions: z.array(mentionSchema),
  photoPath: z.string().nullable(),
  line: lineSchema.nullable(),
  /** Only its author and the post's creator see one that is hidden, or held for review. */
  state: z.enum(['shown', 'hidden', 'held']),
  /** A deleted comment stays as an empty record, so that a late retry cannot bring it back. */
  deleted: z.boolean(),
  hearted: z.boolean(),
  /** The creator says that this question needs no answer. */
  dismissed: z.boolean(),
  /** 0 unless pinned, so that pins sort first. */
  pinnedAt: z.int(),
  replyCount: z.int(),
  /** The creator's replies to its author, oldest first. */
  answerIds: z.array(idSchema),
  editedAt: z.int().nullable(),
  createdAt: timeSchema,
});
/** What a stored comment and a shown one have in common. */
export type CommentFacts = z.infer<typeof commonSchema>;

export const UNTOUCHED_COMMENT: Omit<CommentFacts, 'id' | 'postId' | 'createdAt'> = {
  parentId: null,
  kind: null,
  text: '',
  mentions: [],
  photoPath: null,
  line: null,
  state: 'shown',
  deleted: false,
  hearted: false,
  dismissed: false,
  pinnedAt: 0,
  replyCount: 0,
  answerIds: [],
  editedAt: null,
};

/** `comments/{id}`, which only the server reads and writes. */
export const storedCommentSchema = commonSchema.extend({
  /** Null once deleted. */
  authorId: idSchema.nullable(),
  creatorId: idSchema,
  /** Whose reply this one answers, if not the top-level comment itself. */
  replyToId: idSchema.nullable(),
  likeCount: z.int(),
  reactionCounts: reactionCountsSchema,
  /** Likes, reactions and replies together, by which Top is ordered. */
  score: z.int(),
  /** Which of the thread's digest documents holds its words. */
  digestNumber: z.int(),
});
export type StoredComment = z.infer<typeof storedCommentSchema>;

/** A comment as one viewer sees it. */
export const commentSchema = commonSchema.extend({
  author: personSchema.nullable(),
  replyTo: personSchema.nullable(),
  tally: tallySchema,
});
export type Comment = z.infer<typeof commentSchema>;
