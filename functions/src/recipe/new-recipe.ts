import type { Recipe } from '@cooking/core/recipe';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';

export function recipeDocument(recipe: Omit<Recipe, 'id' | 'updatedAt'>): DocumentData {
  const createdAt = Timestamp.fromMillis(recipe.createdAt);
  return versioned({ ...recipe, createdAt, updatedAt: createdAt });
}
