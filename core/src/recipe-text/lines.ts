import { withWesternDigits } from '../text';

/** A line of pasted text, with its list and Markdown marks read and taken off. */
export type TextLine = {
  text: string;
  marker: 'bullet' | 'number' | 'title' | null;
  afterBlank: boolean;
  /** A Markdown heading's level, or 0 under a dividing line. */
  rank: number | null;
  indented: boolean;
  /** Its length as pasted, which tells whether it was wrapped. */
  width: number;
};

const BULLET =
  /^(?:(?:[-*+–—]\s+|-(?=[\p{L}\p{N}])|[•·▪◦‣●○■□▢☐✓✔✅🔸🔹👉]\ufe0f?\s*)(?:\[[ xX]?\]\s*)?|\[[ xX]?\]\s*)/u;
const NUMBERING =
  /^(?:(?:step|paso|[ée]tape|الخطوة|خطوة)\s?\p{Nd}{1,3}(?:(?:\/| (?:\/|of|de|sur|من) )\p{Nd}{1,3})?(?:\s?[.:)–—-]|\s|$)|\p{Nd}{1,2}\.?[º°][.)-]?\s|\(?\p{Nd}{1,3}(?:\.-|[.)])(?!\p{Nd})|\p{Nd}{1,3}\s?[-–:](?:\s(?!\s*\p{N})|(?=[\p{Lu}ء-ي]))|\d\ufe0f?\u20e3)\s*/iu;
const DASHED_NUMBER = /^(\p{Nd}{1,3})\s?[-–]\s*/u;
// Captions keep their blank lines with a full stop.
const RULE = /^[-=_*~|:.\u2800\s]+$/;
const DIVIDER = /^\s*(?:[-=_*~] ?){3,}\s*$|\f/;
const EMOJI_BULLET =
  /^(?:\p{Extended_Pictographic}[\p{Emoji_Modifier}\u200d\ufe0f]*\s?){1,3}(?=\p{N})/u;
const TABLE_HEAD = /^\|[^\d\n]{1,200}\n\|[-|: ]{1,200}$/gm;
const CHAT_PREFIX = /^\[[\d/., :]{8,24}(?:\s?[AP]M)?\] [^:\n]{1,40}: /gm;
/** The buttons of a recipe card, which are copied along with it. */
const BUTTONS =
  /^(?:(?:(?:1\/2|0\.5|½|[1-4])[x×]\s*)+|(?:us customary|metric|imperial)(?:[\s|/-]*(?:us customary|metric|imperial))?|(?:print|pin|save|rate|jump to)(?: the| this)? recipe|print|cook mode|(?:cook mode\s*)?(?:prevent your screen from going dark|\(?keep screen awake\)?)|original recipe \(1x\) yields .*|add to shopping list|advertisement)$/i;
const LONGEST_BUTTON = 80;
const WRAPPED_WIDTH = 50;

function withoutEmphasis(text: string): string {
  return text
    .replace(/\*\*([^*]{1,500})\*\*|__([^_]{1,500})__/g, '$1$2')
    .replace(/!?\[([^[\]]{0,200})\]\(([^()\s]{1,500})\)/g, '$1 ($2)')
    .trim();
}

/** A row of a spreadsheet or of a Markdown table. */
function withoutCells(text: string): string {
  const cells = text.split(text.startsWith('|') && text.endsWith('|') ? '|' : '\t');
  return cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(' ');
}

/** "2- 3 eggs" is a range, unless the lines around it count "1-" and "3-". */
function withPlainNumbering(raw: string, index: number, all: readonly string[]): string {
  const numberOf = (line = ''): number =>
    Number(withWesternDigits(DASHED_NUMBER.exec(line)?.[1] ?? 'none'));
  const own = numberOf(raw);
  const counts = numberOf(all[index - 1]) === own - 1 || numberOf(all[index + 1]) === own + 1;
  return counts && /^\S+[-–]\s/.test(raw) ? raw.replace(DASHED_NUMBER, '$1) ') : raw;
}

function readLine(raw: string, afterBlank: boolean, afterDivider: boolean): TextLine {
  const trimmed = withoutCells(raw.trim().replace(/^>\s*/, ''));
  const isTitle = /^#{1,6}\s|^(?:\*\*[^*]{1,60}\*\*|__[^_]{1,60}__):?$/.test(trimmed);
  const plain = withoutEmphasis(trimmed.replace(/^#{1,6}\s/, ''));
  const unbulleted = plain.replace(BULLET, '').replace(EMOJI_BULLET, '');
  // "2-inch piece" is not step 2.
  const text = /^\d+-[a-z]/.test(unbulleted) ? unbulleted : unbulleted.replace(NUMBERING, '');
  const marker =
    text !== unbulleted ? 'number' : isTitle ? 'title' : text !== plain ? 'bullet' : null;
  const rank = afterDivider ? 0 : (/^#{1,6}(?=\s)/.exec(trimmed)?.[0].length ?? null);
  return { text, marker, afterBlank, rank, indented: /^\s/.test(raw), width: raw.trimEnd().length };
}

export function splitLines(text: string): TextLine[] {
  return [...eachLine(text)];
}

export function* eachLine(text: string): Generator<TextLine> {
  let above = '';
  let afterBlank = true;
  let afterDivider = false;
  let loneMarker: TextLine['marker'] = null;
  const raws = text
    .replace(/[\0\x1a\ufeff\u200b]/g, '')
    .replace(/\r\n|[\r\u2028\u2029]/g, '\n')
    .replace(TABLE_HEAD, '')
    .replace(CHAT_PREFIX, '')
    .split('\n');
  for (const [index, typed] of raws.entries()) {
    const raw = withPlainNumbering(typed, index, raws);
    if (raw.length < LONGEST_BUTTON && BUTTONS.test(raw.trim())) continue;
    if (raw === '' || RULE.test(raw)) {
      // Right under a few words, the same line only underlines them.
      afterDivider ||= DIVIDER.test(raw) && (afterBlank || endsSentence(above));
      afterBlank = true;
      continue;
    }
    const line = readLine(raw, afterBlank, afterDivider);
    afterDivider = false;
    // "Step 1" on a line of its own marks the line after it.
    if (line.text) yield { ...line, marker: line.marker ?? loneMarker };
    above = line.text || above;
    loneMarker = line.text ? null : line.marker;
    afterBlank &&= !line.text;
  }
}

/** Many sites type a step's number into its text, where it would show beside the app's own. */
export function withoutOwnNumber(text: string, number: number): string {
  const [typed = ''] = /^(?:(?:step|paso|[ée]tape) )?\d+[.:)]\s+(?=\S)/i.exec(text) ?? [];
  return Number(typed.replace(/\D/g, '')) === number ? text.slice(typed.length) : text;
}

export function endsSentence(text: string): boolean {
  return /[.!?؟。…]["”»)]?$/.test(text);
}

/** Whether a line of prose was broken only because it reached the margin. */
export function isWrapped(above: TextLine, line: TextLine): boolean {
  if (endsSentence(above.text) || above.text.endsWith(':')) return false;
  return (
    /[,،]$/.test(above.text) || (above.width >= WRAPPED_WIDTH && /^[\p{Ll}\p{N}(]/u.test(line.text))
  );
}

/** Joins each unmarked line that `continues` the one above it to the item that they belong to. */
export function joinLines(
  lines: readonly TextLine[],
  continues: (above: TextLine, line: TextLine, item: TextLine) => boolean,
): TextLine[] {
  const items: TextLine[] = [];
  lines.forEach((line, index) => {
    const [item, above] = [items[items.length - 1], lines[index - 1]];
    const isLoose = line.marker === null && !line.afterBlank && item?.marker !== 'title';
    if (item && above && isLoose && continues(above, line, item)) item.text += ` ${line.text}`;
    else items.push({ ...line });
  });
  return items;
}
