import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postCardSchema } from '../post';
import { countrySchema } from '../wallet';

export const FEED_PAGE_SIZE = 10;

export const FEED_NAMES = ['for-you', 'following'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

/** `boostId` is on a post that a boost put into the feed. */
const feedCardSchema = postCardSchema.extend({ boostId: idSchema.nullish() });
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
