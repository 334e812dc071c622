import { z } from 'zod';
import { dietIdSchema } from '../diet';
import { judge, readDish, type Dish, type Evidence, type Exclusion } from '../diet-check';
import { allergenIdSchema } from '../search-lists';

const exclusionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('diet'), value: dietIdSchema }),
  z.object({ kind: z.literal('allergen'), value: allergenIdSchema }),
  z.object({ kind: z.literal('food'), value: z.string() }),
  z.object({ kind: z.literal('words'), value: z.string() }),
]);

const evidenceSchema = z.object({
  place: z.enum(['ingredient', 'step', 'title', 'description', 'tags']),
  index: z.int(),
  text: z.string(),
  why: z.enum(['has', 'may-have', 'unknown-word', 'unread-language', 'no-ingredients']),
  food: z.string().nullable(),
});

export const findingSchema = z.object({
  exclusion: exclusionSchema,
  verdict: z.enum(['contains', 'check-label']),
  evidence: z.array(evidenceSchema),
});
export type ExclusionFinding = z.infer<typeof findingSchema>;

/** What a dish has, or may have, of the exclusions, and where it says so. */
export function findingsOf(dish: Dish, exclusions: readonly Exclusion[]): ExclusionFinding[] {
  const reading = readDish(dish);
  return exclusions.flatMap((exclusion) => {
    const { verdict, evidence } = judge(reading, exclusion);
    return verdict === 'none-found' ? [] : { exclusion, verdict, evidence };
  });
}

/** What only the author's claim clears, such as the oats of a recipe that is called gluten-free. */
export function vouchedFor(dish: Dish, exclusions: readonly Exclusion[]): Evidence[] {
  const reading = readDish(dish);
  return exclusions.flatMap((exclusion) => {
    const { verdict, evidence } = judge(reading, exclusion);
    return verdict === 'none-found' ? evidence : [];
  });
}
