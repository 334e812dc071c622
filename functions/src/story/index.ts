import * as contracts from '@cooking/core/story';
import { serve } from '../shared/serve';
import { handleListStories } from './rings';

export const listStories = serve(contracts.listStories, handleListStories);
