import { fold } from '../text';

export type Span = { start: number; end: number };

export type Token = Span & {
  kind: 'number' | 'word' | 'mark';
  text: string;
  /** The text as it is compared: folded, with Western digits and one kind of dash. */
  key: string;
  /** How many brackets are open. A bracket itself counts as inside. */
  depth: number;
};

const GLYPH = '[¼-¾⅐-⅞]';
const FRACTION = String.raw`(?:\d{1,3} ?/ ?\d{1,3}(?![.,]?\d|${GLYPH})(?:(?:th|rd)s?\b)?|${GLYPH}|[¹²³⁴-⁹]/[₁-₉]{1,2})`;
const NUMBER = [
  String.raw`\d{1,3}(?:\s{1,3}| ?[-+] ?|(?=\D))${FRACTION}`,
  FRACTION,
  // "1 500 g de farine" is one number, and "1 400 g tin" is two.
  String.raw`\d{1,2}(?:\s000|\u202f\d{3}|\s\d{3}(?=\s?(?:g|ml) d[e'’]))(?!\d)`,
  // A stray space, where it cannot be a list: "1, 5 kg", "0. 5 cup".
  String.raw`\d ?, ?\d{1,2}(?= ?(?:kg|kilo|l\b|litr))|0[.,] \d+`,
  // Spaniards also write "1'5", and the Swiss "1'000".
  String.raw`\d+(?:[.,٫٬'’]\d+){0,3}`,
].join('|');
// Arabic writes "and" and "for" as part of the next word.
const ARABIC_PREFIX = 'و(?=نص|ربع|ثلث|عشر|ثلاث|[أا]ربع|خمس)|ل(?=ساع|دقيق|نصف|ربع)';
const WORD = String.raw`${ARABIC_PREFIX}|\p{L}[\p{L}\p{M}]*(?:\((?:e?s|x)\))?`;
const TOKEN = new RegExp(String.raw`(${NUMBER})|(${WORD})|[^\s\p{Cf}]`, 'yu');
const NUMERAL_VARIANTS = /[٠-٩۰-۹０-９⁄∕／\\]/g;

const MARK_VARIANTS = new Map(
  ['-‐‑–—−', "'’‘", '"”″“', '([（', ')]）', ',،，', ';؛', ':：', '%٪', 'x×', '~≈'].flatMap(
    (marks) => [...marks].map((mark) => [mark, marks.charAt(0)] as const),
  ),
);

/** "1/2", "1 1/2" and "1½", where what follows cannot make them part of another number. */
const PLAIN_FRACTION = /(?:\d )?\d\/\d(?= [a-z])|(?:\d ?)?[¼-¾]/y;

const code = (character: string): number => character.charCodeAt(0);
const [SPACE, BRACKET, LAST_ASCII] = [code(' '), code('('), 0x7f];
const [ZERO, NINE, LOWER_A, LOWER_Z] = [code('0'), code('9'), code('a'), code('z')];
/** The bit that makes a capital lower case. */
const CASE = LOWER_A - code('A');
const PLAIN_MARKS = new Set([...',()-/'].map(code));

function plainNumeral(variant: string): string {
  return '⁄∕／\\'.includes(variant) ? '/' : String(code(variant) % 16);
}

function codeAt(text: string, index: number): number {
  return index < text.length ? text.charCodeAt(index) : 0;
}

function isLetter(character: number): boolean {
  return (character | CASE) >= LOWER_A && (character | CASE) <= LOWER_Z;
}

/** One past the run of characters from `low` to `high` that starts here. */
function runEnd(source: string, start: number, low: number, high: number): number {
  for (let end = start; end < source.length; end += 1) {
    const character = source.charCodeAt(end);
    if (character < low || character > high) return end;
  }
  return source.length;
}

/** Where a simple number that starts here ends, or `start` if there is none. */
function plainNumberEnd(source: string, start: number): number {
  const end = runEnd(source, start, ZERO, NINE);
  const following = codeAt(source, codeAt(source, end) === SPACE ? end + 1 : end);
  if (isLetter(following) || following === BRACKET) return end;
  PLAIN_FRACTION.lastIndex = start;
  return PLAIN_FRACTION.test(source) ? PLAIN_FRACTION.lastIndex : start;
}

/** Nearly every token is a word of a–z, a simple number or a comma, and is spared the full pattern. */
function plainTokenAt(source: string, start: number, depth: number): Token | null {
  const first = source.charCodeAt(start);
  const kind = isLetter(first) ? 'word' : PLAIN_MARKS.has(first) ? 'mark' : 'number';
  let end = start + 1;
  if (kind === 'word') {
    end = runEnd(source, end, LOWER_A, LOWER_Z);
    const after = codeAt(source, end);
    if (after > LAST_ASCII || after === BRACKET || isLetter(after)) return null;
  } else if (kind === 'number') end = plainNumberEnd(source, start);
  if (end === start) return null;
  const text = source.slice(start, end);
  const key = kind === 'word' && first < LOWER_A ? text.toLowerCase() : text;
  return { kind, text, key, start, end, depth: first === BRACKET ? depth + 1 : depth };
}

/** `plain` is the source with Western digits and one kind of slash. */
function tokenAt(source: string, plain: string, start: number, depth: number): Token | null {
  const lacksZero =
    plain[start] === '.' && /^[\s(~/-]?\.\d/.test(plain.slice(Math.max(0, start - 1), start + 2));
  TOKEN.lastIndex = lacksZero ? start + 1 : start;
  const match = TOKEN.exec(plain);
  if (!match) return null;
  const kind = match[1] ? 'number' : match[2] ? 'word' : 'mark';
  let key = match[0];
  const end = match.index + key.length;
  if (kind === 'word') key = fold(key.endsWith(')') ? key.slice(0, key.indexOf('(')) : key);
  else if (kind === 'mark') key = MARK_VARIANTS.get(key) ?? key;
  else if (lacksZero) key = `0.${key}`;
  const text = source.slice(start, end);
  return { kind, text, key, start, end, depth: key === '(' ? depth + 1 : depth };
}

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  let plain: string | undefined;
  let depth = 0;
  for (let at = 0; at < source.length; at += 1) {
    if (source.charCodeAt(at) === SPACE) continue;
    const token =
      plainTokenAt(source, at, depth) ??
      tokenAt(source, (plain ??= source.replace(NUMERAL_VARIANTS, plainNumeral)), at, depth);
    if (!token) continue;
    depth = depth > 0 && token.key === ')' ? depth - 1 : token.depth;
    tokens.push(token);
    at = token.end - 1;
  }
  return tokens;
}

export function keyAt(tokens: readonly Token[], index: number): string {
  // Engines look up a negative index by name, which is many times slower.
  return index >= 0 && index < tokens.length ? (tokens[index]?.key ?? '') : '';
}

/** Whether this token touches the one before it. */
export function isJoined(tokens: readonly Token[], index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}

/** The text that the tokens from `first` up to, but not including, `next` cover. */
export function spanOf(tokens: readonly Token[], first: number, next: number): Span {
  const start = tokens[first]?.start ?? 0;
  return { start, end: next > first ? (tokens[next - 1]?.end ?? start) : start };
}

export { wordSet } from '../words';
