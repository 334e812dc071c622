import { parse } from 'tinyduration';
import { RECIPE_LIMITS } from '../recipe';
import { readMinutes } from '../recipe-text';
import type { Draft } from './draft';

// Sites also write "PT1H 30M", "pt45m" and "P45M". No recipe takes 45 months.
const ISO_DURATION = /^P(?:0+Y)?(?:0+M(?=.))?((?:[\d.,]+W)?(?:[\d.,]+D)?)T?((?:[\d.,]+[HMS])*)$/;

// Sites and cooks in Europe's other languages. Without its hours, "1 Std. 30 Min." would be 30.
const OTHER_HOURS =
  /(\d ?)(?:std|stunden?|or[ae]|uur|uren|tim(?:e|er|me|mar)?|godz\p{L}*|hod\p{L}*|óra|saat|t|ч|час\p{L}*)(?!\p{L})(?: (?:e|en|und|og|och|i|и)(?= ))?/giu;
const OTHER_MINUTES = /(\d ?)(?:min|мин|perc|dakika|dk)\p{L}*/giu;
const NO_TIME = /^[^1-9]*0[^1-9]*$/;
const LONGEST_TIME = 200;

function isoMinutes(days: string, clock: string): number {
  try {
    const span = parse(`P${days}${clock && `T${clock}`}`);
    const hours = ((span.weeks ?? 0) * 7 + (span.days ?? 0)) * 24 + (span.hours ?? 0);
    return Math.ceil(hours * 60 + (span.minutes ?? 0) + (span.seconds ?? 0) / 60);
  } catch {
    return 0;
  }
}

function plausible(minutes: number): number | null {
  return minutes > 0 && minutes <= RECIPE_LIMITS.minutes ? minutes : null;
}

/** Also mends templates that were badly filled, "PTH30M" and "PT30 minutesM", and "00:30:00". */
function inKnownWords(time: string): string {
  return time
    .replace(/^PTH?/, '')
    .replace(/^(\d+:\d\d):\d\d$/, '$1')
    .replace(/^0+:/, '')
    .replace(OTHER_HOURS, '$1h')
    .replace(OTHER_MINUTES, '$1min');
}

export function isInWords(time: string): boolean {
  return /\p{L}/u.test(time) && !/^-?P(?:T|\d|$)/i.test(time);
}

export function minutesOf(time = ''): number | null {
  if (time.length > LONGEST_TIME) return null;
  const [isIso, days = '', clock = ''] =
    ISO_DURATION.exec(time.replace(/\s/g, '').toUpperCase()) ?? [];
  if (isIso) return plausible(isoMinutes(days, clock));
  return /^-|^PT-/.test(time) ? null : readMinutes(inKnownWords(time));
}

/** A preparation time alone is no total, unless the source says that nothing follows it. */
export function totalMinutesOf({ totalTime, ...parts }: Draft['times']): number | null {
  const isStated = (time = ''): boolean => minutesOf(time) !== null || NO_TIME.test(time);
  if (!isStated(parts.cookTime) && !isStated(parts.waitTime)) return minutesOf(totalTime);
  const sum = Object.values(parts).reduce((minutes, part) => minutes + (minutesOf(part) ?? 0), 0);
  return minutesOf(totalTime) ?? plausible(sum);
}
