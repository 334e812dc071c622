import type { Language } from '../language';
import { findAmounts, impliedAmount } from './amounts';
import { isSpice, skipSizes, unitOfPhrase } from './distant-unit';
import { isHeading, isOptional, mayBeHeading } from './line-kind';
import { nameAndNote } from './name';
import { assignRoles, opensLine, withRole, type LineAmount } from './roles';
import { isCountedAfter, isRate } from './sizes';
import { keyAt, tokenize, wordSet, type Token } from './tokens';
import type { UnitMatch } from './unit-spelling';
import { isMeasure, isTouch, measuresFood, type Quantity, type UnitId } from './units';
import { ARTICLES } from './words';

export type ParsedIngredient = {
  original: string;
  /** `no-amount` is "salt to taste". `unclear` has an amount that cannot be scaled. */
  reading: 'amount' | 'no-amount' | 'unclear';
  qty: number | null;
  qtyMax: number | null;
  unit: UnitId | null;
  /** The "2 tsp" of "2 tbsp plus 2 tsp". */
  added: Quantity[];
  /** The "400 g" of "2 × 400 g tins". */
  packSize: Quantity | null;
  name: string;
  note: string;
  optional: boolean;
  heading: boolean;
  /** What `showIngredient` needs to rewrite the line. */
  layout: { tokens: Token[]; amounts: LineAmount[]; language: Language | null };
};

const ROUGH_COUNTS = wordSet('couple par decena paire dizaine quinzaine vingtaine trentaine');
const VAGUE = wordSet('a an few couple of several some unas unos algunas quelques - * •');

/** The unit of a line with no number: "handful of basil", "a few thyme sprigs". */
function bareUnit(tokens: readonly Token[]): UnitMatch | null {
  const match = unitOfPhrase(
    tokens,
    tokens.findIndex(({ key }) => !VAGUE.has(key)),
  );
  if (!match || isSpice(tokens, match)) return null;
  return tokens.length === 1 || match.spelling.one.length === 1 ? null : match;
}

/** "400 g tin of tomatoes" and "2 cm piece of ginger" count one thing without saying so. */
function unspokenCount(
  tokens: readonly Token[],
  amounts: readonly LineAmount[],
): LineAmount | null {
  const size = amounts.find(({ unit }) => unit !== null);
  if (size?.role !== 'fixed' || !opensLine(tokens, size.first) || isRate(tokens, size, ''))
    return null;
  if (isCountedAfter(tokens, size)) return null;
  if (amounts.some(({ role, first }) => role === 'own' && first < size.first)) return null;
  const unit = unitOfPhrase(tokens, skipSizes(tokens, size, amounts.slice(0, 5)));
  if (!isMeasure(size.unit) && !(size.unit === 'length' && unit?.spelling.form === 'one'))
    return null;
  const first = size.first - Number(ARTICLES.has(keyAt(tokens, size.first - 1)));
  return withRole({ ...impliedAmount(size.first, 1, unit), first }, 'own');
}

function quantityOf({ qty, qtyMax, unit }: LineAmount): Quantity {
  return { qty, qtyMax, unit: measuresFood(unit) ? unit : null };
}

/** "A teacup of rice" and "a couple of eggs" say how much, in words that are no unit. */
function hasUnknownMeasure(tokens: readonly Token[]): boolean {
  if (ROUGH_COUNTS.has(keyAt(tokens, 1))) return ARTICLES.has(keyAt(tokens, 0));
  return (
    /^an?$/.test(keyAt(tokens, 0)) &&
    !/^(?:bit|little|lot|mix|mixture|selection|variety)$/.test(keyAt(tokens, 1)) &&
    tokens.slice(2, 5).some(({ key }) => key === 'of')
  );
}

function hasUnreadAmount(
  tokens: readonly Token[],
  amounts: readonly LineAmount[],
  unit: UnitMatch | null,
): boolean {
  if (unit?.spelling.form === 'one' && !isTouch(unit.spelling.unit)) return true;
  if (!unit && hasUnknownMeasure(tokens)) return true;
  const described = amounts.filter(
    (amount) => !measuresFood(amount.unit) && amount.unit !== 'length',
  );
  const explained = new Set(described.flatMap(({ first, numberNext }) => [first, numberNext - 1]));
  return (
    amounts.some((amount) => isMeasure(amount.unit)) ||
    tokens.some(({ key }, index) => /^\p{N}/u.test(key) && !explained.has(index))
  );
}

/** The spoons are part of the grams in "140 g (1 cup + 2 tbsp)", but not in "125 g (1 cup) + 2 tbsp". */
function addsToTwin(tokens: readonly Token[], twin?: LineAmount): boolean {
  return twin !== undefined && !/^[),]$/.test(keyAt(tokens, twin.next));
}

/** What belongs to the line's first thing: its amount, additions to it, and its size. */
function firstThing(
  tokens: readonly Token[],
  amounts: readonly LineAmount[],
): {
  main?: LineAmount;
  size?: LineAmount;
  added: Quantity[];
} {
  let main: LineAmount | undefined;
  let size: LineAmount | undefined;
  let twin: LineAmount | undefined;
  const added: Quantity[] = [];
  for (const amount of amounts) {
    if (amount.role === 'own' && main) break;
    if (amount.role === 'own') main = amount;
    else if (amount.role === 'twin') twin = amount;
    else if (amount.role === 'added' && !addsToTwin(tokens, twin)) added.push(quantityOf(amount));
    else if (amount.role === 'fixed' && isMeasure(amount.unit)) size ??= amount;
  }
  return { main, size: main && size, added };
}

/** Reads a line in any of the four languages. `language` only settles ambiguous abbreviations. */
export function parseIngredient(line: string, language: Language | null = null): ParsedIngredient {
  const tokens = tokenize(line);
  const heading = mayBeHeading(tokens) && isHeading(line);
  const found = heading ? [] : assignRoles(tokens, findAmounts(tokens, language));
  const unspoken = unspokenCount(tokens, found);
  const amounts = unspoken ? [unspoken, ...found] : found;

  const { main, size, added } = firstThing(tokens, amounts);
  // With no count typed, the line's amount is the size: "400 g tin" is 400 g.
  const stated = unspoken ? size : main;
  const bare = stated ? null : (unspoken?.unitMatch ?? (heading ? null : bareUnit(tokens)));
  const unit = stated ? stated.unit : (bare?.spelling.unit ?? null);
  const unclear = !main && !heading && hasUnreadAmount(tokens, amounts, bare);
  const { name, note } = nameAndNote(line, tokens, amounts, bare);
  return {
    original: line,
    reading: main ? 'amount' : unclear ? 'unclear' : 'no-amount',
    qty: stated?.qty ?? null,
    qtyMax: stated?.qtyMax ?? null,
    unit: measuresFood(unit) ? unit : null,
    added,
    packSize: size && !isMeasure(unit) ? quantityOf(size) : null,
    name,
    note,
    optional: isOptional(line),
    heading,
    layout: { tokens, amounts, language },
  };
}
