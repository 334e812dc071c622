import * as contracts from '@cooking/core/search';
import { serve } from '../shared/serve';
import {
  handleDoubtful,
  handleSearch,
  handleSetAside,
  handleSuggest,
  handleTrends,
} from './handlers';

export const searchCatalogue = serve(contracts.searchCatalogue, handleSearch);
export const getSetAside = serve(contracts.getSetAside, handleSetAside);
export const searchDoubtful = serve(contracts.searchDoubtful, handleDoubtful);
export const suggestSearches = serve(contracts.suggestSearches, handleSuggest);
export const getTrends = serve(contracts.getTrends, handleTrends);
