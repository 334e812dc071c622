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

const code = (character: string): number => character.charCodeAt(0);
const [SPACE, BRACKET, COMMA, LAST_ASCII] = [code(' '), code('('), code(','), 0x7f];
const [ZERO, NINE, LOWER_A, LOWER_Z] = [code('0'), code('9'), code('a'), code('z')];

function plainNumeral(variant: string): string {
  return '⁄∕／\\'.includes(variant) ? '/' : String(code(variant) % 16);
}

function codeAt(text: string, index: number): number {
  return index < text.length ? text.charCodeAt(index) : 0;
}

function isLowerCase(character: number): boolean {
  return character >= LOWER_A && character <= LOWER_Z;
}

/** Nearly every token is a word of a–z, a whole number or a comma, and needs no regular expression. */
function plainTokenAt(source: string, start: number, depth: number): Token | null {
  let kind: Token['kind'] = 'word';
  let end = start;
  while (isLowerCase(codeAt(source, end))) end += 1;
  let after = codeAt(source, end);
  if (end > start) {
    if (after > LAST_ASCII || after === BRACKET || isLowerCase(after | SPACE)) return null;
  } else if (after === COMMA) {
    kind = 'mark';
    end += 1;
  } else {
    kind = 'number';
    while (after >= ZERO && after <= NINE) after = codeAt(source, ++end);
    if (end === start || !isLowerCase(after === SPACE ? codeAt(source, end + 1) : after))
      return null;
  }
  const text = source.slice(start, end);
  return { kind, text, key: text, start, end, depth };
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
    let token = plainTokenAt(source, at, depth);
    if (!token) {
      plain ??= source.replace(NUMERAL_VARIANTS, plainNumeral);
      token = tokenAt(source, plain, at, depth);
      if (!token) continue;
      depth = token.key === ')' && depth > 0 ? depth - 1 : token.depth;
    }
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

/** A set of token keys, so the words are written folded. */
export function wordSet(words: string, ...more: ReadonlySet<string>[]): ReadonlySet<string> {
  return new Set([...words.trim().split(/\s+/), ...more.flatMap((set) => [...set])]);
}
