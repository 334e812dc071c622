import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji take 15 UTF-16 units. Rules can count only units, and use this cap. */
export const UNITS_PER_CHARACTER = 16;

/** Counts what a person sees as one character. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

export function fitsLength(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= limit * UNITS_PER_CHARACTER && characterCount(text) <= limit;
}

// A schema's message is a code that the app translates; a number after the colon is its limit.
export function limitedText(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, limit), `too-long:${limit}`);
}

export function requiredText(limit: number): z.ZodString {
  return limitedText(limit).min(1, 'required');
}
