import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postSchema } from '../post';
import { listedPersonSchema } from '../relation';
import { correctionSchema } from './correction';
import { searchFilterSchema } from './filter';
import { missingIngredientSchema } from './pantry';
import { searchGroupSchema, searchQuerySchema } from './query';
import { matchReasonSchema } from './reasons';
import { suggestionSchema } from './suggest';

/** A post with its author, or a creator with no post. */
const foundSchema = z.object({
  id: idSchema,
  person: listedPersonSchema,
  post: postSchema.nullable(),
  reasons: z.array(matchReasonSchema),
  missing: z.array(missingIngredientSchema).nullable(),
});
export type Found = z.infer<typeof foundSchema>;

/** It gives no total: that would count posts which were not read afresh, and may be hidden by now. */
const searchAnswerSchema = pageOf(foundSchema).extend({
  group: searchGroupSchema,
  correction: correctionSchema.nullable(),
  /** For an empty group, another that has results. */
  elsewhere: searchGroupSchema.nullable(),
  /** For an empty search, a filter whose removal finds something, and the text without it. */
  drop: z.object({ filter: searchFilterSchema, text: z.string() }).nullable(),
  /** Failing that, another text that finds something. */
  rewording: z.string().nullable(),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

/** With no group, the server chooses one. A cursor goes with the group that gave it. */
const searchRequestSchema = z.object({
  query: searchQuerySchema,
  group: searchGroupSchema.nullable().default(null),
  cursor: cursorSchema.default(null),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** `newest` is empty unless nothing has had any activity. */
const trendsSchema = z.object({
  recipes: z.array(foundSchema),
  newest: z.array(foundSchema),
  hashtags: z.array(z.string()),
});
export type Trends = z.infer<typeof trendsSchema>;

export const searchCatalogue = callable('searchCatalogue', searchRequestSchema, searchAnswerSchema);
export const suggestSearches = callable(
  'suggestSearches',
  searchQuerySchema,
  z.array(suggestionSchema),
);
export const getTrends = callable('getTrends', searchQuerySchema, trendsSchema);
