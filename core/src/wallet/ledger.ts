import { z } from 'zod';
import { idSchema, timeSchema } from '../contract';
import { moneySchema, type Currency, type Money } from './region';

/** What the identity check gave: its name for the person, and the end of their account number. */
export const payeeSchema = z.object({ reference: z.string(), accountEnding: z.string() });
export type Payee = z.infer<typeof payeeSchema>;

/** `wallets/{uid}`. It is made by its first increment, so any field may be missing. */
export const walletSchema = z.object({
  coins: z.int().default(0),
  diamonds: z.int().default(0),
  pendingWithdrawal: z.int().default(0),
  lastWithdrawalAt: timeSchema.nullable().default(null),
  /** Null until the owner's identity is verified. */
  payee: payeeSchema.nullable().default(null),
});
export type Wallet = z.infer<typeof walletSchema>;

export const EMPTY_WALLET: Wallet = walletSchema.parse({});

/** `transactions/{id}`. A balance is the sum of its entries that have not failed. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: idSchema,
  kind: z.enum([
    'coin_purchase',
    'gift_sent',
    'gift_received',
    'boost',
    'withdrawal',
    'program_payout',
    'forfeit',
  ]),
  /** Negative when it leaves the person. */
  amount: z.int(),
  currency: z.enum(['coin', 'diamond', 'money']),
  /** The real money that moved with it. */
  money: moneySchema.nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  externalRef: z.string().nullable(),
  createdAt: timeSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export function isRefund({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): boolean {
  return kind === 'boost' && amount > 0;
}

/** A diamond is worth 0.01 of its owner's currency. */
export function worthOf(diamonds: number, currency: Currency): Money {
  return { minor: diamonds, currency };
}
