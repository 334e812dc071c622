import type { Language } from '../language';
import { fold } from '../text';
import { agreeingWords } from './counted-nouns';
import { skipSizes } from './distant-unit';
import { formatNumber } from './format';
import { inBetterUnit } from './kitchen-units';
import type { LineAmount } from './roles';
import { scaleQuantity, takesFractions } from './scale';
import { keyAt, spanOf, type Span, type Token } from './tokens';
import { formFor, unitName, type Forms } from './unit-spelling';
import { isMetric, measuresFood, type Quantity, type UnitSystem } from './units';

export type Edit = Span & { text: string; amount: boolean };

export type Rewriting = {
  line: string;
  tokens: readonly Token[];
  times: number;
  system: UnitSystem;
  language: Language;
};

function textOf({ line, tokens }: Rewriting, first: number, next: number): string {
  const { start, end } = spanOf(tokens, first, next);
  return line.slice(start, end);
}

/** The tokens from `first` to `next` with the spaces around them. */
function gapOf({ line, tokens }: Rewriting, first: number, next: number): string {
  return line.slice(tokens[first - 1]?.end, tokens[next]?.start);
}

/** The word in the right number, keeping the author's capitals and spelling where it can. */
function agree(typed: string, forms: Forms, count: number, language: Language): string {
  const wanted = formFor(forms, count, forms.language ?? language);
  const word = typed.replace(/\.$/, '');
  const [from, to] = [fold(word), fold(wanted)];
  if (forms.one === forms.many || typed.endsWith(')') || from === to) return typed;
  const inCase = (text: string) =>
    word.length > 1 && word === word.toUpperCase() ? text.toUpperCase() : text;
  if (forms.many.startsWith(forms.one) && forms.language !== 'ar') {
    const ending = forms.many.slice(forms.one.length);
    return wanted === forms.many ? word + inCase(ending) : word.slice(0, -ending.length);
  }
  return inCase(/^\p{Lu}/u.test(word) ? wanted.charAt(0).toUpperCase() + wanted.slice(1) : wanted);
}

function poundsAndOunces(pounds: number, space: string): string {
  const total = pounds < 1 ? Number((pounds * 16).toPrecision(2)) : Math.round(pounds * 16);
  const parts = [
    [Math.floor(total / 16), 'lb'],
    [total % 16, 'oz'],
  ];
  return parts
    .filter(([count]) => count)
    .map((part) => part.join(space))
    .join(' ');
}

function numberText(job: Rewriting, amount: LineAmount, shown: Quantity): string {
  const language = amount.unitMatch?.spelling.language ?? job.language;
  const typed = textOf(job, amount.first, amount.numberNext);
  const typedFraction = !isMetric(shown.unit) && /[/⁄∕¼-¾⅐-⅞]/.test(typed);
  const style = { fractions: typedFraction || takesFractions(shown.unit), language, typed };
  const low = formatNumber(shown.qty, style);
  if (shown.qtyMax === null || !amount.separator) return low;
  return (
    low +
    gapOf(job, amount.separator.first, amount.separator.next) +
    formatNumber(shown.qtyMax, style)
  );
}

/** The words that stand apart from a count and agree with it: "garlic cloves", "large eggs". */
function agreementEdits(
  job: Rewriting,
  amount: LineAmount,
  later: readonly LineAmount[],
  count: number,
): Edit[] {
  const { unitMatch } = amount;
  const words = unitMatch
    ? [{ ...unitMatch, forms: unitMatch.spelling }]
    : agreeingWords(job.tokens, skipSizes(job.tokens, amount, later)).map(({ index, forms }) => ({
        first: index,
        next: index + 1,
        forms,
      }));
  return words.map(({ first, next, forms }) => ({
    ...spanOf(job.tokens, first, next),
    text: agree(textOf(job, first, next), forms, count, job.language),
    amount: false,
  }));
}

function shownQuantity(job: Rewriting, amount: LineAmount, unit: Quantity['unit']): Quantity {
  const { times, system } = job;
  const { qty, qtyMax, unitMatch, linkNext, next, withOunces } = amount;
  const scaled = scaleQuantity({ qty, qtyMax, unit }, times, system);
  // A heaped teaspoon is no third of a tablespoon.
  const isPlainUnit = unitMatch?.first === linkNext && unitMatch.next === next && !withOunces;
  if (times === 1 || scaled.unit !== unit || !isPlainUnit) return scaled;
  const exact = { qty: qty * times, qtyMax: qtyMax && qtyMax * times, unit };
  return inBetterUnit(exact, unitMatch.spelling.language ?? job.language) ?? scaled;
}

/** The edit that replaces an amount, and then those of the words that agree with it. */
export function rewriteAmount(
  job: Rewriting,
  amount: LineAmount,
  later: readonly LineAmount[] = [],
): [Edit, ...Edit[]] {
  const { tokens, times } = job;
  const { first, next, numberNext, linkNext, unit, unitMatch } = amount;
  const span = spanOf(tokens, first, next);
  const edit = (text: string): Edit => ({ start: span.start, end: span.end, text, amount: true });
  const asTyped = edit(textOf(job, first, next));
  if (!measuresFood(unit)) return [asTyped];

  const unitAdjoins = unitMatch !== null && unitMatch.first < next;
  const shown = shownQuantity(job, amount, unit);
  const count = shown.qtyMax ?? shown.qty;
  if (shown.unit && shown.unit !== unit) {
    if (!unitAdjoins) return rewriteAmount({ ...job, system: 'original' }, amount, later);
    const name = unitName(shown.unit, count, unitMatch.spelling.language ?? job.language);
    return [edit(`${numberText(job, amount, shown)} ${name}`)];
  }
  if (times === 1) return [asTyped];

  const number = numberText(job, amount, shown);
  if (unitAdjoins) {
    const reworded = linkNext > numberNext || tokens[first]?.kind === 'word';
    const sizeWords = textOf(job, linkNext, unitMatch.first).replace(/^-/, '');
    const gap = reworded
      ? ` ${sizeWords} `.replace('  ', ' ')
      : gapOf(job, linkNext, unitMatch.first);
    if (amount.withOunces) return [edit(poundsAndOunces(amount.qty * times, gap))];
    const typedUnit = textOf(job, unitMatch.first, unitMatch.next);
    return [edit(number + gap + agree(typedUnit, unitMatch.spelling, count, job.language))];
  }
  const agreements = agreementEdits(job, amount, later, count);
  const isDashed = keyAt(tokens, next) === '-' && tokens[next + 1]?.kind === 'number';
  const following =
    tokens[next + Number(isDashed && later[0]?.role === 'fixed' && later[0].unit !== null)];
  // "1½ 400 g tins" would read as one number, and "½ d'oignon" loses its "d'".
  const joint = following?.kind === 'number' ? ' × ' : linkNext > numberNext ? ' ' : null;
  if (!following || !joint) return [edit(number), ...agreements];
  return [
    edit(number),
    { start: span.end, end: following.start, text: joint, amount: false },
    ...agreements,
  ];
}
