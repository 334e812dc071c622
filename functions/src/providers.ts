import type { Ice } from '@cooking/core/live';
import type { MediaStore } from './media/store';
import type { Caller } from './shared/serve';
import type { IdentityCheck, Payouts, Store } from './wallet/provider-types';

/** The outside systems that the server uses. Null where there is none: what needs it refuses. */
export type Providers = {
  media: () => MediaStore;
  ice: (caller: Caller) => Ice | null;
  store: () => Store | null;
  identityCheck: () => IdentityCheck | null;
  payouts: () => Payouts | null;
};

let provided: Providers | undefined;

/** Called once, by the entry point. */
export function provide(chosen: Providers): void {
  provided = chosen;
}

export function providers(): Providers {
  if (!provided) throw new Error('The entry point has not called provide().');
  return provided;
}
