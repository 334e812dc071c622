import { z } from 'zod';

export const METRICS = ['views', 'watchSec', 'followers', 'diamonds'] as const;
export type Metric = (typeof METRICS)[number];

/** What one UTC day added. `followers` is those gained less those lost. */
export const dayFiguresSchema = z.object({
  day: z.int(),
  views: z.int().default(0),
  watchSec: z.number().default(0),
  followers: z.int().default(0),
  diamonds: z.int().default(0),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

const countsSchema = z.record(z.string(), z.int()).default({});

/**
 * `analytics/{uid}/days/{day}`. A person stands in `countries` and `ages` only on the day that they
 * last watched, so a sum of the latest days counts each person once.
 */
export const rollUpSchema = dayFiguresSchema.extend({
  postViews: countsSchema,
  countries: countsSchema,
  ages: countsSchema,
});
export type RollUp = z.infer<typeof rollUpSchema>;

/** The `count` days that end with `today`, with zeros where nothing happened. */
export function everyDay(rollUps: readonly RollUp[], today: number, count: number): RollUp[] {
  const byDay = new Map(rollUps.map((rollUp) => [rollUp.day, rollUp]));
  return Array.from({ length: count }, (_, index) => today - count + 1 + index).map(
    (day) => byDay.get(day) ?? rollUpSchema.parse({ day }),
  );
}

/** One breakdown summed over days, largest first. */
export function summedCounts(
  rollUps: readonly RollUp[],
  breakdown: 'postViews' | 'countries' | 'ages',
): [string, number][] {
  const sums = new Map<string, number>();
  for (const [name, count] of rollUps.flatMap((rollUp) => Object.entries(rollUp[breakdown]))) {
    sums.set(name, (sums.get(name) ?? 0) + count);
  }
  return [...sums].sort(([, a], [, b]) => b - a);
}

export function totalOf(days: readonly DayFigures[], metric: Metric): number {
  return days.reduce((sum, figures) => sum + figures[metric], 0);
}

/** What a chart draws: each day's figure or, for followers, how many there were as it ended. */
export function seriesOf(
  days: readonly DayFigures[],
  metric: Metric,
  followersNow: number,
): number[] {
  if (metric !== 'followers') return days.map((figures) => figures[metric]);
  return days.map((_, index) => Math.max(0, followersNow - totalOf(days.slice(index + 1), metric)));
}
