import * as contracts from '@cooking/core/boost';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { endDueBoosts } from './ending';
import { handleOrderBoost } from './orders';

export const orderBoost = serve(contracts.orderBoost, handleOrderBoost);

export const endBoosts = everyMinute(endDueBoosts);
