import * as contracts from '@cooking/core/message';
import { serve } from '../shared/serve';
import { handleSendMessage } from './send';
import { handleListThreads, handleListUnreadThreads, handleMarkRead } from './threads';

export const sendMessage = serve(contracts.sendMessage, handleSendMessage);
export const markRead = serve(contracts.markRead, handleMarkRead);
export const listThreads = serve(contracts.listThreads, handleListThreads);
export const listUnreadThreads = serve(contracts.listUnreadThreads, handleListUnreadThreads);
