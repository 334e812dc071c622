import * as contracts from '@cooking/core/nearby';
import { serve } from '../shared/serve';
import { handleListNearby } from './list';

export const listNearby = serve(contracts.listNearby, handleListNearby);
