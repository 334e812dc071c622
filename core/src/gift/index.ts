import { z } from 'zod';
import { ADULT_AGE, ageAt, type Account } from '../account';
import { callable, idSchema } from '../contract';
import type { Profile } from '../profile';

export const GIFT_TYPES = ['coffee', 'ice-cream', 'pizza', 'flame', 'ribbon', 'trophy'] as const;
export const giftTypeSchema = z.enum(GIFT_TYPES);
export type GiftType = z.infer<typeof giftTypeSchema>;

/** Every price is even, so that half of it is whole. */
export const GIFT_COINS: Record<GiftType, number> = {
  coffee: 2,
  'ice-cream': 10,
  pizza: 20,
  flame: 50,
  ribbon: 100,
  trophy: 500,
};

export function diamondsFor(coins: number): number {
  return coins * 0.5;
}

export type HostingFault = 'host-under-age' | 'host-not-creator' | 'host-without-followers';

/** Why someone may neither go live nor receive gifts. Only they may be told: it gives away an age. */
export function hostingFault(
  person: Pick<Profile, 'isCreator' | 'followerCount'> & Pick<Account, 'birthDate'>,
  now: number,
): HostingFault | null {
  if (ageAt(person.birthDate, now) < ADULT_AGE) return 'host-under-age';
  if (!person.isCreator) return 'host-not-creator';
  return person.followerCount < 1 ? 'host-without-followers' : null;
}

const giftTargetSchema = z.object({ type: z.enum(['post', 'live']), id: idSchema });
export type GiftTarget = z.infer<typeof giftTargetSchema>;

export type GiftRefusalCode = 'gift-to-self' | 'cannot-receive-gifts' | 'too-few-coins';

/** Refuses as `sendGift` would, so that nobody buys coins for a gift that cannot be sent. */
export const checkGiftTarget = callable('checkGiftTarget', giftTargetSchema, z.null());

/** To the post's author or the live's host. Its id makes a repeated request count once. */
export const sendGift = callable(
  'sendGift',
  z.object({ id: idSchema, giftType: giftTypeSchema, target: giftTargetSchema }),
  z.null(),
);
