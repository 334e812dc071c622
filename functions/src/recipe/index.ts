import * as contracts from '@cooking/core/recipe';
import { serve } from '../shared/serve';
import { handleDeleteRecipe } from './delete-recipe';
import { handleGetRecipe } from './get-recipe';
import { handleEditRecipe, handleSaveRecipe } from './save-recipe';

export const getRecipe = serve(contracts.getRecipe, handleGetRecipe);
export const editRecipe = serve(contracts.editRecipe, handleEditRecipe);
export const saveRecipe = serve(contracts.saveRecipe, handleSaveRecipe);
export const deleteRecipe = serve(contracts.deleteRecipe, handleDeleteRecipe);
