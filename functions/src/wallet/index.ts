import * as contracts from '@cooking/core/wallet';
import { requireAccount } from '../account/accounts';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { handleVerifyIdentity } from './identity';
import { resendPending } from './pending';
import { handleRedeemReceipt } from './redeem';
import { fixRegion } from './region';
import { handleWithdraw } from './withdraw';

export const stateRegion = serve(contracts.stateRegion, async ({ country }, { userId }) => {
  await requireAccount(userId);
  return fixRegion(userId, country);
});
export const redeemReceipt = serve(contracts.redeemReceipt, handleRedeemReceipt);
export const verifyIdentity = serve(contracts.verifyIdentity, handleVerifyIdentity);
export const withdrawDiamonds = serve(contracts.withdrawDiamonds, handleWithdraw);

export const resendPendingPayments = everyMinute(resendPending);
