import { z } from 'zod';
import type { Language } from '../language';
import { CUISINE_TABLE } from './cuisine-table';

export type CuisineId = keyof typeof CUISINE_TABLE;
export const CUISINE_IDS = Object.keys(CUISINE_TABLE) as CuisineId[];
export const cuisineIdSchema = z.enum(CUISINE_IDS);

export function cuisineName(id: CuisineId, language: Language): string {
  const [, en, es, fr, ar] = CUISINE_TABLE[id];
  return { en, es, fr, ar }[language];
}

/** The cuisine and every wider one that it belongs to: Lebanese is also Levantine. */
export function cuisineLineage(id: CuisineId): CuisineId[] {
  const parents: readonly CuisineId[] = CUISINE_TABLE[id][0];
  return [...new Set([id, ...parents.flatMap(cuisineLineage)])];
}
