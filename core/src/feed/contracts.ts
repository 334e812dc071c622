import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postCardSchema } from '../post';
import { tallySchema } from '../reaction';
import { countrySchema } from '../wallet';

export const FEED_PAGE_SIZE = 10;

export const FEED_NAMES = ['for-you', 'following'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

const feedCardSchema = postCardSchema.extend({
  /** On a post that a boost put into the feed. */
  boostId: idSchema.nullish(),
  /** On a post that the viewer has neither liked nor reacted to, which then needs no request. */
  tally: tallySchema.nullish(),
});
export type FeedCard = z.infer<typeof feedCardSchema>;

export const getFeed = callable(
  'getFeed',
  z.object({ feed: z.enum(FEED_NAMES), cursor: cursorSchema }),
  pageOf(feedCardSchema),
);

/** One stay on a post. Its id makes a repeated request count once. */
export const recordView = callable(
  'recordView',
  z.object({
    id: idSchema,
    postId: idSchema,
    watchedSec: z.number().min(0).max(86_400),
    completed: z.boolean(),
    boostId: idSchema.nullish(),
    /** The device's, for the author's audience figures. */
    country: countrySchema.nullish(),
  }),
  z.null(),
);
