import { stemmer } from '@orama/stemmers/english';
import { indexedWords, meaningfulWords } from '../search/words';
import type { Digest } from './digest';

const ASKING_WORDS = new Set(
  indexedWords(`is it this that these them do does did you your we could would should will be are was if
  any anyone use instead ok okay please thanks hi there which when why where have has just also so
  que se puede puedo es esto esta este lo usar vez lugar hola gracias cual si mi tu
  est ce on peut peux je il ca cette vous utiliser place bonjour merci quel quelle
  هل يمكن يمكنني ممكن ما ماذا كيف هذا هذه بدل بدلا استخدام أن لو شكرا`),
);

/** Cutting a stem short also joins most Spanish and French forms of a word. */
const STEM_LENGTH = 5;
const LEAST_LIKENESS = 0.4;

function subjectsOf(text: string): Set<string> {
  const telling = meaningfulWords(text).filter((word) => !ASKING_WORDS.has(word));
  return new Set(telling.map((word) => stemmer(word).slice(0, STEM_LENGTH)));
}

/** The answered questions that share most of their subject with this one, the closest first. */
export function similarQuestions(digests: readonly Digest[], question: string): Digest[] {
  const asked = subjectsOf(question);
  return digests
    .filter(({ isAnswered }) => isAnswered)
    .map((digest) => {
      const subjects = subjectsOf(digest.words);
      const shared = [...asked].filter((subject) => subjects.has(subject)).length;
      return { digest, likeness: shared && shared / Math.sqrt(asked.size * subjects.size) };
    })
    .filter(({ likeness }) => likeness >= LEAST_LIKENESS)
    .sort((first, second) => second.likeness - first.likeness)
    .map(({ digest }) => digest);
}
