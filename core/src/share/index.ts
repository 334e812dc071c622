import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { personSchema } from '../profile';

/** What is shared travels as ids alone, so sharing shows nobody more than they may see. */
export const subjectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['post', 'recipe', 'collection', 'profile']), id: idSchema }),
  z.object({ type: z.literal('comment'), id: idSchema, postId: idSchema }),
]);
export type Subject = z.infer<typeof subjectSchema>;

const previewSchema = z.object({
  title: z.string(),
  picturePath: z.string().nullable(),
  owner: personSchema,
});
export type Preview = z.infer<typeof previewSchema>;

/** Refused as unavailable to someone who may not see the subject. */
export const getPreview = callable('getPreview', subjectSchema, previewSchema);

/** Sharing a post, or the recipe on it, counts for the post. */
export function isCounted({ type }: Subject): boolean {
  return type === 'post' || type === 'recipe';
}

/** Counts once for a person and a post. */
export const countShare = callable('countShare', subjectSchema, z.null());
