import { Refusal } from '@cooking/core/contract';
import type { PayoutRefusalCode, PurchaseRefusalCode } from '@cooking/core/wallet';
import { providers } from '../providers';
import type { IdentityCheck, Payouts, Store } from './provider-types';

function refuse(code: PurchaseRefusalCode | PayoutRefusalCode): never {
  throw new Refusal<typeof code>(code);
}

export function requireStore(): Store {
  return providers().store() ?? refuse('purchases-unavailable');
}

export function requireIdentityCheck(): IdentityCheck {
  return providers().identityCheck() ?? refuse('payouts-unavailable');
}

export function requirePayouts(): Payouts {
  return providers().payouts() ?? refuse('payouts-unavailable');
}
