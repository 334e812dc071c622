import type { Language } from '../language';
import { directionOf } from '../text';
import { keepNumbersInOrder } from './format';
import type { ParsedIngredient } from './parse';
import { rewriteAmount, type Edit, type Rewriting } from './rewrite';
import { areNeighbours, type LineAmount } from './roles';
import { keyAt, spanOf } from './tokens';
import { isMeasure, isMetric, type UnitSystem } from './units';
import { keepsAnAmount } from './unscaled';

export type ShowOptions = {
  times?: number;
  system?: UnitSystem;
  /** For decimal marks and converted units, when neither the line nor its recipe tells. */
  language?: Language | null;
};
export type TextPart = { text: string; amount: boolean };
export type ShownIngredient = {
  text: string;
  /** The same text in pieces, so that a screen can embolden the amounts. */
  parts: TextPart[];
  /** Whether the line has an amount that follows the multiplier. */
  scaled: boolean;
  /** Whether to warn that the line kept an amount that the multiplier should have changed. */
  notScaled: boolean;
};

/** Each amount with its additions and twins. */
function groupsOf(amounts: readonly LineAmount[]): LineAmount[][] {
  const groups: LineAmount[][] = [];
  for (const amount of amounts) {
    if (amount.role === 'own') groups.push([amount]);
    else groups[groups.length - 1]?.push(amount);
  }
  return groups;
}

function belongsTo(system: UnitSystem, { unit }: LineAmount): boolean {
  if (system === 'metric') return isMetric(unit);
  return unit === 'stick' || (isMeasure(unit) && !isMetric(unit));
}

/** Shows the author's own twin in place of the first amount: alone if it can be, or else swapped. */
function preferTwin(
  job: Rewriting,
  group: readonly LineAmount[],
  own: LineAmount,
  twin: LineAmount,
): Edit[] {
  const { tokens } = job;
  const [twinEdit] = rewriteAmount(job, twin);
  const depth = tokens[own.first]?.depth ?? 0;
  let next = group[group.length - 1]?.next ?? own.next;
  let open = (tokens[next - 1]?.depth ?? 0) - depth;
  for (; open > 0 && keyAt(tokens, next) === ')'; open -= 1) next += 1;
  const together = group.every((amount, place) =>
    areNeighbours(tokens, group[place - 1] ?? amount, amount),
  );
  if (together && open === 0) return [{ ...twinEdit, ...spanOf(tokens, own.first, next) }];

  const [ownEdit] = rewriteAmount(job, own);
  const swaps = !group.some(({ role }) => role === 'added');
  return group.flatMap((amount) => {
    if (swaps && amount === own) return { ...ownEdit, text: twinEdit.text };
    return swaps && amount === twin
      ? { ...twinEdit, text: ownEdit.text }
      : rewriteAmount(job, amount);
  });
}

function groupEdits(job: Rewriting, all: readonly LineAmount[]): Edit[] {
  const group = all.filter(({ role }) => role !== 'fixed');
  const [own] = group;
  const unconverted: Rewriting = { ...job, system: 'original' };
  // A pint beside a metric amount is usually the larger British one.
  const given = group.find(
    (amount) =>
      amount.role !== 'added' &&
      belongsTo(job.system, amount) &&
      (amount === own || amount.unit !== 'pint'),
  );
  if (own && given && given !== own && job.system !== 'original') {
    const isWhole = group[group.indexOf(given) + 1]?.role !== 'added';
    const replaceable = (isMeasure(own.unit) || own.unit === 'stick') && own.next > own.linkNext;
    if (isWhole && replaceable) return preferTwin(unconverted, group, own, given);
  }
  const converted =
    given && isMeasure(given.unit) ? undefined : group.find(({ unit }) => isMeasure(unit));
  return group.flatMap((amount) => {
    const converts =
      amount === converted || (amount.role === 'added' && (converted ?? given) === own);
    return rewriteAmount(
      converts ? job : unconverted,
      amount,
      amount === own ? all.slice(1, 5) : [],
    );
  });
}

function applyEdits(line: string, edits: Edit[]): TextPart[] {
  const parts: TextPart[] = [];
  const append = (text: string, amount: boolean) => {
    const last = parts[parts.length - 1];
    if (last?.amount === amount) last.text += text;
    else if (text) parts.push({ text, amount });
  };
  let done = 0;
  for (const { start, end, text, amount } of edits.sort(
    (a, b) => a.start - b.start || Number(b.amount) - Number(a.amount),
  )) {
    if (start < done) continue;
    const before = line.slice(done, start);
    // "Le jus d'un citron" doubled is "de 2 citrons".
    append(text === line.slice(start, end) ? before : before.replace(/\bd['’]$/, 'de '), false);
    append(text, amount);
    done = end;
  }
  append(line.slice(done), false);
  return parts;
}

/** The line in the author's words, with only its amounts changed. */
export function showIngredient(
  parsed: ParsedIngredient,
  { times = 1, system = 'original', language = null }: ShowOptions = {},
): ShownIngredient {
  const { original: line, layout, reading } = parsed;
  const rightToLeft = directionOf(line) === 'rtl';
  const stated = layout.language ?? language ?? 'en';
  const lineLanguage = rightToLeft ? 'ar' : stated === 'ar' ? 'en' : stated;
  const job: Rewriting = { line, tokens: layout.tokens, times, system, language: lineLanguage };
  const edited = applyEdits(
    line,
    groupsOf(layout.amounts).flatMap((group) => groupEdits(job, group)),
  );
  const parts = rightToLeft
    ? edited.map((part) => ({ ...part, text: keepNumbersInOrder(part.text) }))
    : edited;
  return {
    text: parts.map((part) => part.text).join(''),
    parts,
    scaled: reading === 'amount',
    notScaled:
      times !== 1 &&
      !parsed.heading &&
      (reading === 'unclear' || keepsAnAmount(layout.tokens, layout.amounts)),
  };
}
