import { z } from 'zod';
import { cuisineIdSchema } from '../cuisine';
import { dietIdSchema } from '../diet';
import type { Clause } from './clauses';
import type { SearchDocument } from './document';
import { chosenFilters, type SearchFilter } from './filter';
import { kindTerms } from './food-terms';
import { ingredientPattern } from './ingredient-pattern';
import type { Match } from './match';
import { fits } from './pattern';
import { LAST_PLACE, PLACE, SIGN, unpackTerms, unsigned, type SearchField } from './terms';

// Most telling first.
const FIELDS = [
  'title',
  'ingredient',
  'tags',
  'creator',
  'notes',
  'description',
] as const satisfies SearchField[];

export const matchReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['full-title', 'handle', 'profile']) }),
  /** `food` is what the document has, which may be a kind or a translation of what was asked. */
  z.object({
    kind: z.literal('text'),
    asked: z.string(),
    field: z.enum(FIELDS),
    food: z.string().nullable(),
  }),
  z.object({ kind: z.literal('cuisine'), cuisine: cuisineIdSchema }),
  z.object({
    kind: z.literal('diet'),
    diet: dietIdSchema,
    basis: z.enum(['tagged', 'none-found']),
  }),
  z.object({ kind: z.literal('hashtag'), hashtag: z.string() }),
  z.object({ kind: z.literal('time'), minutes: z.number() }),
  /** Something was to be left out, but there are no ingredients to check. */
  z.object({ kind: z.literal('unchecked') }),
  /** The title of one of a creator's matching posts; empty if it has no recipe. */
  z.object({ kind: z.literal('cooks'), dish: z.string() }),
]);
export type MatchReason = z.infer<typeof matchReasonSchema>;

type Asked = { asked: string; options: Clause['options'] };

function textReason({ asked, options }: Asked, places: string[][]): MatchReason[] {
  for (const field of FIELDS) {
    const isIngredient = field === 'ingredient';
    const candidates = places.slice(PLACE[field], isIngredient ? undefined : PLACE[field] + 1);
    for (const { pattern, lastPlace } of options) {
      const terms = PLACE[field] <= lastPlace && candidates.find((place) => fits(pattern, place));
      if (!terms) continue;
      const matched = terms.filter((term) => pattern.some((any) => any.includes(term)));
      return [{ kind: 'text', asked, field, food: unsigned(SIGN.food, matched)[0] ?? null }];
    }
  }
  return [];
}

/** The words of "sweet potato" make one reason. */
function joinedByFood(reasons: MatchReason[]): MatchReason[] {
  const joined: MatchReason[] = [];
  for (const reason of reasons) {
    const last = joined[joined.length - 1];
    if (reason.kind === 'text' && last?.kind === 'text' && last.food && last.food === reason.food) {
      last.asked += ` ${reason.asked}`;
    } else {
      joined.push(reason);
    }
  }
  return joined;
}

function filterReason(
  { kind, value }: SearchFilter,
  { minutes }: SearchDocument,
  facts: string[],
): MatchReason[] {
  if (kind === 'diet')
    return [
      { kind, diet: value, basis: facts.includes(SIGN.tagged + value) ? 'tagged' : 'none-found' },
    ];
  if (kind === 'cuisine' && facts.includes(SIGN.cuisine + value)) return [{ kind, cuisine: value }];
  if (kind === 'hashtag' && facts.includes(SIGN.hashtag + value)) return [{ kind, hashtag: value }];
  if (kind === 'time' && minutes !== null && minutes <= value) return [{ kind, minutes }];
  return [];
}

/** Says why a video or a recipe is among the matches. */
export function explainer<Document extends SearchDocument>(
  found: Match<Document>,
): (document: Document) => MatchReason[] {
  const { index, query, fullTitles, outcomes } = found;
  const { avoid, language } = query;
  const words: Asked[] = found.clauses
    .filter(({ required }) => required)
    .map(({ word, options }) => ({ asked: query.text.slice(word.start, word.end), options }));
  const ingredients: Asked[] = query.ingredients.map((asked) => ({
    asked,
    options: [
      {
        pattern: ingredientPattern(index, asked, language, kindTerms),
        quality: 1,
        lastPlace: LAST_PLACE,
      },
    ],
  }));
  const filters: SearchFilter[] = [
    ...found.chips.map(({ filter }) => filter),
    ...chosenFilters({ ...query, diets: [...query.diets, ...avoid.diets] }),
  ];

  return (document) => {
    const places = unpackTerms(document.terms);
    // A doubtful dish has findings to say how it stands to a diet.
    const isSure = outcomes.of(index.slotOf(document.kind, document.id) ?? -1) === 'sure';
    const met = isSure ? filters : filters.filter(({ kind }) => kind !== 'diet');
    const reasons: MatchReason[] = fullTitles.has(document)
      ? [{ kind: 'full-title' }]
      : joinedByFood(words.flatMap((word) => textReason(word, places)));
    reasons.push(
      ...ingredients.flatMap((ingredient) => textReason(ingredient, ingredientsOnly(places))),
      ...met.flatMap((filter) => filterReason(filter, document, places[PLACE.facts] ?? [])),
    );
    if (isSure && outcomes.refusesAnything && document.needs === null)
      reasons.push({ kind: 'unchecked' });
    return [...new Map(reasons.map((reason) => [JSON.stringify(reason), reason])).values()];
  };
}

/** The parts of the text, as typed, that a dish of a loose match does not have. */
export function partsLacking<Document extends SearchDocument>(
  { loosened, query }: Match<Document>,
  document: Document,
): string[] {
  if (!loosened) return [];
  const places = unpackTerms(document.terms);
  const isLacking = ({ word, options }: Clause): boolean =>
    textReason({ asked: word.text, options }, places).length === 0;
  return loosened.parts
    .filter(({ clauses }) => clauses.some(isLacking))
    .map(({ start, end }) => query.text.slice(start, end));
}

function ingredientsOnly(places: string[][]): string[][] {
  if (places.length <= PLACE.ingredient) return places;
  return places.map((terms, place) => (place < PLACE.ingredient ? [] : terms));
}
