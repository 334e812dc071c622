import type { Language } from '../language';
import { findMentions } from './mentions';
import { claimsByFood, findQualifiers } from './qualifiers';
import { qualified, type LineFood } from './read-line';
import { withLongWordsMended } from './respell';
import { sensesOf, type Sense } from './sense';
import { keyAt, singulars, tokenise } from './tokens';
import { ADDING, DEFINITE, LINKS, WITH } from './words';

/** A food that running text names, with what the text says of it. */
export type ProseFood = LineFood & {
  sense: Sense;
  /** Its name's words, folded and in the singular. */
  words: string[];
  /** The sentence that names it, as written. */
  sentence: string;
  /** "The cake", which points back at something, and not "some cake". */
  definite: boolean;
  /** "Add granola" or "top with granola", which asks for a thing, and not "the granola". */
  introduced: boolean;
  /** No "with" or "and" comes before it in its sentence. */
  inFirstPhrase: boolean;
  /** The words on either side, folded. Empty where punctuation or a link stands. */
  before: string;
  after: string;
};

/** How many words may lie between "add" and its food. */
const REACH = 4;
const SENTENCE = /[^.!?;؟؛\n]+(?:[.](?=\S)[^.!?;؟؛\n]*)*[.!?؟]*/g;

function readSentence(sentence: string, language?: Language | null): ProseFood[] {
  const tokens = withLongWordsMended(tokenise(sentence));
  const { foods } = findMentions(sentence, tokens, language);
  if (foods.length === 0) return [];
  const qualifiers = findQualifiers(tokens);
  const claims = qualifiers.length > 0 ? claimsByFood(sentence, tokens, foods, qualifiers) : null;
  const senses = sensesOf(sentence, tokens, foods);
  const firstLink = tokens.findIndex(({ word }) => LINKS.has(word.key) || word.linked);
  const neighbour = (at: number, joinedAt: number): string =>
    tokens[joinedAt]?.joined && !LINKS.has(keyAt(tokens, at)) ? keyAt(tokens, at) : '';
  return foods.map((food, at) => {
    const { id, first, last } = food;
    const isQualifier = qualifiers.some((span) => span.first <= first && last <= span.last);
    return {
      ...qualified(id, claims?.get(food)),
      sense: isQualifier ? 'absent' : (senses[at] ?? 'used'),
      words: singulars(tokens.slice(first, last + 1)),
      sentence,
      definite:
        [1, 2].some((back) => DEFINITE.has(keyAt(tokens, first - back))) ||
        sentence.startsWith('ال', tokens[first]?.start),
      introduced: tokens
        .slice(Math.max(0, first - REACH), first)
        .some(({ word }) => WITH.has(word.key) || ADDING.has(word.key)),
      inFirstPhrase: firstLink <= 0 || first < firstLink,
      before: neighbour(first - 1, first),
      after: neighbour(last + 1, last + 1),
    };
  });
}

/** The foods that a step, title, caption or description names. */
export function readProseFoods(text: string, language?: Language | null): ProseFood[] {
  return (text.match(SENTENCE) ?? []).flatMap((sentence) =>
    readSentence(sentence.trim(), language),
  );
}
