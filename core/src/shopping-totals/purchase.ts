import { findFoods, foodById, type FoodGroup, isEquipment } from '../food';
import {
  isMeasure,
  isPack,
  isTouch,
  measuresFood,
  parseIngredient,
  type ParsedIngredient,
  scaleQuantity,
} from '../ingredient';
import type { Language } from '../language';
import type { ShoppingEntry } from '../shopping';
import { fold } from '../text';
import { productOf } from './product';
import { type Amounts, amountsOf, BATCHES, countOf, sumOf, UNMEASURED } from './sum';

/** What a line asks to buy of one product. */
export type Purchase = {
  key: string;
  name: string;
  plainName: string;
  group: FoodGroup | null;
  amounts: Amounts;
  line: string;
};

type Source = Pick<ShoppingEntry, 'id' | 'title' | 'language' | 'times'>;

const TAP_WATER =
  /^(?:(?:hot|tap|filtered|boiled|ice|iced|caliente|chaude|bouillante) )*water\/water$/;
const MORE_OF_IT = /(?:^[^(]*|\()(?:\bplus|\+|\bmás)\s*(?:\p{L}+ )?\p{N}/iu;
const SOME_MORE = /\b(?:plus|and) (?:a little |some )?(?:more|extra(?![- ]virgin))\b/i;
const RANGE_OF_TWO_UNITS = /^[\d.,]+ ?\p{L}+ ?(?:[-–]|to) ?\d/u;
const EACH = /\beach(?: of)?:? $/i;
const AND = /\s*(?:[,،]\s*(?:(?:and|y|et)\s)?|\s(?:and|y|et|&)\s|\sو)\s*/i;
const NO_PLAIN_LIST =
  /[(\p{N}]|\b(?:or|ou?|such|like|como|comme|prefer\w*|ideally|any|e\.g)\b|أو/iu;
const SEASONINGS: (FoodGroup | undefined)[] = ['spices', 'herbs', 'oils'];

/** "50 g butter, plus 20 g for the tin", "750 g–1 kg beef", "1 tsp each cumin and paprika". */
function asksForMore({ original: line, name, added, qtyMax }: ParsedIngredient): boolean {
  const nameAt = line.indexOf(name);
  return (
    (added.length === 0 && MORE_OF_IT.test(line.slice(nameAt))) ||
    (qtyMax === null && RANGE_OF_TWO_UNITS.test(line)) ||
    EACH.test(line.slice(0, nameAt))
  );
}

/** A "400 g tin" is one tin of 400 g, and a rib of celery a stalk. */
function countingPacks(parsed: ParsedIngredient): ParsedIngredient {
  const { qty, qtyMax, unit, layout, name } = parsed;
  if (unit === 'rib' && /celery/i.test(name)) return { ...parsed, unit: 'stalk' };
  const pack = layout.amounts.find(({ role }) => role === 'own')?.unit ?? null;
  if (qty === null || !isMeasure(unit) || !isPack(pack) || !measuresFood(pack)) return parsed;
  return { ...parsed, qty: 1, qtyMax: null, unit: pack, packSize: { qty, qtyMax, unit } };
}

function groupOf(text: string, language: Language | null): FoodGroup | undefined {
  return foodById(findFoods(text, language)[0]?.id ?? '')?.group;
}

/** "Salt and pepper" as two lines. Only seasonings: "chicken and beef stock" holds no chicken. */
function seasoningsOf(parsed: ParsedIngredient, language: Language | null): string[] | null {
  const { original, name, qty } = parsed;
  const nameAt = original.indexOf(name);
  const before = original.slice(0, nameAt);
  if (nameAt < 0 || (qty !== null && !EACH.test(before))) return null;
  const { name: listed } = productOf(parsed, language);
  const parts = listed.split(AND);
  const isSeasoning = (part: string): boolean =>
    findFoods(part, language).length === 1 && SEASONINGS.includes(groupOf(part, language));
  if (parts.length < 2 || NO_PLAIN_LIST.test(listed) || !parts.every(isSeasoning)) return null;
  return parts.map((part) => (qty === null ? '' : before.replace(EACH, '')) + part);
}

function purchaseOf(
  parsed: ParsedIngredient,
  { id, title, language, times }: Source,
): Omit<Purchase, 'line'> {
  const { original, qty, qtyMax, unit, note, packSize, reading } = parsed;
  const group = groupOf(parsed.name, language) ?? groupOf(original, language) ?? null;
  const { key, name, plainName, remarks } = productOf(parsed, language);

  // Joined to a recipe's sugar, a typed "sugar" would change nothing on the screen.
  const isOwnWording = title === null && (qty === null || note !== '' || group === null);
  if (isOwnWording)
    return {
      key: `typed/${id}`,
      name: original,
      plainName: original,
      group,
      amounts: countOf(UNMEASURED, 1),
    };

  const hasUnreadAmount = qty === null && (reading !== 'no-amount' || (unit && !isTouch(unit)));
  const hasOtherAmount =
    parsed.layout.amounts.filter(({ role }) => role === 'own').length > 1 && remarks.length > 0;
  if (!parsed.name || asksForMore(parsed) || hasUnreadAmount || hasOtherAmount) {
    const amounts = reading === 'no-amount' ? countOf(UNMEASURED, 1) : countOf(BATCHES, times);
    return { key: `line/${fold(original)}`, name: original, plainName: original, group, amounts };
  }
  const own = qty === null ? [] : [{ qty, qtyMax, unit }];
  const measured = [...own, ...parsed.added].map((quantity, at) =>
    amountsOf(scaleQuantity(quantity, times), at === 0 ? packSize : null),
  );
  const more = own.length === 0 || SOME_MORE.test(note) ? [countOf(UNMEASURED, 1)] : [];
  return { key, name, plainName, group, amounts: sumOf([...measured, ...more]) };
}

/** Empty for a recipe's equipment and tap water. */
export function purchasesOf(line: string, source: Source): Purchase[] {
  const { title, language } = source;
  const parsed = countingPacks(parseIngredient(line, language));
  if (title === null) return [{ ...purchaseOf(parsed, source), line }];
  if (isEquipment(line, language)) return [];
  const parts = seasoningsOf(parsed, language)?.map((part) => parseIngredient(part, language));
  return (parts ?? [parsed])
    .map((part) => ({ ...purchaseOf(part, source), line }))
    .filter(({ key }) => !TAP_WATER.test(key));
}
