import * as contracts from '@cooking/core/comment';
import { serve } from '../shared/serve';
import { handleAddComment } from './add';
import { handleActOnComments, handleEditComment } from './change';
import {
  handleGetComment,
  handleListCommentQueue,
  handleListComments,
  handleListReplies,
} from './lists';
import { handleGetThreadNews } from './news';
import { handleFindAnswers, handleListLineNotes } from './notes';
import { handleSearchComments } from './search';
import { handleSaveCommentSettings, handleSwitchComments } from './settings';
import { handleSuggestMentions } from './suggest';

export const addComment = serve(contracts.addComment, handleAddComment);
export const editComment = serve(contracts.editComment, handleEditComment);
export const actOnComments = serve(contracts.actOnComments, handleActOnComments);
export const saveCommentSettings = serve(contracts.saveCommentSettings, handleSaveCommentSettings);
export const switchComments = serve(contracts.switchComments, handleSwitchComments);

export const listComments = serve(contracts.listComments, handleListComments);
export const listReplies = serve(contracts.listReplies, handleListReplies);
export const getComment = serve(contracts.getComment, handleGetComment);
export const getThreadNews = serve(contracts.getThreadNews, handleGetThreadNews);
export const listCommentQueue = serve(contracts.listCommentQueue, handleListCommentQueue);
export const listLineNotes = serve(contracts.listLineNotes, handleListLineNotes);

export const searchComments = serve(contracts.searchComments, handleSearchComments);
export const findAnswers = serve(contracts.findAnswers, handleFindAnswers);
export const suggestMentions = serve(contracts.suggestMentions, handleSuggestMentions);
