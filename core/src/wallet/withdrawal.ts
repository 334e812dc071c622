import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { DAY_MS } from '../day';
import { requiredText, withWesternDigits } from '../text';
import type { Wallet } from './ledger';

export const MIN_WITHDRAWAL = 1000;
export const WITHDRAWAL_EVERY_DAYS = 7;

export type WithdrawalFault =
  | 'below-minimum'
  | 'too-few-diamonds'
  | 'withdrawal-pending'
  | 'withdrawal-too-soon'
  | 'identity-unverified';

export type PayoutRefusalCode =
  WithdrawalFault | 'identity-rejected' | 'payout-failed' | 'payouts-unavailable';

/** When the wait after the last payout ends, or null if it has. */
export function nextWithdrawalAt({ lastWithdrawalAt }: Wallet, now: number): number | null {
  if (lastWithdrawalAt === null) return null;
  const next = lastWithdrawalAt + WITHDRAWAL_EVERY_DAYS * DAY_MS;
  return next > now ? next : null;
}

/** What stops any payout, even the last one of an account that is being deleted. */
export function payoutFault(wallet: Wallet, diamonds: number): WithdrawalFault | null {
  if (wallet.pendingWithdrawal > 0) return 'withdrawal-pending';
  if (diamonds > wallet.diamonds) return 'too-few-diamonds';
  return wallet.payee ? null : 'identity-unverified';
}

export function withdrawalFault(
  wallet: Wallet,
  diamonds: number,
  now: number,
): WithdrawalFault | null {
  if (diamonds < MIN_WITHDRAWAL) return 'below-minimum';
  if (nextWithdrawalAt(wallet, now) !== null) return 'withdrawal-too-soon';
  return payoutFault(wallet, diamonds);
}

export const identityDetailsSchema = z.object({
  legalName: requiredText(100),
  accountNumber: z
    .string()
    .max(100, 'account-number-invalid')
    .transform((typed) =>
      withWesternDigits(typed)
        .replace(/[\s\p{Cf}.-]/gu, '')
        .toUpperCase(),
    )
    .pipe(z.string().regex(/^[A-Z0-9]{6,34}$/, 'account-number-invalid')),
});
export type IdentityDetails = z.infer<typeof identityDetailsSchema>;

export const verifyIdentity = callable('verifyIdentity', identityDetailsSchema, z.null());

const payoutStatusSchema = z.enum(['pending', 'succeeded']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

export const withdrawDiamonds = callable(
  'withdrawDiamonds',
  z.object({ id: idSchema, diamonds: z.int().nonnegative() }),
  payoutStatusSchema,
);
