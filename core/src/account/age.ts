import { z } from 'zod';

export const MIN_AGE = 13;
export const ADULT_AGE = 18;
const MAX_AGE = 120;

/** Whole years from a `YYYY-MM-DD` birth date to the UTC day of `now`. */
export function ageAt(birthDate: string, now: number): number {
  const today = new Date(now).toISOString().slice(0, 10);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function isAdult(birthDate: string, now: number): boolean {
  return ageAt(birthDate, now) >= ADULT_AGE;
}

export const birthDateSchema = z.iso.date('birth-date-invalid');

export type BirthDateFault = 'birth-date-invalid' | 'too-young';

export function birthDateFault(birthDate: string, now: number): BirthDateFault | null {
  const age = ageAt(birthDate, now);
  if (age < 0 || age > MAX_AGE) return 'birth-date-invalid';
  return age < MIN_AGE ? 'too-young' : null;
}
