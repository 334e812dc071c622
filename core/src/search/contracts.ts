import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postSchema } from '../post';
import { personSchema } from '../profile';
import { correctionSchema } from './correction';
import { searchFilterSchema } from './filter';
import { missingIngredientSchema } from './pantry';
import { searchGroupSchema, searchQuerySchema } from './query';
import { matchReasonSchema } from './reasons';
import { suggestionSchema } from './suggest';

/** A post with its author, or a creator with no post. */
const foundSchema = z.object({
  id: idSchema,
  person: personSchema,
  /** Whether the viewer follows a creator. Null beside a post. */
  followed: z.boolean().nullable(),
  post: postSchema.nullable(),
  reasons: z.array(matchReasonSchema),
  missing: z.array(missingIngredientSchema).nullable(),
  leftOut: z.array(z.string()),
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
  /** Failing that, the items are the closest results, which each lack some of the words. */
  closest: z.boolean(),
  /** Beside those, the text with a real word respelled, if that finds something. */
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
