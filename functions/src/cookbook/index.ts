import * as contracts from '@cooking/core/cookbook';
import { serve } from '../shared/serve';
import { handleImportRecipes } from './import-recipes';
import { handleEditEntries, handleSettleSaves } from './saves';
import { handleGetCollection, handleListCollection, handleListShownCollections } from './shown';
import { handleSyncCookbook } from './sync';

export const syncCookbook = serve(contracts.syncCookbook, handleSyncCookbook);
export const settleSaves = serve(contracts.settleSaves, handleSettleSaves);
export const editEntries = serve(contracts.editEntries, handleEditEntries);
export const importRecipes = serve(contracts.importRecipes, handleImportRecipes);
export const getCollection = serve(contracts.getCollection, handleGetCollection);
export const listCollection = serve(contracts.listCollection, handleListCollection);
export const listShownCollections = serve(
  contracts.listShownCollections,
  handleListShownCollections,
);
