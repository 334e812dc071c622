import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf, sentTimeSchema } from '../contract';
import { mediaPathSchema } from '../media';
import { postSchema } from '../post';
import { HANDLE_LIMIT, personSchema } from '../profile';
import { limitedText, requiredText } from '../text';
import { closureSchema, commentSettingsSchema } from './access';
import { COMMENT_ACTIONS } from './actions';
import { COMMENT_LIMITS, commentKindSchema, commentSchema } from './comment';
import { COMMENT_ORDERS, commentFilterSchema, QUEUES } from './lists';
import { creatorNoteSchema } from './note';

const ofPost = z.object({ postId: idSchema });
const commentText = limitedText(COMMENT_LIMITS.text);

const newCommentSchema = ofPost
  .extend({
    id: idSchema,
    text: commentText,
    /** The comment or reply that this one answers. */
    repliesTo: idSchema.nullable().default(null),
    kind: commentKindSchema.nullable().default(null),
    lineId: idSchema.nullable().default(null),
    photoPath: mediaPathSchema
      .regex(/\.(jpg|png|webp)$/)
      .nullable()
      .default(null),
  })
  .refine(({ text, photoPath }) => text !== '' || photoPath !== null, { path: ['text'] })
  .refine(({ kind, photoPath }) => photoPath === null || kind === 'made', { path: ['photoPath'] })
  .refine(({ repliesTo, kind, lineId }) => repliesTo === null || (!kind && !lineId), {
    path: ['repliesTo'],
  });

/** Sent again with the same id, it answers with the comment that it stored the first time. */
export const addComment = callable('addComment', newCommentSchema, commentSchema.nullable());

export const editComment = callable(
  'editComment',
  ofPost.extend({ id: idSchema, text: commentText }),
  z.null(),
);

export const actOnComments = callable(
  'actOnComments',
  z.object({
    ids: z.array(idSchema).min(1).max(COMMENT_LIMITS.atOnce),
    action: z.enum(COMMENT_ACTIONS),
  }),
  z.null(),
);

/** Pins come first. The creator's first answer to a comment follows it, as a reply. */
export const listComments = callable(
  'listComments',
  ofPost.extend({
    order: z.enum(COMMENT_ORDERS),
    filter: commentFilterSchema,
    cursor: cursorSchema,
  }),
  pageOf(commentSchema),
);

export const listReplies = callable(
  'listReplies',
  ofPost.extend({ parentId: idSchema, cursor: cursorSchema }),
  pageOf(commentSchema),
);

/** What a link opens: the comment, after its top-level comment if it is a reply. */
export const getComment = callable(
  'getComment',
  ofPost.extend({ id: idSchema }),
  z.array(commentSchema),
);

/** The part of `threads/{postId}` that an open sheet listens to. */
export const threadSignalSchema = z.object({ changeCount: z.int() });

export const threadNewsSchema = threadSignalSchema.extend({
  /** By the server's clock. The next request gives it as `since`. */
  at: z.number(),
  commentCount: z.int(),
  closure: closureSchema.nullable(),
  changed: z.array(commentSchema),
  /** Deleted, or no longer shown to this viewer. */
  goneIds: z.array(idSchema),
});
export type ThreadNews = z.infer<typeof threadNewsSchema>;

export const getThreadNews = callable(
  'getThreadNews',
  ofPost.extend({ since: sentTimeSchema.nullable() }),
  threadNewsSchema,
);

export const searchComments = callable(
  'searchComments',
  ofPost.extend({ text: requiredText(COMMENT_LIMITS.searchText), cursor: cursorSchema }),
  pageOf(commentSchema),
);

export const listLineNotes = callable('listLineNotes', ofPost, z.array(creatorNoteSchema));

export const findAnswers = callable(
  'findAnswers',
  ofPost.extend({ text: commentText }),
  z.array(creatorNoteSchema),
);

export const queuedCommentSchema = commentSchema.extend({ post: postSchema });
export type QueuedComment = z.infer<typeof queuedCommentSchema>;

/** From all of the caller's posts, newest first. */
export const listCommentQueue = callable(
  'listCommentQueue',
  z.object({ queue: z.enum(QUEUES), cursor: cursorSchema }),
  pageOf(queuedCommentSchema),
);

export const suggestMentions = callable(
  'suggestMentions',
  z.object({ text: limitedText(HANDLE_LIMIT) }),
  z.array(personSchema),
);

export const saveCommentSettings = callable(
  'saveCommentSettings',
  commentSettingsSchema.partial(),
  z.null(),
);

export const switchComments = callable(
  'switchComments',
  ofPost.extend({ on: z.boolean() }),
  z.null(),
);
