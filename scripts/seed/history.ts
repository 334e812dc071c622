import { DAY_MS, dayOf } from '@cooking/core/day';
import { GIFT_TYPES } from '@cooking/core/gift';
import { createHash } from 'node:crypto';
import type { SeedContent } from '../../demo/types';
import { addToDay } from '../../functions/src/analytics/roll-ups';
import { createGift } from '../../functions/src/gift/new-gift';
import { db } from '../../functions/src/shared/firebase';
import { book } from '../../functions/src/wallet/ledger';
import type { Writes } from './documents';
import { seededCookId, seededPostId } from './ids';

const DAYS = 90;
const TIP_EVERY_DAYS = 3;
/** More than the tips that one cook sends. */
const COINS_BOUGHT = 5000;
const COUNTRY_SHARES = { US: 30, GB: 16, MX: 14, FR: 12, ES: 10, EG: 8, IN: 6, JP: 4 };
const AGE_SHARES = { '18-24': 24, '25-34': 36, '35-44': 20, '45-54': 12, '55+': 8 };

type Cook = { id: string; postIds: string[]; followerCount: number };

/** From 0 to 1, and the same on each run. */
function chance(...about: (string | number)[]): number {
  return createHash('sha256').update(about.join('/')).digest().readUInt32BE() / 2 ** 32;
}

/** Whole parts that add up to `total`. */
function divided(total: number, weights: Record<string, number>): Record<string, number> {
  let rest = total;
  let weightLeft = Object.values(weights).reduce((sum, weight) => sum + weight, 0);
  const parts: Record<string, number> = {};
  for (const [name, weight] of Object.entries(weights)) {
    const part = Math.round((rest * weight) / weightLeft);
    parts[name] = part;
    rest -= part;
    weightLeft -= weight;
  }
  return parts;
}

function viewsOf({ id, postIds, followerCount }: Cook, now: number): Writes[] {
  const appeal = Object.fromEntries(postIds.map((postId) => [postId, 0.3 + chance(postId)]));
  const followersBy = (index: number): number => Math.floor((followerCount * index) / DAYS);
  const days = Array.from({ length: DAYS }, (_, index) => {
    const views = Math.round((10 + index / 2) * (0.6 + 0.8 * chance(id, index)));
    const people = Math.ceil(views / 2);
    return {
      views,
      watchSec: Math.round(views * (9 + 6 * chance(index, id))),
      followers: followersBy(index + 1) - followersBy(index),
      postViews: divided(views, appeal),
      countries: divided(people, COUNTRY_SHARES),
      ages: divided(people, AGE_SHARES),
    };
  });
  const firstDay = dayOf(now) - DAYS + 1;
  return [
    ...days.map(
      (day, index): Writes =>
        (batch) =>
          addToDay(batch, id, firstDay + index, day),
    ),
    ...postIds.map((postId): Writes => {
      const viewCount = days.reduce((sum, { postViews }) => sum + (postViews[postId] ?? 0), 0);
      return (batch) => batch.update(db.doc(`posts/${postId}`), { viewCount });
    }),
  ];
}

function purchaseBy({ id: userId }: Cook, now: number): Writes {
  const coins = { kind: 'coin_purchase', currency: 'coin', amount: COINS_BOUGHT } as const;
  const createdAt = now - DAYS * DAY_MS;
  return (batch) => book(batch, { id: `purchase_${userId}`, userId, ...coins, createdAt });
}

/** A tip every few days, to each of the others in turn. */
function tipsFrom({ id: senderId }: Cook, others: Cook[], now: number): Writes[] {
  return Array.from({ length: DAYS / TIP_EVERY_DAYS }, (_, turn) => turn).flatMap(
    (turn): Writes[] => {
      const receiver = others[turn % others.length];
      const postId = receiver?.postIds[turn % receiver.postIds.length];
      const giftType = GIFT_TYPES.at(-1 - (turn % GIFT_TYPES.length));
      if (!receiver || !postId || !giftType) return [];
      const tip = { id: `${senderId}_demo-${turn}`, senderId, receiverId: receiver.id, giftType };
      const target = { type: 'post', id: postId } as const;
      const createdAt = now - (1 + turn * TIP_EVERY_DAYS) * DAY_MS;
      return [(batch) => createGift(batch, { ...tip, target, createdAt })];
    },
  );
}

/** Ninety made-up days of views, followers and tips, for cooks who are being created. */
export function demoHistory(content: SeedContent, now: number): Writes[] {
  const cooks = content.cooks
    .map(({ handle }) => ({
      id: seededCookId(handle),
      postIds: content.posts
        .filter(({ authorHandle }) => authorHandle === handle)
        .map(({ key }) => seededPostId(key)),
      followerCount: content.cooks.filter(({ follows }) => follows.includes(handle)).length,
    }))
    .filter(({ postIds }) => postIds.length > 0);
  return cooks.flatMap((cook, index) => [
    ...viewsOf(cook, now),
    purchaseBy(cook, now),
    ...tipsFrom(cook, [...cooks.slice(index + 1), ...cooks.slice(0, index)], now),
  ]);
}
