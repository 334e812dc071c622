import { z } from 'zod';
import { idSchema } from '../contract';
import { mediaPathSchema } from '../media';
import { limitedText, requiredText } from '../text';

export const HANDLE_LIMIT = 24;
export const DISPLAY_NAME_LIMIT = 50;
export const BIO_LIMIT = 160;

export const handleSchema = z
  .string()
  .regex(new RegExp(`^[a-z0-9_]{3,${HANDLE_LIMIT}}$`), 'handle-format');

/** As much of a person as a row or a byline shows. */
export const personSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarPath: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** `profiles/{uid}`: the public part of a user. */
export const profileSchema = personSchema.extend({
  bio: z.string(),
  isCreator: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
  postCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that the owner may write. */
export const profileEditSchema = z.object({
  displayName: requiredText(DISPLAY_NAME_LIMIT),
  bio: limitedText(BIO_LIMIT),
  avatarPath: mediaPathSchema.nullable(),
});
export type ProfileEdit = z.infer<typeof profileEditSchema>;
