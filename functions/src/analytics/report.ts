import { audienceGroups, everyDay, summedCounts } from '@cooking/core/analytics';
import type { Analytics, getAnalytics, RollUp } from '@cooking/core/analytics';
import { Refusal } from '@cooking/core/contract';
import { dayOf } from '@cooking/core/day';
import { isListed } from '@cooking/core/post';
import { profileSchema } from '@cooking/core/profile';
import { firstDayJudged, periodAt, programmeProgress } from '@cooking/core/programme';
import { loadPosts } from '../post/cards';
import { loadOne } from '../shared/documents';
import type { Caller, InputOf } from '../shared/serve';
import { loadRollUps } from './roll-ups';

const TOP_POSTS = 5;
/** More than are shown, since some may have been deleted. */
const POSTS_READ = 15;

async function topPostsOf(days: RollUp[]): Promise<Analytics['topPosts']> {
  const mostViewed = summedCounts(days, 'postViews').slice(0, POSTS_READ);
  const posts = await loadPosts(mostViewed.map(([id]) => id));
  return mostViewed
    .flatMap(([id, views]) => {
      const post = posts.get(id);
      return post && isListed(post) ? { ...post, views } : [];
    })
    .slice(0, TOP_POSTS);
}

export async function handleGetAnalytics(
  { span }: InputOf<typeof getAnalytics>,
  { userId, now }: Caller,
): Promise<Analytics> {
  const today = dayOf(now);
  const period = periodAt(now);
  const [profile, rollUps] = await Promise.all([
    loadOne('profiles', profileSchema, userId),
    loadRollUps(userId, Math.min(today - span + 1, firstDayJudged(period, today)), today),
  ]);
  if (!profile) throw new Refusal('no-account');
  const days = everyDay(rollUps, today, span);
  return {
    days,
    topPosts: await topPostsOf(days),
    countries: audienceGroups(summedCounts(days, 'countries')),
    ages: audienceGroups(summedCounts(days, 'ages').sort(([a], [b]) => a.localeCompare(b))),
    programme: programmeProgress(profile.followerCount, rollUps, period, today),
  };
}
