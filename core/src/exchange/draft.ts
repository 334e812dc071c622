import type { Nutrient } from './labels';

/** `heading` is left out where the format doesn't say, and is then told from the text. */
export type DraftLine = {
  text: string;
  heading?: boolean;
  timerSec?: number | null;
  afterBlank?: boolean;
  /** Those of the draft's photos that show this step. */
  photos?: DraftPhoto[];
};

/** A reference is a web address, or a path from the recipe's own file. */
export type DraftPhoto = ({ reference: string } | { base64: string }) & {
  /** What a mark in the text calls it. */
  name?: string;
  /** The step that it shows, once the steps have ids. */
  stepId?: string;
};

/** How JPEG, PNG, WebP, GIF and HEIC begin in base64. */
const EMBEDDED_PHOTO = /^(?:data:[^,]{0,100},|(?=\/9j\/|iVBOR|UklGR|R0lGO|AAAA.{3}0eX))/;

export function draftPhoto(text: string): DraftPhoto {
  const [prefix] = EMBEDDED_PHOTO.exec(text.slice(0, 120)) ?? [];
  return prefix === undefined ? { reference: text } : { base64: text.slice(prefix.length) };
}

export type TimeKind = 'prepTime' | 'cookTime' | 'waitTime' | 'totalTime';

/** What another app's recipe says, as plain text, before any of this app's rules and limits. */
export type Draft = {
  /** Its text may hold Markdown, which comes off only after the fingerprint is taken. */
  hasMarks?: boolean;
  identifier: string;
  /** Tells it from a recipe of the same words, where its app keeps the two apart. */
  twinKey?: string;
  title: string;
  description: string;
  languageTag: string;
  cuisines: string[];
  diets: string[];
  yield: string;
  /** Minutes, an ISO 8601 duration, or words. */
  times: Partial<Record<TimeKind, string>>;
  ingredients: DraftLine[];
  steps: DraftLine[];
  authorName: string;
  siteName: string;
  url: string;
  photos: DraftPhoto[];
  video: string;
  /** Names of attached files that are not photos. */
  attachments: string[];
  difficulty: string;
  equipment: string[];
  nutrition: string | Partial<Record<Nutrient, string>>;
  tags: string[];
  categories: string[];
  favourite: boolean;
  note: string;
  rating: number | null;
  savedAt: number | null;
  lastCookedAt: number | null;
};

export function draftWith(fields: Partial<Draft>): Draft {
  return {
    identifier: '',
    title: '',
    description: '',
    languageTag: '',
    cuisines: [],
    diets: [],
    yield: '',
    times: {},
    ingredients: [],
    steps: [],
    authorName: '',
    siteName: '',
    url: '',
    photos: [],
    video: '',
    attachments: [],
    difficulty: '',
    equipment: [],
    nutrition: '',
    tags: [],
    categories: [],
    favourite: false,
    note: '',
    rating: null,
    savedAt: null,
    lastCookedAt: null,
    ...fields,
  };
}

export function headingLines(text: string): DraftLine[] {
  return text ? [{ text, heading: true }] : [];
}
