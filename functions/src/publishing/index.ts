import * as contracts from '@cooking/core/publishing';
import { serve } from '../shared/serve';
import { handleBecomeCreator } from './become-creator';
import { handleDeletePost } from './delete-post';
import { handleEditPost } from './edit-post';
import { handlePublishPost } from './publish-post';

export const becomeCreator = serve(contracts.becomeCreator, handleBecomeCreator);
export const publishPost = serve(contracts.publishPost, handlePublishPost);
export const editPost = serve(contracts.editPost, handleEditPost);
export const deletePost = serve(contracts.deletePost, handleDeletePost);
