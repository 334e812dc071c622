import { LANGUAGES, type Language } from '../language';
import { IN, IN_ANY, type LanguageSet } from './language-set';
import type { FoodName } from './lexicon';
import { keyAt, type Span, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { ARTICLES } from './words';

/** The languages in which a word is to be read, given the other words of its text. */
export type LanguageJudge = (token: Token) => LanguageSet;

/**
 * The stated language holds unless more of the other words belong to another one: people keep
 * Spanish recipes in an English cookbook. Words are counted once, and only when a name is in doubt.
 */
export function languageJudge(tokens: readonly Token[], stated?: Language | null): LanguageJudge {
  let totals: number[] | undefined;
  return ({ word }) => {
    totals ??= LANGUAGES.map((code) =>
      tokens.reduce((sum, token) => sum + (token.word.knownIn & IN[code] ? 1 : 0), 0),
    );
    let leaders = IN_ANY;
    let most = 0;
    for (const [index, code] of LANGUAGES.entries()) {
      const votes = (totals[index] ?? 0) - (word.knownIn & IN[code] ? 1 : 0);
      if (votes > most) [leaders, most] = [IN[code], votes];
      else if (votes === most) leaders |= IN[code];
    }
    return stated && leaders & IN[stated] ? IN[stated] : leaders;
  };
}

function spelledAs(name: FoodName, { word }: Token): boolean {
  return word.spelling.startsWith(name.spelling);
}

/** Of a word such as "pan" or "mais", the readings as a food that the language allows. */
function foodReadings(
  names: FoodName[],
  tokens: readonly Token[],
  index: number,
  languages: LanguageSet,
): FoodName[] {
  const token = tokens[index];
  if (!token || !(token.word.ordinaryIn & languages)) return names;
  // Typed without its accent, "mais" is corn where a noun is due and "but" elsewhere.
  const unaccentedNoun =
    token.word.spelling === token.word.key &&
    (tokens.length === 1 || ARTICLES.has(keyAt(tokens, index - 1)));
  return names.filter((name) =>
    name.language & languages
      ? spelledAs(name, token) || unaccentedNoun
      : spelledAs(name, token) && token.word.spelling !== token.word.key,
  );
}

/** Picks among the names that fold to the same words: by accents, then by language. */
export function chooseName(
  names: FoodName[],
  tokens: readonly Token[],
  { first, last }: Span,
  judge: LanguageJudge,
): FoodId | undefined {
  const token = tokens[first];
  const id = names[0]?.id;
  const mayBeOrdinary = first === last && token?.word.ordinaryIn;
  if (!token || (!mayBeOrdinary && names.every((name) => name.id === id))) return id;

  const languages = judge(token);
  const readings = mayBeOrdinary ? foodReadings(names, tokens, first, languages) : names;
  const accented = token.word.spelling !== token.word.key;
  const score = (name: FoodName): number =>
    (spelledAs(name, token) ? (accented ? 4 : 1) : 0) + (name.language & languages ? 2 : 0);
  return readings.reduce<FoodName | undefined>(
    (best, name) => (!best || score(name) > score(best) ? name : best),
    undefined,
  )?.id;
}
