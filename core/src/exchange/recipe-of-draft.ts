import { cuisineNamed, cuisinesNamed, type CuisineId } from '../cuisine';
import { dietsClaimed } from '../diet-check';
import { foodNamed } from '../food';
import { type Language, languageSchema } from '../language';
import {
  cuisineFields,
  cuisinesOf,
  RECIPE_LIMITS,
  type RecipeContent,
  recipeContentSchema,
} from '../recipe';
import {
  guessLanguage,
  looksLikeHeading,
  readSectionTitle,
  readYield,
  type Section,
} from '../recipe-text';
import { fold } from '../text';
import type { ReadRecipe } from './cookbook-item';
import { detailsOf } from './details';
import type { Draft, DraftLine, DraftPhoto } from './draft';
import { fingerprintOfDraft } from './fingerprint';
import { fitLimits, requireWorkableSize, splitAt } from './fit-limits';
import { withoutMarks } from './formats/marks';
import type { ImportLabels } from './labels';
import { totalMinutesOf } from './minutes';
import { joinPresent, oneLine } from './plain-text';

const LONGEST_STEP_HEADING = 6;
const urlSchema = recipeContentSchema.shape.source.unwrap().shape.url;

function distinctNames(names: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names.map(oneLine))
    if (name && !byKey.has(fold(name))) byKey.set(fold(name), name);
  return [...byKey.values()];
}

/** Nextcloud marks a heading as "## Dough", and RecipeSage as "[Dough]". */
function tidy(lines: DraftLine[]): DraftLine[] {
  return lines.flatMap((line) => {
    const text = oneLine(line.text);
    const [, hashed, bracketed] = /^(?:#{2,6} (.+)|\[([^\]]+)\])$/.exec(text) ?? [];
    const heading = hashed ?? bracketed;
    if (heading) return { text: heading, heading: true };
    return text ? { ...line, text } : [];
  });
}

/** A list that was pasted into its app with its title starts with the line "Directions". */
function withoutOwnTitle(lines: DraftLine[], section: Section): DraftLine[] {
  const [first, ...others] = lines;
  // As a heading, "Preparation" may be the first of several groups.
  if (!first || (first.heading ?? looksLikeHeading(first.text, others[0]?.text))) return lines;
  const title = first.text.endsWith('.') ? null : readSectionTitle(first.text);
  return title?.section === section && !title.rest && others.length > 0 ? others : lines;
}

function languageOf({ languageTag, title, ingredients, steps }: Draft): Language | null {
  const stated = languageSchema.safeParse(languageTag.slice(0, 2).toLowerCase()).data ?? null;
  if (languageTag && !stated) return null;
  // Blogs in every language leave their theme's "en" in place.
  return (
    guessLanguage([title, ...[...ingredients, ...steps].map(({ text }) => text)].join('\n')) ??
    stated
  );
}

function sourceOf({ authorName, siteName, url: address }: Draft): RecipeContent['source'] {
  const url = urlSchema.safeParse(address.replace(/^www\./i, 'https://$&')).data ?? null;
  const names = distinctNames([authorName, siteName, url ? '' : address]).join(', ');
  const host = /\/\/(?:www\.)?([^/?#]+)/.exec(url ?? '')?.[1] ?? '';
  return names || url ? { name: splitAt(names || host, RECIPE_LIMITS.sourceName)[0], url } : null;
}

/** A keyword such as "turkey" or "chile" is more likely the food. */
function cuisinesStated(names: string[], keywords: string[]): CuisineId[] {
  const stated = names.flatMap(cuisinesNamed);
  return [...stated, ...keywords.flatMap((word) => (!foodNamed(word) && cuisineNamed(word)) || [])];
}

function contentOf(draft: Draft, keywords: string[], labels: ImportLabels): RecipeContent {
  const cuisines = cuisineFields(cuisinesStated(draft.cuisines, keywords));
  const otherCuisines = draft.cuisines.filter((name) => {
    const named = cuisinesNamed(name);
    return named.length === 0 || named.some((id) => !cuisinesOf(cuisines).includes(id));
  });
  const details = detailsOf(
    { ...draft, tags: distinctNames([...otherCuisines, ...draft.tags]) },
    labels,
  );
  const ingredients = withoutOwnTitle(tidy(draft.ingredients), 'ingredients');
  const steps = withoutOwnTitle(tidy(draft.steps), 'steps');
  return {
    title: oneLine(draft.title) || labels.untitled,
    description: joinPresent([draft.description, details], '\n\n'),
    language: languageOf(draft),
    ...cuisines,
    diets: [...new Set([...draft.diets, ...keywords].flatMap(dietsClaimed))],
    ...readYield(oneLine(draft.yield)),
    totalMinutes: totalMinutesOf(draft.times),
    ingredients: ingredients.map(({ text, heading }, index, lines) => ({
      id: '',
      text,
      heading: heading ?? looksLikeHeading(text, lines[index + 1]?.text),
    })),
    steps: steps.map(({ text, heading, timerSec = null }, index, lines) => ({
      id: '',
      text,
      heading:
        heading ??
        (text.split(' ').length <= LONGEST_STEP_HEADING &&
          looksLikeHeading(text, lines[index + 1]?.text)),
      timerSec,
      videoSec: null,
    })),
    photoPath: null,
    source: sourceOf(draft),
  };
}

/** Tells each photo its step, which is the first piece of a line that was too long for one. */
function placedPhotos(draft: Draft, { steps }: RecipeContent): DraftPhoto[] {
  const stepIds = new Map<DraftPhoto, string | undefined>();
  let next = 0;
  for (const line of tidy(draft.steps)) {
    const at = steps.findIndex(({ text }, index) => index >= next && line.text.startsWith(text));
    next = Math.max(next, at + 1);
    for (const photo of line.photos ?? [])
      if (!stepIds.has(photo)) stepIds.set(photo, steps[at]?.id);
  }
  return draft.photos.map((photo) => ({ ...photo, stepId: stepIds.get(photo) }));
}

export function recipeOfDraft(asGiven: Draft, labels: ImportLabels): ReadRecipe {
  requireWorkableSize(asGiven);
  const draft = asGiven.hasMarks ? withoutMarks(asGiven) : asGiven;
  const keywords = distinctNames([...draft.tags, ...draft.categories]);
  const { content, note } = fitLimits(contentOf(draft, keywords, labels), draft.note);
  const [photo] = draft.photos;
  return {
    recipeId: null,
    fingerprint: fingerprintOfDraft(asGiven),
    title: content.title,
    content,
    savedFrom: null,
    photos: placedPhotos(draft, content),
    personal: {
      note,
      rating: draft.rating && Math.min(5, Math.max(1, Math.round(draft.rating))),
      usualServings: null,
      cookedAt: draft.lastCookedAt ? [draft.lastCookedAt] : [],
      savedAt: draft.savedAt,
      collections: distinctNames([...draft.categories, draft.favourite ? labels.favourites : '']),
    },
    stated: {
      identifier: draft.identifier,
      authorName: draft.authorName,
      description: draft.description,
      keywords,
      image: photo && 'reference' in photo ? photo.reference : '',
      video: draft.video,
    },
  };
}
