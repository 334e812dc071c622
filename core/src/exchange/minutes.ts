import { parse } from 'tinyduration';
import { RECIPE_LIMITS } from '../recipe';
import { readMinutes } from '../recipe-text';
import type { Draft } from './draft';

// Sites also write "PT1H 30M", "pt45m" and "P45M". No recipe takes 45 months.
const ISO_DURATION = /^P(?:0+Y)?(?:0+M(?=.))?((?:[\d.,]+W)?(?:[\d.,]+D)?)T?((?:[\d.,]+[HMS])*)$/;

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

export function isInWords(time: string): boolean {
  return /\p{L}/u.test(time) && !/^-?P(?:T|\d|$)/i.test(time);
}

export function minutesOf(time = ''): number | null {
  if (time.length > LONGEST_TIME) return null;
  const [isIso, days = '', clock = ''] =
    ISO_DURATION.exec(time.replace(/\s/g, '').toUpperCase()) ?? [];
  if (isIso) return plausible(isoMinutes(days, clock));
  return /^-|^PT-/.test(time) ? null : readMinutes(time.replace(/^PT/, ''));
}

export function totalMinutesOf({ totalTime, ...parts }: Draft['times']): number | null {
  const sum = Object.values(parts).reduce((minutes, part) => minutes + (minutesOf(part) ?? 0), 0);
  return minutesOf(totalTime) ?? plausible(sum);
}
