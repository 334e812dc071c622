import * as contracts from '@cooking/core/gift';
import { serve } from '../shared/serve';
import { onWrite } from '../shared/trigger';
import { announceTip } from './announce';
import { requireOccasion } from './occasion';
import { handleSendGift } from './send';

export const checkGiftTarget = serve(contracts.checkGiftTarget, async (target, caller) => {
  await requireOccasion(target, caller);
  return null;
});
export const sendGift = serve(contracts.sendGift, handleSendGift);

export const onGiftWritten = onWrite('gifts', announceTip);
