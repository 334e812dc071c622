import { fold } from '../text';

export { isArabic } from '../words';

/** Offsets into the text as it was given. */
export type Span = { start: number; end: number };
export type Word = Span & { text: string };

const WRITTEN_WORD = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}\p{Cf}]|['’](?=\p{L}))*/gu;
const LONGEST_WORD = 40;
const PLAIN_WORD = new RegExp(`^[a-z0-9]{1,${LONGEST_WORD}}$`);
const SPACE = ' '.charCodeAt(0);
const LOWER_A = 'a'.charCodeAt(0);
const LOWER_Z = 'z'.charCodeAt(0);

// Thai, Lao, Burmese, Khmer, kana, Han and Hangul, where words are not set apart by spaces.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{323af}';
const SCRIPT_RUN = new RegExp(`[${UNSPACED}]+|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');

const ELISION_OR_POSSESSIVE = /^(?:[cdjlmnst]|qu|all|dell|nell|sull)'|'s$/g;
// Repeated, since "ألبان" itself folds to something that starts like the article.
const ARABIC_ARTICLE = /^(?:(?:و?[بكف]ال|وال|و?لل)(?=..))?(?:ال(?=.))*/;

export function isUnspaced(word: string): boolean {
  return word.charCodeAt(0) > LOWER_Z && STARTS_UNSPACED.test(word);
}

/** Unspaced text is found by overlapping pairs of characters, which needs no dictionary. */
function pairsOf(run: string): string[] {
  const characters = [...run];
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, at) => `${characters[at]}${character}`);
}

function formsOf(written: string): string[] {
  if (PLAIN_WORD.test(written)) return [written];
  const folded = fold(written);
  if (PLAIN_WORD.test(folded)) return [folded];
  const bare = folded.replace(/'n'/g, ' ').replace(ELISION_OR_POSSESSIVE, '').replace(/'/g, '');
  return (bare.match(SCRIPT_RUN) ?? []).flatMap((run) =>
    isUnspaced(run) ? pairsOf(run) : run.replace(ARABIC_ARTICLE, '').slice(0, LONGEST_WORD),
  );
}

/** Most typed texts are only a–z and spaces, and are their own folded form. Null for any other. */
function plainWords(text: string): Word[] | null {
  const words: Word[] = [];
  let start = 0;
  for (let end = 0; end <= text.length; end += 1) {
    const code = end < text.length ? text.charCodeAt(end) : SPACE;
    if (code >= LOWER_A && code <= LOWER_Z) continue;
    if (code !== SPACE || end - start > LONGEST_WORD) return null;
    if (end > start) words.push({ text: text.slice(start, end), start, end });
    start = end + 1;
  }
  return words;
}

/** The words as they are written, not folded. */
export function writtenWords(text: string): Word[] {
  const plain = plainWords(text);
  if (plain) return plain;
  const words: Word[] = [];
  for (let found = WRITTEN_WORD.exec(text); found; found = WRITTEN_WORD.exec(text)) {
    words.push({ text: found[0], start: found.index, end: WRITTEN_WORD.lastIndex });
  }
  return words;
}

export function wordsIn(text: string): Word[] {
  const plain = plainWords(text);
  if (plain) return plain;
  const words: Word[] = [];
  for (const { text: written, start, end } of writtenWords(text)) {
    for (const form of formsOf(written)) words.push({ text: form, start, end });
  }
  return words;
}

export function overlaps(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** The distinct words to index. Single characters of unspaced text can be searched for too. */
export function indexedWords(text: string): string[] {
  const words = new Set<string>();
  for (const written of text.match(WRITTEN_WORD) ?? []) {
    for (const form of formsOf(written)) {
      words.add(form);
      if (isUnspaced(form)) for (const character of form) words.add(character);
    }
  }
  return [...words];
}

/** Equal for two texts that differ only in case, accents and punctuation. */
export function phraseKey(text: string): string {
  if (PLAIN_WORD.test(text)) return text;
  return wordsIn(text.replace(/&/g, ' and '))
    .map((word) => word.text)
    .join('_');
}

const MINOR_WORDS = `a an and the of with in on for to or at by from my i me some how make what can
  recipe recipes dish best easy simple quick homemade style
  de del la las el los un una y e o con en al para por como hacer receta recetas fácil rápido casero casera
  le les du des et ou au aux avec une pour comment faire recette recettes facile rapide maison
  و في من مع على أو ب ال طريقة عمل وصفة وصفات سهلة`;
let minorWords: Set<string> | undefined;

/** A word that may raise a result's rank, but that a result need not have. */
export function isMinorWord(word: string): boolean {
  minorWords ??= new Set(indexedWords(MINOR_WORDS));
  return minorWords.has(word);
}

// Model-labelled: how people ask for a dish, and what they hope of it.
const WISHES = `something anything idea ideas want need using use tonight today please good great nice
  tasty delicious perfect authentic traditional classic original basic healthy leftover leftovers
  algo quiero preparar hoy mejor rico rica delicioso deliciosa tradicional clásico clásica saludable sobras
  quelque chose idée idées veux préparer soir meilleur meilleure délicieux délicieuse traditionnel
  traditionnelle classique restes
  أفضل ألذ لذيذ لذيذة تحضير سريع سريعة سهل أصلي أصلية صحي صحية منزلي منزلية`;
let wishes: Set<string> | undefined;

/** A word that counts in full where it is found, but that a result need not have. */
export function isWish(word: string): boolean {
  wishes ??= new Set(indexedWords(WISHES));
  return wishes.has(word);
}

export function hashtagKey(hashtag: string): string {
  return fold(hashtag).replace(/[^\p{L}\p{N}\p{M}_]/gu, '');
}

export function meaningfulWords(text: string): string[] {
  return indexedWords(text).filter((word) => !isMinorWord(word));
}
