/** A set of lookup keys, so the words are written as `fold` leaves them. */
export function wordSet(words: string, ...more: ReadonlySet<string>[]): ReadonlySet<string> {
  return new Set([...words.trim().split(/\s+/), ...more.flatMap((set) => [...set])]);
}

/** Whether a word starts with an Arabic letter. */
export function isArabic(word: string): boolean {
  const first = word.charCodeAt(0);
  return first >= 0x620 && first <= 0x6ff;
}
