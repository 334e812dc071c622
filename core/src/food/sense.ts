import { LANGUAGES } from '../language';
import { isDish } from './dishes';
import { IN, type LanguageSet } from './language-set';
import { lazy } from './lazy';
import type { Mention } from './neighbours';
import { addPhrase, longestPhrase, type PhraseTree } from './phrase-tree';
import { isFreeSuffix } from './qualifiers';
import { gapBefore, keyAt, type Span, type Token } from './tokens';
import { foodById } from './vocabulary';
import { phraseKeys } from './word-forms';
import {
  ADDING,
  AND,
  CUES,
  DEFINITE,
  DETERMINERS,
  FOOD_CLASSES,
  LINKS,
  OR,
  SERVING_WORDS,
  SHARES_FREE,
  WITH,
  type Cue,
} from './words';

/** A food that is `suggested` goes in only if the cook chooses. One that is `beside` is another dish. */
export type Sense = 'used' | 'suggested' | 'beside' | 'absent';

type FoundCue = Span & { cue: Cue };
type Sentence = { text: string; tokens: readonly Token[]; foods: readonly Mention[] };

/** How many words may lie between "instead of" and its food. */
const REACH = 3;
const LONGEST_REMARK = 120;

const cueTree = lazy(() => {
  const tree: PhraseTree<{ cue: Cue; language: LanguageSet }> = {};
  for (const cue of Object.keys(CUES) as Cue[]) {
    for (const code of LANGUAGES) {
      for (const phrase of CUES[cue][code].split(/,\s+/))
        addPhrase(tree, phraseKeys(phrase), { cue, language: IN[code] });
    }
  }
  return tree;
});

function findCues(tokens: readonly Token[]): FoundCue[] {
  const cues: FoundCue[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const match = longestPhrase(cueTree(), tokens, first);
    if (!match) continue;
    for (const { cue } of match.entries) cues.push({ cue, first, last: match.last });
    first = match.last;
  }
  return cues;
}

/** The food that a cue governs: the next one, unless another item starts first. */
function governed({ tokens, foods }: Sentence, { cue, last }: FoundCue): Mention | undefined {
  const food = foods.find(({ first }) => first > last);
  if (!food || food.first - last > REACH + 1) return undefined;
  for (let at = last + 1; at <= food.first; at++) {
    const key = keyAt(tokens, at);
    if (!tokens[at]?.joined) return undefined;
    // "No-bake walnut bars" hold walnuts.
    // So does "instead of chopping the walnuts".
    const mayLieBetween =
      cue === 'denies'
        ? DETERMINERS.has(key) || /...ed$/.test(key)
        : !LINKS.has(key) && !/...ing$/.test(key);
    if (at < food.first && !mayLieBetween) return undefined;
  }
  return food;
}

/** How two neighbours of a list are joined, or null if other words part them. */
function jointOf({ text, tokens }: Sentence, left: Span, right: Span): 'or' | 'and' | ',' | null {
  const between = tokens.slice(left.last + 1, right.first).map(({ word }) => word.key);
  const [link = '', ...others] = between.filter((key) => !DETERMINERS.has(key));
  if (others.length > 0) return null;
  if (OR.has(link) || link === 'nor' || link === 'ni') return 'or';
  if (AND.has(link) || tokens[right.first]?.word.linked) return 'and';
  return !link && /^-?[,،/]$/.test(gapBefore(text, tokens, left.last + 1)) ? ',' : null;
}

/** "Without eggs, milk or nuts". A list that ends otherwise may have moved on to what is in the dish. */
function restOfDenial(sentence: Sentence, denied: Mention): [Mention, Sense][] {
  const { tokens, foods } = sentence;
  const rest: Mention[] = [];
  let previous = denied;
  for (const food of foods.slice(foods.indexOf(denied) + 1)) {
    const joint = jointOf(sentence, previous, food);
    if (joint === 'or') return [...rest, food].map((each) => [each, 'absent']);
    const endsItem = !tokens[food.last + 1]?.joined || LINKS.has(keyAt(tokens, food.last + 1));
    if (!joint || !endsItem) break;
    rest.push((previous = food));
  }
  return rest.map((each) => [each, 'suggested']);
}

/** "Nut-free", and the egg of "egg and nut free". */
function deniedBefore(sentence: Sentence, { first }: FoundCue, inLists: boolean): Mention[] {
  const { text, tokens, foods } = sentence;
  const key = keyAt(tokens, first);
  if (!tokens[first]?.joined || (key === 'free' && !isFreeSuffix(tokens, first))) return [];
  // "Nuts like pecans" are nuts, but "meat-like" is not meat.
  if (/^(?:like|less|style)$/.test(key) && gapBefore(text, tokens, first) !== '-') return [];
  // "The egg and gluten-free flour" are two things to add.
  const describesFood = foods.some(
    (food) => food.last >= first && food.first <= first + 2 && !isDish(food.id),
  );
  const mayShare = inLists && key === 'free' && !describesFood;
  const denied: Mention[] = [];
  let next: Span = { first: first - 1, last: first - 1 };
  for (const food of foods.filter(({ last }) => last < first).reverse()) {
    const before = keyAt(tokens, food.first - 1);
    const isBare =
      SHARES_FREE.has(keyAt(tokens, food.last)) &&
      !DEFINITE.has(before) &&
      !WITH.has(before) &&
      !ADDING.has(before);
    const isListed = mayShare && isBare && jointOf(sentence, food, next) !== null;
    if (food.last !== first - 1 && !isListed) break;
    denied.push((next = food));
  }
  return denied;
}

/** "Serve hot with rice": the words between the verb and its preposition do not matter. */
function startOfAccompaniments({ tokens }: Sentence, cues: readonly FoundCue[]): number {
  const verb = tokens.findIndex(({ word }) => SERVING_WORDS.has(word.key));
  const preposition = tokens.findIndex(
    ({ word }, at) => verb >= 0 && at > verb && /^(?:with|over|on|con|avec|مع)$/.test(word.key),
  );
  const phrase = cues.find(({ cue }) => cue === 'accompanies');
  return Math.min(phrase?.last ?? Infinity, preposition < 0 ? Infinity : preposition);
}

/** "Not nut-free", "not the same without pecans". */
function isDeniedTwice({ tokens }: Sentence, { first }: FoundCue): boolean {
  if (!/^(?:without|free|allergy|allergies)$/.test(keyAt(tokens, first))) return false;
  for (let at = first; at > first - 2 * REACH && tokens[at]?.joined; at--)
    if (/^(?:not|t|never|unsuitable)$/.test(keyAt(tokens, at - 1))) return true;
  return false;
}

function denials(sentence: Sentence, cues: readonly FoundCue[], inLists: boolean) {
  const senses = new Map<Mention, Sense>();
  for (const found of cues) {
    const denial = isDeniedTwice(sentence, found) ? 'suggested' : 'absent';
    if (found.cue === 'deniesBefore')
      for (const food of deniedBefore(sentence, found, inLists)) senses.set(food, denial);
    const food = (found.cue === 'denies' || found.cue === 'compares') && governed(sentence, found);
    if (!food || OR.has(keyAt(sentence.tokens, found.first - 1))) continue;
    senses.set(food, denial);
    for (const [other, sense] of inLists ? restOfDenial(sentence, food) : [])
      if (!senses.has(other)) senses.set(other, sense);
  }
  return senses;
}

/** A food in scare quotes, or one that gives only its flavour, may well be an imitation. */
function isInNameOnly({ text, tokens }: Sentence, { first, last }: Mention): boolean {
  const [start = 0, end = 0] = [tokens[first]?.start, tokens[last]?.end];
  const isQuoted = /["“«]/.test(text.charAt(start - 1)) && /["”»]/.test(text.charAt(end));
  return isQuoted || (!!tokens[last + 1]?.joined && /^flavou?r/.test(keyAt(tokens, last + 1)));
}

/** "Curry paste (some brands have shrimp)": talk in brackets, with no amount of its own. */
function isInRemark({ text, tokens }: Sentence, { first }: Mention): boolean {
  const start = tokens[first]?.start ?? 0;
  const [, before] =
    /\(([^()]*)$/.exec(text.slice(Math.max(0, start - LONGEST_REMARK), start)) ?? [];
  return (
    !!before &&
    before.trim().split(' ').length >= REACH &&
    !/\d|\b(?:or|with|plus|and|such|like|e\.?g)\b/i.test(before)
  );
}

/** What an ingredient line says of each food: "seeds (instead of nuts)" names the nuts to rule them out. */
export function sensesInLine(
  text: string,
  tokens: readonly Token[],
  foods: readonly Mention[],
): Sense[] {
  const line = { text, tokens, foods };
  // A line is a list of what to use, so "yogurt without sugar, walnuts" denies only the sugar.
  const denied = denials(line, findCues(tokens), false);
  return foods.map(
    (food, at) =>
      denied.get(food) ??
      (isInNameOnly(line, food) || (at > 0 && isInRemark(line, food)) ? 'suggested' : 'used'),
  );
}

/** What one sentence of a step, title or description says of each food that it names. */
export function sensesOf(
  text: string,
  tokens: readonly Token[],
  foods: readonly Mention[],
): Sense[] {
  // "No gluten, dairy or nuts" is one list, although only the last is a food.
  const groups = tokens.flatMap(({ word }, at) =>
    FOOD_CLASSES.has(word.key) && !foods.some(({ first, last }) => first <= at && at <= last)
      ? { id: word.key, first: at, last: at }
      : [],
  );
  const sentence = { text, tokens, foods: [...foods, ...groups].sort((a, b) => a.first - b.first) };
  const cues = findCues(tokens);
  const denied = denials(sentence, cues, true);
  const accompaniments = startOfAccompaniments(sentence, cues);
  const suggests = cues.some(({ cue }) => cue === 'suggests');
  const garnishes = cues.filter(({ cue }) => cue === 'garnishes');
  const isServedOnTop = garnishes.some(
    ({ last }) => last === accompaniments || last === accompaniments - 1,
  );
  return foods.map((food) => {
    const denial = denied.get(food);
    if (denial) return denial;
    if (food.first <= accompaniments || isServedOnTop)
      return suggests || isInNameOnly(sentence, food) ? 'suggested' : 'used';
    const isGarnish = garnishes.some(
      ({ first, last }) => first - food.last <= 2 && food.first - last <= REACH,
    );
    // Nuts are nobody's side dish.
    return isGarnish || foodById(food.id)?.group === 'nuts' ? 'suggested' : 'beside';
  });
}
