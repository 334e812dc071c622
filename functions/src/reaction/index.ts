import * as contracts from '@cooking/core/reaction';
import { serve } from '../shared/serve';
import { onWrite } from '../shared/trigger';
import { handleListLikedPosts, handleListReactors } from './lists';
import { settleWritten } from './settle';
import { handleGetPostTally } from './tallies';

export const getPostTally = serve(contracts.getPostTally, handleGetPostTally);
export const listReactors = serve(contracts.listReactors, handleListReactors);
export const listLikedPosts = serve(contracts.listLikedPosts, handleListLikedPosts);

export const onLikeWritten = onWrite('likes', (written) => settleWritten('likes', written));
export const onReactionWritten = onWrite('reactions', (written) =>
  settleWritten('reactions', written),
);
