import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf } from '../contract';
import { postSchema } from '../post';
import { personSchema } from '../profile';
import { correctionSchema } from './correction';
import { searchFilterSchema } from './filter';
import { findingSchema } from './findings';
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
  /** The query refuses something. The items are then the sure ones, and `getSetAside` has the rest. */
  refuses: z.boolean().default(false),
  /** A name in the text that was read as these creators. */
  named: z
    .object({ text: z.string(), handles: z.array(z.string()) })
    .nullable()
    .default(null),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

/** With no group, the server chooses one. A cursor goes with the group that gave it. */
const searchRequestSchema = z.object({
  query: searchQuerySchema,
  group: searchGroupSchema.nullable().default(null),
  cursor: cursorSchema.default(null),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** Asks for more of what a search answered with this `group` and `closest`. */
const followUpSchema = z.object({
  query: searchQuerySchema,
  group: searchGroupSchema,
  closest: z.boolean().default(false),
});
export type FollowUp = z.infer<typeof followUpSchema>;

/** What a search matched and did not list as sure. */
const setAsideSchema = z.object({
  /** How many need a label check; with `more`, at least one more than that. */
  count: z.int(),
  more: z.boolean(),
  /** Whether the avoid list raised any of the doubts. */
  avoidedInDoubt: z.boolean(),
  /** The dish that the text seems to ask for, if it contains what is refused. */
  heldBack: z.object({ title: z.string(), findings: z.array(findingSchema) }).nullable(),
});
export type SetAside = z.infer<typeof setAsideSchema>;

const doubtfulSchema = foundSchema.extend({ findings: z.array(findingSchema) });
export type Doubtful = z.infer<typeof doubtfulSchema>;

const doubtfulRequestSchema = followUpSchema.extend({ cursor: cursorSchema.default(null) });
export type DoubtfulRequest = z.infer<typeof doubtfulRequestSchema>;

/** `newest` is empty unless nothing has had any activity. */
const trendsSchema = z.object({
  recipes: z.array(foundSchema),
  newest: z.array(foundSchema),
  hashtags: z.array(z.string()),
});
export type Trends = z.infer<typeof trendsSchema>;

export const searchCatalogue = callable('searchCatalogue', searchRequestSchema, searchAnswerSchema);
export const getSetAside = callable('getSetAside', followUpSchema, setAsideSchema);
export const searchDoubtful = callable(
  'searchDoubtful',
  doubtfulRequestSchema,
  pageOf(doubtfulSchema),
);
export const suggestSearches = callable(
  'suggestSearches',
  searchQuerySchema,
  z.array(suggestionSchema),
);
export const getTrends = callable('getTrends', searchQuerySchema, trendsSchema);
