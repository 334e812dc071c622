import * as contracts from '@cooking/core/live';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { handleAttendLive, handleLeaveLive } from './attend';
import { handleListLiveChat } from './chat';
import { closeAbandonedLives, handleEndLive } from './close';
import { handleHostLive } from './host';
import { handleGetLive, handleListLives } from './lists';
import { handleStartLive, requireMayGoLive } from './start';

export const checkMayGoLive = serve(contracts.checkMayGoLive, (_, caller) =>
  requireMayGoLive(caller),
);
export const startLive = serve(contracts.startLive, handleStartLive);
export const hostLive = serve(contracts.hostLive, handleHostLive);
export const endLive = serve(contracts.endLive, handleEndLive);
export const attendLive = serve(contracts.attendLive, handleAttendLive);
export const leaveLive = serve(contracts.leaveLive, handleLeaveLive);
export const getLive = serve(contracts.getLive, handleGetLive);
export const listLives = serve(contracts.listLives, handleListLives);
export const listLiveChat = serve(contracts.listLiveChat, handleListLiveChat);

export const sweepLives = everyMinute(closeAbandonedLives);
