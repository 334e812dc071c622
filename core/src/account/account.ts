import { z } from 'zod';
import { callable, whenUnknown } from '../contract';
import { languageSchema } from '../language';
import { DISPLAY_NAME_LIMIT, handleSchema } from '../profile';
import { REPORT_REASONS } from '../report';
import { requiredText } from '../text';
import { visibilitySchema } from '../visibility';
import { birthDateSchema, isAdult, type BirthDateFault } from './age';
import { interestSchema } from './interests';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** A geohash of five characters: a cell about 5 km across. Nothing finer is ever accepted. */
export const cellSchema = z.string().regex(/^[0-9b-hjkmnp-z]{5}$/);

/** The fields that the owner may write. Interests are empty until onboarding is done. */
export const accountSettingsSchema = z.object({
  language: whenUnknown(languageSchema, 'en'),
  theme: whenUnknown(z.enum(THEME_CHOICES), 'system'),
  interests: z.array(interestSchema),
  defaultVisibility: whenUnknown(visibilitySchema, 'friends'),
  /** Set only while an adult has chosen to be listed as nearby. */
  nearbyCell: cellSchema.nullish(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** `accounts/{uid}`: the part of a user that only they can read. */
export const accountSchema = accountSettingsSchema.extend({
  birthDate: birthDateSchema,
  suspendedFor: whenUnknown(z.enum(REPORT_REASONS), 'other').nullish(),
});
export type Account = z.infer<typeof accountSchema>;

export const newAccountSchema = z.object({
  handle: handleSchema,
  displayName: requiredText(DISPLAY_NAME_LIMIT),
  language: languageSchema,
  birthDate: birthDateSchema,
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export function startingAccount(
  { language, birthDate }: Pick<NewAccount, 'language' | 'birthDate'>,
  now: number,
): Account {
  const defaultVisibility = isAdult(birthDate, now) ? 'everyone' : 'friends';
  return { language, birthDate, theme: 'system', interests: [], defaultVisibility };
}

export type AccountRefusalCode = 'handle-taken' | BirthDateFault;

/** Asked again by someone who has an account, it answers with that account. */
export const createAccount = callable('createAccount', newAccountSchema, accountSchema);
