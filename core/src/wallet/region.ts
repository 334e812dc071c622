import { z } from 'zod';
import { callable } from '../contract';

const EURO_COUNTRIES =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');
const POUND_COUNTRIES = ['GB', 'GG', 'IM', 'JE'];

export const currencySchema = z.enum(['USD', 'EUR', 'GBP']);
export type Currency = z.infer<typeof currencySchema>;

/** An amount in hundredths of its currency. */
export const moneySchema = z.object({ minor: z.int(), currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export const MINOR_PER_UNIT = 100;

export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

/** `regions/{uid}`: fixed the first time that it is stated. */
export const regionSchema = z.object({
  country: countrySchema.nullable(),
  currency: currencySchema,
});
export type Region = z.infer<typeof regionSchema>;

export function regionOf(country: string | null): Region {
  if (EURO_COUNTRIES.includes(country ?? '')) return { country, currency: 'EUR' };
  return { country, currency: POUND_COUNTRIES.includes(country ?? '') ? 'GBP' : 'USD' };
}

/** Answers with the account's region, which only the first statement decides. */
export const stateRegion = callable(
  'stateRegion',
  regionSchema.pick({ country: true }),
  regionSchema,
);
