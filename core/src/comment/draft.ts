import { EMPTY_TALLY } from '../reaction';
import { fitsLength } from '../text';
import { COMMENT_LIMITS, UNTOUCHED_COMMENT, type Comment, type CommentKind } from './comment';
import { handlesIn, soundsLikeQuestion } from './text';

export type CommentDraft = Pick<Comment, 'text' | 'line' | 'photoPath'> & {
  /** Until its author chooses, a comment with a question mark is a question. */
  kind: CommentKind | null | 'unchosen';
  replyTo: Pick<Comment, 'id' | 'parentId' | 'author'> | null;
};

export const BLANK_DRAFT: CommentDraft = {
  text: '',
  kind: 'unchosen',
  line: null,
  photoPath: null,
  replyTo: null,
};

export function kindOfDraft({ kind, text, replyTo }: CommentDraft): CommentKind | null {
  if (replyTo) return null;
  if (kind !== 'unchosen') return kind;
  return soundsLikeQuestion(text) ? 'question' : null;
}

/** Why the server would refuse these words, as a code that the app translates. */
export function faultInWords(text: string): string | null {
  const { mentions, text: limit } = COMMENT_LIMITS;
  if (!fitsLength(text.trim(), limit)) return `too-long:${limit}`;
  return handlesIn(text).length > mentions ? `too-many-mentions:${mentions}` : null;
}

/** How a draft is shown until the server answers. */
export function commentFrom(
  draft: CommentDraft,
  origin: Pick<Comment, 'id' | 'postId' | 'author' | 'createdAt'>,
): Comment {
  const { replyTo } = draft;
  const kind = kindOfDraft(draft);
  return {
    ...UNTOUCHED_COMMENT,
    ...origin,
    kind,
    text: draft.text.trim(),
    line: replyTo ? null : draft.line,
    photoPath: kind === 'made' ? draft.photoPath : null,
    parentId: replyTo && (replyTo.parentId ?? replyTo.id),
    replyTo: replyTo?.parentId ? replyTo.author : null,
    tally: EMPTY_TALLY,
  };
}
