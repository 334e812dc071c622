import { z } from 'zod';
import { RECIPE_LIMITS } from '../recipe';
import { withWesternDigits } from '../text';
import { findDurations, readMinutes } from './durations';

const LONGEST_TYPED = 60;
const CLOCK = /^\d{1,4}(?::[0-5]\d){1,2}$/;

/** "10" is minutes, "1:30" reads as a timer's face does, and words are read as in a step. */
function readTimerSeconds(text: string): number | null {
  const plain = withWesternDigits(text);
  const seconds = CLOCK.test(plain)
    ? plain.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)
    : findDurations(/^[\d.,٫]+$/.test(plain) ? `${plain} min` : plain)[0]?.seconds;
  return seconds && seconds <= RECIPE_LIMITS.minutes * 60 ? seconds : null;
}

function typedTime(read: (text: string) => number | null): z.ZodType<number | null, string> {
  return z.string().transform((typed, context) => {
    // Only in a field for a time is "s" sure to mean seconds.
    const text = typed.trim().replace(/(\d ?)s$/i, '$1sec');
    if (text === '') return null;
    const time = text.length > LONGEST_TYPED || text.startsWith('-') ? null : read(text);
    if (time === null) context.addIssue({ code: 'custom', message: 'not-a-duration' });
    return time;
  });
}

/** A timer's field, giving seconds. Null when it is blank. */
export const typedTimerSchema = typedTime(readTimerSeconds);

/** A total time's field, giving minutes. Null when it is blank. */
export const typedMinutesSchema = typedTime(readMinutes);

/** A time as both fields read it back, in any language. */
export function timeAsTyped(seconds: number | null): string {
  if (seconds === null) return '';
  const parts = [
    [Math.floor(seconds / 3600), 'h'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 'sec'],
  ];
  return parts.flatMap(([count, unit]) => (count ? `${count} ${unit}` : [])).join(' ');
}
