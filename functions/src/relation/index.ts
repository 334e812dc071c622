import * as contracts from '@cooking/core/relation';
import { serve } from '../shared/serve';
import { onWrite } from '../shared/trigger';
import { handleListBlocked, handleListFollows } from './lists';
import { settleBlock, settleFollow } from './settle';

export const listFollows = serve(contracts.listFollows, handleListFollows);
export const listBlocked = serve(contracts.listBlocked, handleListBlocked);

export const onFollowWritten = onWrite('follows', ({ before, after }) => {
  const follow = after.exists ? after : before;
  return settleFollow(follow.get('followerId'), follow.get('followeeId'));
});

export const onBlockWritten = onWrite('blocks', ({ before, after }) =>
  settleBlock(after.exists ? after : before),
);
