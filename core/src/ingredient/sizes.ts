import { DINERS } from '../words';
import { sizedUnitAt, type Amount } from './amounts';
import { isJoined, keyAt, wordSet, type Token } from './tokens';
import { unitAt } from './unit-spelling';
import { isMeasure, isPack, unitSize } from './units';
import { AND, EACH, OR, PLUS, PORTIONS, TOTAL } from './words';

const PER = wordSet('per لكل للشخص للفرد');
/** The others make a rate only before a diner. */
const RATE_WORDS = wordSet('por par / each every', PER);
const SIZE_CUES = wordSet('de d weighing weighs weigh pesant x into a an وزن بوزن وزنها سعه بحجم');
const LIGHTEST_PORTION_GRAMS = 80;
const LOOK_AHEAD = 12;

/** The first token that passes the test in the rest of the amount's clause, or -1. */
function findInClause(
  tokens: readonly Token[],
  amount: Amount,
  test: (key: string, index: number) => boolean,
): number {
  const depth = tokens[amount.first]?.depth ?? 0;
  for (let index = amount.next; index < amount.next + LOOK_AHEAD; index += 1) {
    const token = tokens[index];
    if (!token || token.depth < depth) break;
    if (token.depth > depth && (keyAt(tokens, index - 1) !== '(' || token.kind === 'number'))
      continue;
    if (test(token.key, index)) return index;
    if (token.kind === 'word') continue;
    const startsAnother =
      token.kind === 'number' && keyAt(tokens, index - 1) !== '/' && index > amount.next + 1;
    if (startsAnother || token.key === ',' || token.key === ';' || token.key === '.') break;
  }
  return -1;
}

/** "100 g per person" is already right for any number of people. */
export function isRate(tokens: readonly Token[], amount: Amount, cue: string): boolean {
  const isPer = (key: string, index: number): boolean =>
    RATE_WORDS.has(key) && (PER.has(key) || DINERS.has(keyAt(tokens, index + 1)));
  return PER.has(cue) || cue === 'every' || findInClause(tokens, amount, isPer) >= 0;
}

/** "400 g x 2" */
export function isCountedAfter(tokens: readonly Token[], { next }: Amount): boolean {
  return keyAt(tokens, next) === 'x' && tokens[next + 1]?.kind === 'number';
}

/** Whether a pack is named right after the amount and its twin: "400g/14oz tin". */
function sizesPack(tokens: readonly Token[], amount: Amount): boolean {
  let next = amount.next;
  if (tokens[next + 1]?.kind === 'number' && /^[/(]$/.test(keyAt(tokens, next))) {
    next = unitAt(tokens, next + 2)?.next ?? next;
  }
  const pack = sizedUnitAt(tokens, next + Number(keyAt(tokens, next) === ')'))?.spelling;
  return pack !== undefined && isPack(pack.unit);
}

/** "4 salmon fillets (150 g)" cannot weigh that together. */
function isTooLightForAll(tokens: readonly Token[], amount: Amount, owner: Amount): boolean {
  if (!isMeasure(amount.unit) || owner.qty <= 1) return false;
  const words = tokens.slice(owner.next, Math.min(amount.first, owner.next + LOOK_AHEAD));
  const gramsEach = (amount.qty * unitSize(amount.unit)) / owner.qty;
  return gramsEach < LIGHTEST_PORTION_GRAMS && words.some(({ key }) => PORTIONS.has(key));
}

/** Whether a weight or volume is the size of one pack or piece. `owner` is the amount before it. */
export function isPieceSize(
  tokens: readonly Token[],
  amount: Amount,
  cueAt: number,
  owner?: Amount,
): boolean {
  const cue = keyAt(tokens, cueAt);
  const hyphenated =
    keyAt(tokens, amount.numberNext) === '-' &&
    isJoined(tokens, amount.numberNext) &&
    tokens[amount.first]?.kind === 'number';
  if (sizesPack(tokens, amount) || (!owner && isCountedAfter(tokens, amount))) return true;
  if (!owner)
    return hyphenated && (amount.unit === 'lb' || amount.unit === 'oz') && amount.qty >= 1;
  if (hyphenated || EACH.has(cue) || cue === 'into') return true;
  if (findInClause(tokens, amount, (key) => TOTAL.has(key)) >= 0 || TOTAL.has(cue)) return false;
  if (OR.has(cue) || PLUS.has(cue) || AND.has(cue)) return false;
  const each = findInClause(tokens, amount, (key) => EACH.has(key));
  if (each >= 0 && (!isMeasure(owner.unit) || tokens[each + 1]?.kind !== 'word')) return true;
  if (SIZE_CUES.has(cue) || isPack(owner.unit)) return true;
  if (isMeasure(owner.unit)) return false;
  const followsBareCount =
    owner.next === owner.linkNext &&
    cueAt <= owner.next &&
    tokens[owner.next]?.kind !== 'word' &&
    cue !== '/';
  return followsBareCount || cue === 'of' || isTooLightForAll(tokens, amount, owner);
}
