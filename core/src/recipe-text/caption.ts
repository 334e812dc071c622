// A caption marks its lines with emoji and bullets, and a site often gives it without line breaks.
import { readFacts } from './facts';
import { readSectionTitle, type Section, startsWithVerb } from './sections';

const EMOJI =
  '[\\p{Extended_Pictographic}\\p{Regional_Indicator}\\p{Emoji_Modifier}\\u200d\\ufe0f]';
const KEYCAP = /(\d)\ufe0f?\u20e3\s*/gu;
const HASHTAG_RUN =
  /(?:(?:^|\s)#[\p{L}\p{M}\p{N}_]*\p{L}[\p{L}\p{M}\p{N}_]*){2,}|\s#\p{L}[\p{L}\p{M}\p{N}_]*\s*$/gmu;
const HASH = /(^|\s)#(?=\p{L})/gu;
const BULLETS = /[•·▪◦‣●○■□▢☐✓|]|\s\*\s|\s[-–—](?=\s?[^\s\p{N}])|(?<!\p{N})\s[-–—](?=\s?\p{N})/u;
const EMOJI_RUN = new RegExp(`\\s?(?:${EMOJI}\\s?)+`, 'gu');
const SENTENCE_END = /(?<=[\p{L})]{2}[.!?؟]|\d[.!?])\s+(?=[\p{Lu}ء-ي])/u;
const STEP_NUMBER = /(^|\s)((?:step |paso |[ée]tape )?(\d{1,2})[.):])\s?(?=\p{L})/giu;
/** The words after which a number goes on with the same ingredient. */
const JOINING = /(?:^|\s)(?:to|or|and|x|about|plus|of|into|in|a|o|y|de|en|ou|et|à|for|para|pour)$/i;
const GROUP_TITLE = / (?=(?:For|Para|Pour) [^:\d]{1,30}:)/gu;
const AFTER_AMOUNT = /\p{N}[^.!?]{1,60}$/u;
/** A video's chapters and its author's links, but not an ingredient that links to a shop. */
const ASIDE = /^\d{1,2}:\d\d(?::\d\d)? |^[^\p{N}•▪*-]*https?:\/\//u;
const LONGEST_TITLE_WORDS = 4;

type Part = { section: Section; title: string; text: string };

/** Whether the words end as a title does: in a mark, or capitalised before a list. */
function isSetOff(title: string, after: string): boolean {
  if (/[:：]$/.test(title) || /^\s*(?:[:：(\n]|$)/.test(after)) return true;
  const opensList = new RegExp(`^\\s*(?:${EMOJI}|[•·▪●*\\-–\\p{N}])`, 'u').test(after);
  return /^\p{Lu}{4}/u.test(title) || (opensList && !/^\p{Ll}/u.test(title));
}

/** Cuts a line at each title, such as "Ingredients:", wherever in the line it stands. */
function partsOf(line: string, section: Section): Part[] {
  const words = [...line.matchAll(/[\p{L}\p{M}'’]+/gu)];
  const parts: Part[] = [];
  let open = { section, title: '', from: 0 };
  for (const [at, { index }] of words.entries()) {
    if (index < open.from) continue;
    for (const last of words.slice(at, at + LONGEST_TITLE_WORDS).reverse()) {
      const end = last.index + last[0].length;
      const title = line.slice(index, end);
      const found = /[^\p{L}\p{M}'’ ]/u.test(title)
        ? null
        : readSectionTitle(title, open.section === 'ingredients');
      const after = line.slice(end, end + 40);
      // "Preparation: 10 min" is a fact.
      if (!found || found.rest || !isSetOff(title, after) || /^\W{0,3}\d+ ?(?:min|h\b)/.test(after))
        continue;
      const [aside = ''] =
        /^\s?(?:\([^()]{0,30}\)|(?:for|para|pour) \d[^:]{0,20}(?=:))?\s?[:：]?/.exec(after) ?? [];
      parts.push({ ...open, text: line.slice(open.from, index) });
      open = { section: found.section, title: title + aside, from: end + aside.length };
      break;
    }
  }
  return [...parts, { ...open, text: line.slice(open.from) }];
}

/** Inside a sentence an emoji is a decoration, and before a capital or a number a line break. */
function piecesOf(text: string, section: Section): string[] {
  const endsItem = (at: number): boolean =>
    section === 'ingredients' ||
    (section === 'about' && AFTER_AMOUNT.test(text.slice(Math.max(0, at - 60), at)));
  const marked = text
    .replace(EMOJI_RUN, (run, at: number) =>
      !endsItem(at) && /\p{Ll}/u.test(text.charAt(at + run.length)) ? ' ' : '\n',
    )
    .replace(GROUP_TITLE, '\n')
    // "250 g pasta Bake for 30 min" has only a capital where its list ends.
    .replace(
      / (?=(\p{Lu}\p{Ll}+) [\p{Ll}\p{N}])/gu,
      (space, word: string, at: number, all: string) =>
        section !== 'steps' &&
        startsWithVerb(word) &&
        /\p{N}.*\p{Ll}$/u.test(all.slice(Math.max(0, at - 60), at))
          ? '\n'
          : space,
    );
  // A dash inside a sentence is no bullet.
  const hasBullets =
    section === 'ingredients' ||
    /^\s*[-–—*]|[•▪◦‣●■|]|\p{L} [-–] ?\p{N}.*\p{L} [-–] ?\p{N}/u.test(text.slice(0, 500));
  return marked
    .split(/\n|\s{2,}/)
    .flatMap((piece) => (hasBullets ? ` ${piece}`.split(BULLETS) : piece))
    .map((piece) => piece.trim())
    .filter((piece) => /[\p{L}\p{N}]/u.test(piece));
}

/** "200 g pasta 2 eggs 1 1/2 cups milk" has nothing between its items but their amounts. */
function atEachAmount(text: string): string[] {
  const items: string[] = [];
  for (const piece of text.split(/(?<=[\p{L})]) (?=\p{N})(?![^()]{0,80}\))/u)) {
    const last = items.at(-1);
    const goesOn =
      last && (JOINING.test(last) || (/^[\p{N}/., ]+\p{L}{0,4}$/u.test(last) && !/s$/.test(last)));
    items.push(goesOn ? `${items.pop()} ${piece}` : piece);
  }
  return items;
}

/** Breaks before "1.", "2." and so on for as long as they count up. */
function atEachStep(text: string): string {
  let expected: number | null = null;
  return text.replace(STEP_NUMBER, (whole, space: string, mark: string, digits: string) => {
    if (Number(digits) !== (expected ?? (space ? 1 : Number(digits)))) return whole;
    expected = Number(digits) + 1;
    return `\n${mark} `;
  });
}

function ingredientLines(text: string): string[] {
  const [list = '', ...numbered] = atEachStep(text).split('\n');
  const pieces = piecesOf(list, 'ingredients').flatMap((piece) => piece.split(SENTENCE_END));
  const listed = pieces.findIndex((piece, at) => at > 0 && startsWithVerb(piece));
  const items = listed < 0 ? pieces : pieces.slice(0, listed);
  const [only = ''] = items;
  const byCommas = only.replace(/\.$/, '').split(/[,;،] (?![^()]{0,80}\))/);
  const lines = items.length > 1 ? items : byCommas.length > 2 ? byCommas : atEachAmount(only);
  return [...lines, ...pieces.slice(items.length), ...numbered];
}

function stepLines(text: string): string[] {
  const pieces = piecesOf(atEachStep(text), 'steps');
  return pieces.length === 1 ? pieces.flatMap((piece) => piece.split(SENTENCE_END)) : pieces;
}

/** With no titles, the list starts at the first of several amounts. */
function openingLines(text: string): string[] {
  return piecesOf(atEachStep(text), 'about')
    .flatMap((piece) => piece.split(SENTENCE_END))
    .flatMap((piece) => {
      const [, lead, list] = /^(\D{3,100})[:!] (\p{N}.*)$/u.exec(piece) ?? [];
      if (lead && list && readFacts(piece).length === 0) return [lead, ...ingredientLines(list)];
      return /^\p{N}.*, \p{N}/u.test(piece) ? ingredientLines(piece) : piece;
    });
}

const LINES_OF: Record<Section, (text: string) => string[]> = {
  about: openingLines,
  ingredients: ingredientLines,
  steps: stepLines,
  notes: (text) => piecesOf(text, 'notes'),
};

export type Caption = { text: string; hashtags: string[]; asides: string };

/** The caption as a recipe is typed: a title, an ingredient or a step on each line. */
export function unfoldCaption(caption: string): Caption {
  const hashtags = (caption.match(HASHTAG_RUN) ?? []).flatMap((run) => run.match(/[^\s#]+/g) ?? []);
  const lines = caption
    .replace(HASHTAG_RUN, '')
    .replace(HASH, '$1')
    .replace(KEYCAP, ' $1. ')
    .split(/\r\n?|\n/);
  let section: Section = 'about';
  const isAside = (line: string): boolean =>
    lines.length > 3 && line.length < 200 && ASIDE.test(line);
  const unfolded = lines
    .filter((line) => !isAside(line))
    .map((line) =>
      partsOf(line.trim(), section)
        .flatMap((part) => {
          section = part.section;
          // An author who gave each item a line of its own has already said where they end.
          const isOwnLine = lines.length > 3 && !part.title && line.length < 80;
          const plain = part.text.replace(EMOJI_RUN, ' ').trim();
          const own = isOwnLine ? [plain] : LINES_OF[section](part.text);
          return [part.title, ...own].filter(Boolean);
        })
        .join('\n'),
    );
  return { text: unfolded.join('\n'), hashtags, asides: lines.filter(isAside).join('\n') };
}

/** Whether pasted text is a caption that lost its line breaks. */
export function isFoldedCaption(text: string): boolean {
  return text.length < 10_000 && !/[\r\n\u2028]/.test(text.replace(HASHTAG_RUN, '').trim());
}
