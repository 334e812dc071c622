import { jsonrepair } from 'jsonrepair';
import { orRefuse, refusal } from '../problem';

export type JsonObject = Record<string, unknown>;

// Repair takes more than linear time on some text, and no site's recipe is near this long.
const LONGEST_REPAIRED = 200_000;

/** Also reads what sites really serve: raw line breaks, stray commas and quotes, comments. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return orRefuse('damaged', () => JSON.parse(repaired(text.trim())));
  }
}

function repaired(text: string): string {
  if (text.length > LONGEST_REPAIRED) throw refusal('damaged');
  const whole = jsonrepair(withoutControls(text));
  // Completing a file that was cut short would pass off part of a recipe as all of it.
  const cutShort = !/[}\]]$/.test(text) || whole.split(']').length > text.split(']').length;
  if (cutShort) throw refusal('damaged');
  return whole;
}

function withoutControls(text: string): string {
  return text.replace(/[\0-\x08\v\f\x0e-\x1f]/g, ' ');
}

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function asObject(value: unknown): JsonObject {
  return isObject(value) ? value : {};
}

export function asList(value: unknown): unknown[] {
  if (!Array.isArray(value)) return value === null || value === undefined ? [] : [value];
  const items: unknown[] = value.some(Array.isArray) ? value.flat(3) : value;
  return items.filter((item) => item !== null && item !== undefined);
}

export function asText(value: unknown): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? withoutControls(value).replace(/\r\n?/g, '\n').trim() : '';
}

export function asPositive(value: unknown): number | null {
  const number = Number(asText(value));
  return Number.isFinite(number) && number > 0 ? number : null;
}

/** A date and time with no zone is read as UTC, so that every device reads the same. */
export function asTime(value: unknown): number | null {
  const [, day, clock = '12:00:00', zone = 'Z'] =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d:\d\d)(?:\.\d+)?([+-]\d\d:?\d\d)?)?/.exec(asText(value)) ??
    [];
  const time = Date.parse(`${day}T${clock}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`);
  return time > 0 ? time : null;
}

/** A thing given either as its name or as an object that has one. */
export function nameOf(value: unknown): string {
  return asText(isObject(value) ? value.name : value);
}

export function namesOf(value: unknown): string[] {
  return asList(value).map(nameOf).filter(Boolean);
}
