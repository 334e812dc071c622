import { IN, type LanguageSet } from './language-set';
import { foodNameTree, isFood } from './lexicon';
import type { Mention } from './neighbours';
import { longestPhrase } from './phrase-tree';
import { foodTraits, isKindOf } from './relations';
import { gapBefore, keyAt, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { OF, OR } from './words';

const LONGEST_ALTERNATIVE = 3;

function nameOf(words: Token[], languages: LanguageSet): FoodId | undefined {
  const match = longestPhrase(
    foodNameTree(),
    words.map(({ word }) => ({ word, joined: true })),
    0,
  );
  if (match?.last !== words.length - 1) return undefined;
  return match.entries.find((name) => name.language & languages && isFood(name.id))?.id;
}

const isUnbroken = (words: Token[]): boolean => words.every((word, at) => at === 0 || word.joined);

/** The words that end at `last`, completed by the end of a later name: "chicken" + "stock". */
function withEndOf(tokens: readonly Token[], name: Mention, last: number): Mention | null {
  // A plural stands alone: "peanuts or sesame oil" offers no peanut oil.
  if ((tokens[last]?.word.forms.length ?? 0) > 1) return null;
  for (let first = Math.max(0, last - 1); first <= last; first++) {
    const own = tokens.slice(first, last + 1);
    for (let from = name.first + 1; from <= name.last && isUnbroken(own); from++) {
      const id = nameOf([...own, ...tokens.slice(from, name.last + 1)], IN.en);
      if (id) return { id, first, last };
    }
  }
  return null;
}

/** The words from `first`, completed by the start of an earlier name: "caldo" + "de verduras". */
function withStartOf(tokens: readonly Token[], name: Mention, first: number): Mention | null {
  for (let last = Math.min(first + LONGEST_ALTERNATIVE, tokens.length - 1); last >= first; last--) {
    const own = tokens.slice(first, last + 1);
    for (let to = name.last; to > name.first && isUnbroken(own); to--) {
      const id = nameOf([...tokens.slice(name.first, to), ...own], ~IN.en);
      if (id) return { id, first: OF.has(keyAt(tokens, first)) ? first + 1 : first, last };
    }
  }
  return null;
}

function alternativesTo(text: string, tokens: readonly Token[], name: Mention): Mention[] {
  const found: Mention[] = [];
  const link = keyAt(tokens, name.first - 1);
  // After "and", only a word that is no food shares: "red and green peppers".
  const linked = link === 'or' || (link === 'and' && tokens[name.first - 2]?.word.harmlessIn);
  if (linked || (!tokens[name.first]?.joined && gapBefore(text, tokens, name.first) === '/')) {
    let other = withEndOf(tokens, name, name.first - (linked ? 2 : 1));
    while (other) {
      found.push(other);
      const listed = /^[,/]$/.test(gapBefore(text, tokens, other.first));
      other = listed ? withEndOf(tokens, name, other.first - 1) : null;
    }
  }
  const after = OR.has(keyAt(tokens, name.last + 1)) && withStartOf(tokens, name, name.last + 2);
  return after ? [...found, after] : found;
}

/** A guess may not cut into a name, nor hide an allergen, though "oyster or…mushrooms" is plain. */
function mayReplace(tokens: readonly Token[], guess: Mention, named: Mention): boolean {
  const hidden = foodTraits(named.id).certain & ~foodTraits(guess.id).certain;
  const inside = named.first >= guess.first && named.last <= guess.last;
  const isEnglish = ((tokens[named.first]?.word.knownIn ?? 0) & IN.en) !== 0;
  return inside && (!hidden || (isEnglish && isKindOf(guess.id, 'mushroom')));
}

/** Completes names that share a word: "chicken or vegetable stock" names two stocks. */
export function completeAlternatives(
  text: string,
  tokens: readonly Token[],
  mentions: Mention[],
): Mention[] {
  const guesses: Mention[] = [];
  for (const name of mentions) {
    if (name.last > name.first)
      for (const guess of alternativesTo(text, tokens, name)) guesses.push(guess);
  }
  if (guesses.length === 0) return mentions;

  const owners = new Array<Mention | null>(tokens.length).fill(null);
  for (const mention of [...mentions, ...guesses]) {
    const taken = owners.slice(mention.first, mention.last + 1);
    if (taken.every((owner) => !owner || mayReplace(tokens, mention, owner)))
      owners.fill(mention, mention.first, mention.last + 1);
  }
  return [...new Set(owners)].filter((owner) => owner !== null);
}
