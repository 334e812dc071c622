import { z } from 'zod';
import { dayOf } from '../day';

export const PROGRAMME = {
  minFollowers: 1000,
  minViews: 10_000,
  windowDays: 30,
  diamondsPerThousandViews: 50,
} as const;

/** A UTC calendar month, named like `2027-01`. */
export type Period = { name: string; firstDay: number; lastDay: number };

export function periodAt(time: number, monthsAgo = 0): Period {
  const date = new Date(time);
  const start = (months: number): number =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - monthsAgo + months);
  return {
    name: new Date(start(0)).toISOString().slice(0, 7),
    firstDay: dayOf(start(0)),
    lastDay: dayOf(start(1)) - 1,
  };
}

export const programmeProgressSchema = z.object({
  followers: z.int(),
  /** In the last 30 days. */
  views: z.int(),
  qualifies: z.boolean(),
  /** What the period has earned so far. */
  diamonds: z.int(),
});
export type ProgrammeProgress = z.infer<typeof programmeProgressSchema>;

/** The earliest day that `programmeProgress` looks at. */
export function firstDayJudged(period: Period, today: number): number {
  return Math.min(period.firstDay, today - PROGRAMME.windowDays + 1);
}

export function programmeProgress(
  followers: number,
  days: readonly { day: number; views: number }[],
  period: Period,
  today: number,
): ProgrammeProgress {
  const viewsFrom = (first: number): number =>
    days.reduce((sum, { day, views }) => (day >= first && day <= today ? sum + views : sum), 0);
  const views = viewsFrom(today - PROGRAMME.windowDays + 1);
  const qualifies = followers >= PROGRAMME.minFollowers && views >= PROGRAMME.minViews;
  const earned = (viewsFrom(period.firstDay) * PROGRAMME.diamondsPerThousandViews) / 1000;
  return { followers, views, qualifies, diamonds: qualifies ? Math.floor(earned) : 0 };
}
