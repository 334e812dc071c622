import * as contracts from '@cooking/core/search';
import { serve } from '../shared/serve';
import { handleSearch, handleSuggest, handleTrends } from './handlers';

export const searchCatalogue = serve(contracts.searchCatalogue, handleSearch);
export const suggestSearches = serve(contracts.suggestSearches, handleSuggest);
export const getTrends = serve(contracts.getTrends, handleTrends);
