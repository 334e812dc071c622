import type { Language } from '../language';
import { chooseName, languageJudge, type LanguageJudge } from './choose-name';
import { IN } from './language-set';
import { foodNameTree, isFood } from './lexicon';
import { settleNeighbours, type Mention } from './neighbours';
import { longestPhrase } from './phrase-tree';
import { foodTraits } from './relations';
import { completeAlternatives } from './shared-words';
import type { Token } from './tokens';

function nameAt(tokens: readonly Token[], first: number, judge: LanguageJudge): Mention | null {
  const match = longestPhrase(foodNameTree(), tokens, first);
  const id = match && chooseName(match.entries, tokens, { first, last: match.last }, judge);
  return id ? { id, first, last: match.last } : null;
}

/** English names end in their noun: "brown rice flour" is rice flour, not brown rice and flour. */
function withoutAdjective(tokens: readonly Token[], name: Mention, judge: LanguageJudge): Mention {
  const startsHarmlessly = (tokens[name.first]?.word.harmlessIn ?? 0) & IN.en;
  if (name.first === name.last || !startsHarmlessly) return name;
  const later = nameAt(tokens, name.first + 1, judge);
  if (!later || later.last <= name.last || !isFood(later.id)) return name;
  return foodTraits(name.id).certain & ~foodTraits(later.id).certain ? name : later;
}

/** The foods that a text names, and the idioms and tools that only seem to name one. */
export function findMentions(
  text: string,
  tokens: readonly Token[],
  language?: Language | null,
): { foods: Mention[]; idioms: Mention[] } {
  const judge = languageJudge(tokens, language);
  const names: Mention[] = [];
  const idioms: Mention[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const longest = nameAt(tokens, first, judge);
    if (!longest) continue;
    const name = withoutAdjective(tokens, longest, judge);
    (isFood(name.id) ? names : idioms).push(name);
    first = name.last;
  }
  const foods = completeAlternatives(text, tokens, settleNeighbours(text, tokens, names));
  return { foods, idioms };
}
