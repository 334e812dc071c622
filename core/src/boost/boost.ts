import { z } from 'zod';
import { callable, idSchema, timeSchema } from '../contract';
import { isListed, type Post } from '../post';
import { BOOST_BUDGETS_MINOR } from '../wallet';

export const BOOST_DAYS = [1, 2, 3, 4, 5, 6, 7];

/** `boosts/{id}`. */
export const boostSchema = z.object({
  id: idSchema,
  postId: idSchema,
  buyerId: idSchema,
  budgetMinor: z.int(),
  days: z.int(),
  state: z.enum(['pending_payment', 'active', 'completed', 'rejected']),
  /** How many people first saw the post through it. */
  reach: z.int(),
  /** The ledger entry of its payment. */
  paymentId: z.string().nullable(),
  /** When it stops running or, while unpaid, when the order lapses. */
  endsAt: timeSchema,
  createdAt: timeSchema,
});
export type Boost = z.infer<typeof boostSchema>;

export type BoostFault = 'boost-not-mine' | 'boost-not-public' | 'unavailable';

export function boostFault(
  post: Pick<Post, 'authorId' | 'status' | 'expiresAt' | 'visibility'> | null | undefined,
  buyerId: string,
): BoostFault | null {
  if (!post || post.status === 'removed') return 'unavailable';
  if (post.authorId !== buyerId) return 'boost-not-mine';
  return isListed(post) && post.visibility === 'everyone' ? null : 'boost-not-public';
}

const boostOrderSchema = z.object({
  id: idSchema,
  postId: idSchema,
  budgetMinor: z.literal(BOOST_BUDGETS_MINOR),
  days: z.literal(BOOST_DAYS),
});
export type BoostOrder = z.infer<typeof boostOrderSchema>;

/** The boost starts when a receipt that names this order is redeemed. */
export const orderBoost = callable('orderBoost', boostOrderSchema, z.null());
