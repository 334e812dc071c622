import * as contracts from '@cooking/core/feed';
import { serve } from '../shared/serve';
import { handleGetFeed } from './get-feed';
import { handleRecordView } from './record-view';

export const getFeed = serve(contracts.getFeed, handleGetFeed);
export const recordView = serve(contracts.recordView, handleRecordView);
