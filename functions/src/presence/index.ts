import * as contracts from '@cooking/core/presence';
import { serve } from '../shared/serve';
import { handleListFriends } from './friends';

export const listFriends = serve(contracts.listFriends, handleListFriends);
