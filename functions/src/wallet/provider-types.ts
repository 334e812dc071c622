import type { IdentityDetails, Money, Payee, Purchase } from '@cooking/core/wallet';

// Null is a provider's definite "no". One that does not know the outcome throws, and is asked again.

export type Store = {
  verify: (receipt: string) => Promise<Purchase | null>;
  /** Refunds a purchase once, however often it is asked. */
  refund: (transactionId: string) => Promise<void>;
};

export type IdentityCheck = {
  verify: (
    person: IdentityDetails & { userId: string; birthDate: string },
  ) => Promise<Payee | null>;
};

export type Payouts = {
  /** Pays once for each `key`, and gives the same answer each time that it is asked. */
  pay: (order: {
    key: string;
    payee: Payee;
    money: Money;
  }) => Promise<{ reference: string } | null>;
};
