import {
  findAmounts,
  isJoined,
  isTime,
  keyAt,
  spanOf,
  tokenize,
  wordSet,
  type Amount,
  type TimeUnitId,
  type Token,
} from '../ingredient';
import { RECIPE_LIMITS } from '../recipe';
import { AND, RANGE_LINKS } from '../words';

export type Duration = {
  /** The shorter end of a range: the moment to go and look. */
  seconds: number;
  secondsMax: number | null;
  /** Where it stands in the text as given. */
  start: number;
  end: number;
};

const SECONDS: Record<TimeUnitId, number> = {
  second: 1,
  minute: 60,
  hour: 3600,
  day: 86_400,
  week: 604_800,
};
const SHORTHANDS = new Map(Object.entries({ s: 'sec', "'": 'min' }));
const AFTER_METRES = wordSet('long wide de d');
const ARABIC_FOR = wordSet('لمده مده ل حوالي');

/** "a second bowl" and "شرائح دقيقة" (thin slices) are not times. */
function isTimeWordInProse(tokens: readonly Token[], { first, next, qty, unit }: Amount): boolean {
  if (keyAt(tokens, next - 1) === 'm' && AFTER_METRES.has(keyAt(tokens, next))) return true;
  if (qty !== 1 || tokens[first]?.kind !== 'word') return false;
  if (unit === 'second') return true;
  if (unit === 'day' || unit === 'week')
    return /^(?:once|twice|times)$/.test(keyAt(tokens, first - 1));
  return (
    unit === 'minute' &&
    next === first + 1 &&
    first > 0 &&
    !ARABIC_FOR.has(keyAt(tokens, first - 1))
  );
}

type Draft = { low: number; high: number | null; first: number; next: number; size: number };

/** Takes in an amount that goes on from a duration: "1 h 30", "50 min to 1 hour", "a minute or two". */
function extend(tokens: readonly Token[], draft: Draft, amount: Amount): boolean {
  const gap = amount.first - draft.next;
  const link = gap === 1 ? keyAt(tokens, draft.next) : '';
  const top = amount.qtyMax ?? amount.qty;
  // In "rest 1 hour 2 times" and "rest 1 hour 2. Bake", one digit is no minutes.
  const after = tokens[amount.next];
  const endsTime = !after || (after.kind === 'mark' && keyAt(tokens, amount.first - 1) === 'h');
  const bareMinutes =
    amount.unit === null &&
    gap === 0 &&
    draft.size === SECONDS.hour &&
    (endsTime ? /^\d\d?$|^1\/2$|^½$/ : /^\d\d$|^1\/2$|^½$/).test(keyAt(tokens, amount.first)) &&
    top < 60;
  const size = isTime(amount.unit) ? SECONDS[amount.unit] : null;
  if (bareMinutes || (size !== null && size < draft.size && (gap === 0 || AND.has(link)))) {
    const part = size ?? (top < 1 ? SECONDS.hour : SECONDS.minute);
    if (draft.high !== null) draft.high += top * part;
    else {
      if (amount.qtyMax !== null) draft.high = draft.low + top * part;
      draft.low += amount.qty * part;
    }
    draft.size = part;
  } else {
    const inWords = amount.unit === null && tokens[amount.first]?.kind === 'word' && top > 1;
    const endSize = size ?? (inWords ? draft.size : 0);
    // "1 h 15 to 1 h 30" starts its second end below its first.
    const reaches =
      top * endSize > draft.low || (endSize >= draft.size && (top + 1) * endSize > draft.low);
    if (!RANGE_LINKS.has(link) || draft.high !== null || !reaches) return false;
    draft.high = top * endSize;
    draft.size = endSize;
  }
  draft.next = amount.next;
  return true;
}

function startDraft({ qty, qtyMax, first, next }: Amount, size: number): Draft {
  return { low: qty * size, high: qtyMax === null ? null : qtyMax * size, first, next, size };
}

/** Reads a token as a time would have it: the "05" of "1 h 05", the "s" of "30s", the mark of "20'". */
function asInTime(token: Token, index: number, tokens: readonly Token[]): Token {
  if (/^0[1-9]$/.test(token.key)) return { ...token, key: token.key.slice(1) };
  const unit = SHORTHANDS.get(token.key);
  const closesQuote = keyAt(tokens, index - 2) === "'";
  const follows = isJoined(tokens, index) && /^\d{1,2}$/.test(keyAt(tokens, index - 1));
  const goesOn = isJoined(tokens, index + 1) && tokens[index + 1]?.kind !== 'mark';
  return unit && follows && !goesOn && !closesQuote ? { ...token, kind: 'word', key: unit } : token;
}

/** Every length of time in a text, in order. */
export function findDurations(text: string): Duration[] {
  const tokens = tokenize(text).map(asInTime);
  const drafts: Draft[] = [];
  // A lone "a" is the Spanish and French "to", not a number.
  const amounts = findAmounts(tokens).filter(
    ({ first, unit }) => unit !== null || keyAt(tokens, first) !== 'a',
  );
  amounts.forEach((amount) => {
    const last = drafts[drafts.length - 1];
    if (last && extend(tokens, last, amount)) return;
    if (!isTime(amount.unit) || isTimeWordInProse(tokens, amount)) return;
    drafts.push(startDraft(amount, SECONDS[amount.unit]));
  });
  return drafts
    .filter(({ low }) => low >= 1 && low <= RECIPE_LIMITS.minutes * 60)
    .map(({ low, high, first, next }) => ({
      seconds: Math.round(low),
      secondsMax: high !== null && high > low ? Math.round(high) : null,
      ...spanOf(tokens, first, next),
    }));
}

/** A stated time such as "1 h 30" or "45", in minutes. A range gives its longer end. */
export function readMinutes(text: string): number | null {
  const spelledOut = /\p{L}/u.test(text)
    ? text.replace(/(\p{L})[.,]+/gu, '$1')
    : `${text.replace(':', ' h ')} min`;
  const [duration] = findDurations(spelledOut);
  if (!duration) return null;
  const minutes = Math.ceil((duration.secondsMax ?? duration.seconds) / 60);
  return minutes <= RECIPE_LIMITS.minutes ? minutes : null;
}
