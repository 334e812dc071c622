import { isDescriptive } from './counted-nouns';
import { isLabel } from './false-numbers';
import { followsPart, type LineAmount } from './roles';
import { isJoined, keyAt, wordSet, type Token } from './tokens';
import type { UnitMatch } from './unit-spelling';
import { isMeasure } from './units';
import { ARTICLES, LINKS, MINUS, ROUGHLY } from './words';

const NOTE_STARTS = wordSet(
  'for to plus such as if optional opcional facultatif para pour selon حسب اختياري للتزيين للقلي للتقديم',
);
const NOTE_PAIRS = new Map(
  Object.entries({
    al: ['gusto'],
    a: ['gusto'],
    au: ['gout', 'besoin'],
    cut: ['into'],
    at: ['room'],
  }),
);
const FILLERS = wordSet(
  `x count each optional about around approx approximately roughly up to so scant between entre environ
  unos unas حوالي`,
  LINKS,
  ARTICLES,
);
const NAME_MARKS = wordSet('\' & / % " ® ™ #');

/** What a token is used for. A size is no part of the name, and an amount not even of the note. */
const [FREE, SIZE, AMOUNT] = [0, 1, 2];

function isFiller({ kind, key }: Token): boolean {
  return kind === 'mark' || FILLERS.has(key);
}

function mark(uses: number[], use: number, first: number, next: number): void {
  for (let index = first; index < next; index += 1) uses[index] = Math.max(use, uses[index] ?? 0);
}

function usesOf(
  tokens: readonly Token[],
  amounts: readonly LineAmount[],
  bareUnit: UnitMatch | null,
): number[] {
  const uses = tokens.map(() => FREE);
  let things = 0;
  for (const { role, first, next, numberNext, unit, unitMatch } of amounts) {
    if (role === 'own') things += 1;
    if (role === 'fixed' && !isMeasure(unit) && unit !== 'length') continue;
    const use = role !== 'fixed' && things < 2 ? AMOUNT : SIZE;
    mark(uses, use, first, unitMatch && !unit ? numberNext : next);
    if (unitMatch && unit) mark(uses, use, unitMatch.first, unitMatch.next);
  }
  if (bareUnit) mark(uses, AMOUNT, bareUnit.first, bareUnit.next);
  return uses;
}

function nameStart(tokens: readonly Token[], uses: readonly number[], from: number): number {
  for (let index = from; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (!token || uses[index] !== FREE || token.depth > 0) continue;
    if (token.kind === 'number' ? isLabel(tokens, index) : MINUS.has(token.key) && uses[index + 1])
      continue;
    // "A1 sauce"
    const isGlued = token.kind === 'word' && tokens[index + 1]?.kind === 'number';
    if (!isFiller(token) || (isGlued && isJoined(tokens, index + 1) && !uses[index + 1]))
      return index;
  }
  return -1;
}

function endsName(tokens: readonly Token[], first: number, index: number): boolean {
  const key = keyAt(tokens, index);
  if (tokens[index]?.kind !== 'mark') {
    return NOTE_STARTS.has(key)
      ? !isJoined(tokens, index) && !isDescriptive(keyAt(tokens, index + 1))
      : (NOTE_PAIRS.get(key)?.includes(keyAt(tokens, index + 1)) ?? false);
  }
  if (key === '-') return !isJoined(tokens, index);
  if (key !== ',') return !NAME_MARKS.has(key);
  // "boneless, skinless chicken"
  for (let before = index - 1; before >= first && index - first <= 4; before -= 1) {
    const word = keyAt(tokens, before);
    if (word !== ',' && !isDescriptive(word)) return true;
  }
  return index - first > 4;
}

function nameEnd(tokens: readonly Token[], uses: readonly number[], first: number): number {
  let next = first + 1;
  while (next < tokens.length && uses[next] === FREE && !endsName(tokens, first, next)) next += 1;
  for (; next > first + 1; next -= 1) {
    const last = tokens[next - 1];
    // "70%" and "7up"
    if (!last || last.key === '%' || (last.kind === 'word' && isJoined(tokens, next - 1))) break;
    if (!isFiller(last) && !(next < tokens.length && uses[next] && ROUGHLY.has(last.key))) break;
  }
  return next;
}

/** The stretches of text that nothing else uses, without their brackets. */
function noteOf(line: string, tokens: readonly Token[], uses: readonly number[]): string {
  let note = '';
  let start = -1;
  let end = 0;
  let saysSomething = false;
  for (let index = 0; index <= tokens.length; index += 1) {
    const token = index < tokens.length && uses[index] !== AMOUNT ? tokens[index] : undefined;
    if (!token || (token.kind === 'mark' && (token.key === '(' || token.key === ')'))) {
      if (saysSomething) note += (note && ', ') + line.slice(start, end);
      start = -1;
      saysSomething = false;
    } else if (token.kind !== 'mark' || token.key === '%' || token.key === '"') {
      if (start < 0) start = token.start;
      end = token.end;
      saysSomething ||= !isFiller(token) || token.key === 'optional';
    }
  }
  return note;
}

/** Splits the words of a line into the thing that it names and the remarks about it. */
export function nameAndNote(
  line: string,
  tokens: readonly Token[],
  amounts: readonly LineAmount[],
  bareUnit: UnitMatch | null,
): { name: string; note: string } {
  const main = amounts.find(({ role }) => role === 'own');
  const uses = usesOf(tokens, amounts, bareUnit);
  const countsPart = main && !main.unit && followsPart(tokens, main.first);
  let first = countsPart ? nameStart(tokens, uses, main.first) : -1;
  if (first < 0 && bareUnit && tokens[bareUnit.next]?.kind === 'word')
    first = endsName(tokens, 0, bareUnit.next) ? -1 : nameStart(tokens, uses, bareUnit.next);
  if (first < 0) first = nameStart(tokens, uses, 0);
  if (first < 0)
    return { name: line.slice(tokens[main?.linkNext ?? 0]?.start ?? line.length).trim(), note: '' };

  const next = nameEnd(tokens, uses, first);
  mark(uses, AMOUNT, first, next);
  return {
    name: line.slice(tokens[first]?.start, tokens[next - 1]?.end),
    note: noteOf(line, tokens, uses),
  };
}
