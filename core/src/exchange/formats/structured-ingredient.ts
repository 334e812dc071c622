import { formatQuantity } from 'format-quantity';
import { joinPresent } from '../plain-text';
import { asObject, asText, nameOf } from './json';

const METRIC_UNIT = /^(?:[mk]?g|[mcd]?l|(?:milli|centi|deci|kilo)?(?:gram|lit)\p{L}*)$/iu;

type Parts = { amount: number | null; unit: unknown; food: unknown; note: string };

function counted(thing: unknown, plural: boolean): string {
  const { plural_name: exported, pluralName: served } = asObject(thing);
  return (plural && asText(exported ?? served)) || nameOf(thing);
}

function amountText(amount: number, unit: string): string {
  const rounded = Number(amount.toFixed(3));
  const fraction = METRIC_UNIT.test(unit) ? null : formatQuantity(rounded, { tolerance: 0.004 });
  return fraction || String(rounded);
}

/** The line that a cook would type for an ingredient that Mealie or Tandoor keeps in parts. */
export function ingredientText({ amount, unit, food, note }: Parts): string {
  const several = (amount ?? 0) > 1;
  const unitName = amount ? counted(unit, several) : '';
  const foodName = counted(food, several);
  const name = joinPresent([foodName, note], note.startsWith('(') ? ' ' : ', ');
  return joinPresent([amount ? amountText(amount, unitName) : '', unitName, name], ' ');
}
