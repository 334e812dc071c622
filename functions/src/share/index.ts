import * as contracts from '@cooking/core/share';
import { serve } from '../shared/serve';
import { handleCountShare } from './count';
import { handleGetPreview } from './preview';

export const countShare = serve(contracts.countShare, handleCountShare);
export const getPreview = serve(contracts.getPreview, handleGetPreview);
