import * as contracts from '@cooking/core/battle';
import { serve } from '../shared/serve';
import { handleLeaveBattle } from './close';
import { handleAcceptBattle, handleInviteToBattle } from './invite';

export const inviteToBattle = serve(contracts.inviteToBattle, handleInviteToBattle);
export const acceptBattle = serve(contracts.acceptBattle, handleAcceptBattle);
export const leaveBattle = serve(contracts.leaveBattle, handleLeaveBattle);
