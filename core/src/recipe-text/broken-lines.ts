// Text copied from a web page has a line break wherever the page had a box.
import { findAmounts, tokenize } from '../ingredient';
import { readFacts } from './facts';
import type { TextLine } from './lines';

const LONGEST_PIECE = 40;

function joinPairs(
  lines: readonly TextLine[],
  belongTogether: (first: string, second: string) => boolean,
): TextLine[] {
  const joined: TextLine[] = [];
  let open: TextLine | undefined;
  for (const line of lines) {
    if (open && open.text.length <= LONGEST_PIECE && belongTogether(open.text, line.text)) {
      open.text += ` ${line.text}`;
      open = undefined;
    } else joined.push((open = { ...line }));
  }
  return joined;
}

/** "Total time" above "25 min", and "4" above "personnes". */
export function withWholeFacts(lines: readonly TextLine[]): TextLine[] {
  return joinPairs(
    lines,
    (first, second) =>
      second.length <= LONGEST_PIECE &&
      /\p{N}/u.test(first) !== /\p{N}/u.test(second) &&
      readFacts(`${first} ${second}`).length > 0 &&
      readFacts(first).length === 0,
  );
}

function isOnlyAmount(text: string): boolean {
  const tokens = tokenize(text);
  const [amount] = tokens[0]?.kind === 'number' ? findAmounts(tokens) : [];
  // "4 cloves" and "3 بيضات" are whole lines.
  const namesFood =
    amount?.unitMatch && (!amount.unit || /^(?:clove|rib)$/.test(amount.unitMatch.spelling.one));
  return amount?.next === tokens.length && !namesFood;
}

/** "300 g" above "de farine", where "300" may itself stand above "g". */
export function withWholeIngredients(pieces: readonly TextLine[]): TextLine[] {
  const lines = joinPairs(
    pieces,
    (number, unit) =>
      !/\p{L}/u.test(number) && /^\P{N}{1,20}$/u.test(unit) && isOnlyAmount(`${number} ${unit}`),
  );
  // A table may as well put each amount after its food.
  const amountsFollow = isOnlyAmount(lines.at(-1)?.text.slice(0, LONGEST_PIECE) ?? '');
  return joinPairs(lines, (first, second) => {
    const [amount, food] = amountsFollow ? [second, first] : [first, second];
    return !/^\p{N}/u.test(food) && amount.length <= LONGEST_PIECE && isOnlyAmount(amount);
  });
}

/** A number alone marks the step under it. */
export function withNumberedSteps(lines: readonly TextLine[]): TextLine[] {
  const isNumber = (line?: TextLine): boolean => /^\p{Nd}{1,2}$/u.test(line?.text ?? '');
  return lines.flatMap((line, index) => {
    if (isNumber(line) && index + 1 < lines.length) return [];
    return isNumber(lines[index - 1]) ? { ...line, marker: 'number' } : line;
  });
}
