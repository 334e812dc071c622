import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { personSchema } from '../profile';

/** A person in a list, with whether the viewer follows them. */
export const listedPersonSchema = personSchema.extend({ followed: z.boolean() });
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const followSideSchema = z.enum(['followers', 'following']);
export type FollowSide = z.infer<typeof followSideSchema>;

export const listFollows = callable(
  'listFollows',
  z.object({ userId: idSchema, side: followSideSchema, cursor: cursorSchema }),
  pageOf(listedPersonSchema),
);

/** The people whom the caller has blocked; their profiles cannot be read any other way. */
export const listBlocked = callable(
  'listBlocked',
  z.object({ cursor: cursorSchema }),
  pageOf(personSchema),
);
