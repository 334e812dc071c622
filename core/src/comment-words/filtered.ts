import { isUnspaced, phraseKey } from '../search/words';
import { fold } from '../text';

/** Whole words and phrases match, whatever their case and accents: "ham" is not in "shame". */
export function hasFilteredWord(text: string, filteredWords: readonly string[]): boolean {
  const folded = fold(text);
  const words = `_${phraseKey(text)}_`;
  return filteredWords.some((filtered) => {
    const phrase = phraseKey(filtered);
    if (phrase !== '' && !isUnspaced(phrase)) return words.includes(`_${phrase}_`);
    // Emoji, and scripts without spaces, have no edges to their words.
    return fold(filtered) !== '' && folded.includes(fold(filtered));
  });
}
