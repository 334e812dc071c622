import { z } from 'zod';
import { CUISINE_IDS, cuisineName } from '../cuisine';
import { DIET_IDS, dietName, isDietId } from '../diet';
import type { Language } from '../language';

export const MIN_INTERESTS = 3;

export const interestSchema = z.enum([...CUISINE_IDS, ...DIET_IDS]);
export type Interest = z.infer<typeof interestSchema>;

export function interestName(interest: Interest, language: Language): string {
  return isDietId(interest) ? dietName(interest, language) : cuisineName(interest, language);
}
