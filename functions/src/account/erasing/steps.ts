import { eraseEngagementOf } from '../../comment/erase';
import { eraseLivesOf } from '../../live/erase';
import { eraseInboxOf } from '../../notification/erase-inbox';
import { eraseMoneyOf } from '../../wallet/close';
import { eraseSignIn } from '../sign-in';
import { eraseKitchenOf, eraseMediaOf, erasePostsOf } from './content';
import { unnameInRecords } from './records';
import { eraseTiesOf, eraseViewsOf, unnameInComments } from './traces';

export type Leaver = {
  userId: string;
  handle: string;
  /** Stands for the person in the records that stay. The link to them goes with the last round. */
  alias: string;
  now: number;
};

/** In order. Each can stop at any point and start again, and has less to do when it does. */
export const STEPS: Record<string, (leaver: Leaver) => Promise<unknown>> = {
  signIn: ({ userId }) => eraseSignIn(userId),
  lives: ({ userId, now }) => eraseLivesOf(userId, now),
  ties: ({ userId }) => eraseTiesOf(userId),
  engagement: ({ userId, now }) => eraseEngagementOf(userId, now),
  mentions: ({ userId, handle }) => unnameInComments(userId, handle),
  views: ({ userId }) => eraseViewsOf(userId),
  posts: ({ userId, now }) => erasePostsOf(userId, now),
  kitchen: ({ userId }) => eraseKitchenOf(userId),
  inbox: ({ userId }) => eraseInboxOf(userId),
  media: ({ userId }) => eraseMediaOf(userId),
  money: ({ userId, now }) => eraseMoneyOf(userId, now),
  records: ({ userId, alias }) => unnameInRecords(userId, alias),
};
