import { z } from 'zod';
import { idSchema } from '../contract';
import type { StoredComment } from './comment';

/** The rest are a tap away. */
export const NOTES_BESIDE_A_LINE = 2;

/** Something that the creator said, and the question that it answers. */
export const creatorNoteSchema = z.object({
  /** Of the creator's comment. */
  id: idSchema,
  lineId: idSchema.nullable(),
  /** Null for a note that nobody asked for, or if the question was reworded afterwards. */
  question: z.string().nullable(),
  answer: z.string(),
});
export type CreatorNote = z.infer<typeof creatorNoteSchema>;

export function creatorNoteOf(comment: StoredComment, answer?: StoredComment): CreatorNote | null {
  const lineId = comment.line?.id ?? null;
  if (comment.authorId === comment.creatorId) {
    return { id: comment.id, lineId, question: null, answer: comment.text };
  }
  if (!answer) return null;
  // Otherwise anyone who was once answered could write whatever they liked onto the recipe.
  const wasReworded = (comment.editedAt ?? 0) > answer.createdAt;
  return {
    id: answer.id,
    lineId,
    question: wasReworded ? null : comment.text,
    answer: answer.text,
  };
}
