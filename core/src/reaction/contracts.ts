import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postCardSchema } from '../post';
import { listedPersonSchema } from '../relation';
import { REACTIONS, targetSchema } from './reaction';
import { tallySchema } from './tally';

export const getPostTally = callable('getPostTally', z.object({ postId: idSchema }), tallySchema);

export const reactorGroupSchema = z.enum(['like', ...REACTIONS]);
export type ReactorGroup = z.infer<typeof reactorGroupSchema>;

/** Who liked something, or chose one reaction to it. */
export const listReactors = callable(
  'listReactors',
  targetSchema.extend({ group: reactorGroupSchema, cursor: cursorSchema }),
  pageOf(listedPersonSchema),
);

/** The caller's own likes. Nobody else can list them. */
export const listLikedPosts = callable(
  'listLikedPosts',
  z.object({ cursor: cursorSchema }),
  pageOf(postCardSchema),
);
