// What a reader is given, and what it gives back.
import type { HtmlElement } from '../formats/html';
import type { Nutrient } from '../labels';

export type TextFile = {
  name: string;
  /** Trimmed, with `\n` for every line break. */
  text: string;
  /** The photos in its folder that share its name, such as `Flan.jpg` and `Flan.2.jpg`. */
  photosNamedAlike: readonly string[];
  /** Tags and attributes come in lower case. */
  parse: (markup: string, syntax: 'html' | 'xml') => HtmlElement;
  pause: () => Promise<void>;
};

/** A line as typed, several such lines, or an ingredient that the app keeps in parts. */
export type Ingredient = string | { amount: number | null; unit: string; name: string };

export const TEXT_FIELDS = [
  'identifier',
  'title',
  'description',
  'language',
  'servings',
  'yield',
  'prepTime',
  'cookTime',
  'waitTime',
  'totalTime',
  'author',
  'source',
  'url',
  'video',
  'difficulty',
  'nutrition',
  'note',
  'rating',
  'favourite',
  'savedAt',
  'lastCookedAt',
] as const;
export const LIST_FIELDS = ['categories', 'tags', 'cuisines', 'diets', 'equipment'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
export type ListField = (typeof LIST_FIELDS)[number];

/** A recipe in its app's own words. Its lines may hold Markdown: `## Sauce`, `![](photo.jpg)`. */
export type Fields = Partial<
  Record<TextField, string> &
    Record<ListField, string[]> & {
      ingredients: Ingredient[];
      steps: string[];
      /** Each is a web address, a path or base64. */
      photos: string[];
      nutrients: Partial<Record<Nutrient, string>>;
      /** Free text that holds the lists, where no field does. */
      body: string;
      twinKey: string;
    }
>;

/** A recipe that is found but not yet read, or the reason why a part of the file gives none. */
export type Listed =
  | { title?: string; read: () => Fields | 'damaged' }
  | { title: string; problem: 'damaged' | 'no-recipe' };

/** Null when the file is not in the reader's format. */
export type Reader = (file: TextFile) => Listed[] | null | Promise<Listed[] | null>;

export function heading(text: string): string {
  return text && `## ${text.replace(/\s+/g, ' ')}`;
}

export function photoMark(reference = ''): string {
  return reference && `![](<${reference.replace(/\s*\n\s*/g, '')}>)`;
}

export function paragraphs(texts: readonly (string | undefined)[]): string {
  return texts.filter(Boolean).join('\n\n');
}

export function ingredientLine(amount = '', unit = '', name = '', note = ''): string {
  return [amount, unit, [name, note].filter(Boolean).join(', ')].filter(Boolean).join(' ');
}
