import { z } from 'zod';
import { callable } from '../contract';
import { postSchema } from '../post';
import { programmeProgressSchema } from '../programme';
import { audienceGroupSchema } from './audience';
import { dayFiguresSchema } from './roll-up';

export const ANALYTICS_SPANS = [7, 28, 90] as const;
export type AnalyticsSpan = (typeof ANALYTICS_SPANS)[number];

const topPostSchema = postSchema
  .pick({ id: true, caption: true, recipe: true, thumbPath: true })
  .extend({ views: z.int() });

const analyticsSchema = z.object({
  days: z.array(dayFiguresSchema),
  topPosts: z.array(topPostSchema),
  countries: z.array(audienceGroupSchema),
  ages: z.array(audienceGroupSchema),
  programme: programmeProgressSchema,
});
export type Analytics = z.infer<typeof analyticsSchema>;

/** The caller's own figures for the days that end with today. */
export const getAnalytics = callable(
  'getAnalytics',
  z.object({ span: z.literal(ANALYTICS_SPANS) }),
  analyticsSchema,
);
