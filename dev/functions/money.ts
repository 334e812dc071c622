import { purchaseSchema } from '@cooking/core/wallet';
import type { IdentityCheck, Payouts, Store } from '../../functions/src/wallet/provider-types';

const REJECTED_NAME = 'nobody';
const FAILING_ACCOUNT_ENDING = '0000';

/** A test receipt is its purchase as JSON. No money was taken, so a refund has none to move. */
export const localStore: Store = {
  verify: async (receipt) => {
    try {
      return purchaseSchema.parse(JSON.parse(receipt));
    } catch {
      return null;
    }
  },
  refund: () => Promise.resolve(),
};

export const localIdentityCheck: IdentityCheck = {
  verify: async ({ userId, legalName, accountNumber }) =>
    legalName.toLowerCase() === REJECTED_NAME
      ? null
      : { reference: `test-${userId}`, accountEnding: accountNumber.slice(-4) },
};

export const localPayouts: Payouts = {
  pay: async ({ key, payee }) =>
    payee.accountEnding === FAILING_ACCOUNT_ENDING ? null : { reference: `test-${key}` },
};
