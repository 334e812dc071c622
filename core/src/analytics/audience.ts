import { z } from 'zod';
import { ageAt } from '../account';

export const SMALLEST_GROUP = 5;

/** The group of those in small groups, and of those whose country is not known. */
export const OTHERS = 'others';

const AGE_BANDS = [
  ['55+', 55],
  ['45-54', 45],
  ['35-44', 35],
  ['25-34', 25],
  ['18-24', 18],
] as const;

export function ageBandAt(birthDate: string, now: number): string {
  const age = ageAt(birthDate, now);
  return AGE_BANDS.find(([, from]) => age >= from)?.[0] ?? '13-17';
}

export const audienceGroupSchema = z.object({ name: z.string(), people: z.int() });
export type AudienceGroup = z.infer<typeof audienceGroupSchema>;

/** Merges groups so small that they could point to a person. */
export function audienceGroups(counts: readonly [string, number][]): AudienceGroup[] {
  const named: AudienceGroup[] = [];
  let others = 0;
  for (const [name, people] of counts) {
    if (name === OTHERS || people < SMALLEST_GROUP) others += people;
    else named.push({ name, people });
  }
  return others > 0 ? [...named, { name: OTHERS, people: others }] : named;
}
