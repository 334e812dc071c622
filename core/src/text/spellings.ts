/** A slip is a letter added, left out or changed, or two that are swapped. */
function isWithin(slips: number, first: string, second: string, from = 0, to = 0): boolean {
  while (from < first.length && first[from] === second[to]) {
    from += 1;
    to += 1;
  }
  if (from >= first.length || to >= second.length) {
    return Math.max(first.length - from, second.length - to) <= slips;
  }
  if (slips === 0) return false;
  const isSwap = first[from] === second[to + 1] && first[from + 1] === second[to];
  return (
    isWithin(slips - 1, first, second, from + 1, to + 1) ||
    isWithin(slips - 1, first, second, from + 1, to) ||
    isWithin(slips - 1, first, second, from, to + 1) ||
    (isSwap && isWithin(slips - 1, first, second, from + 2, to + 2))
  );
}

/** A bit for each letter. A slip sets one and clears one at most, which rules most words out. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

function hasAtMost(count: number, bits: number): boolean {
  for (let cleared = 0; cleared < count; cleared += 1) bits &= bits - 1;
  return bits === 0;
}

/** One slip leaves a word's first or last two letters in place, so it is shelved under both. */
function shelfKeys(word: string, length = word.length): number[] {
  const keyAt = (at: number): number =>
    ((word.charCodeAt(at) & 0xfff) << 18) | ((word.charCodeAt(at + 1) & 0xfff) << 6) | length;
  return [keyAt(0), -keyAt(word.length - 2)];
}

type Shelf = { words: string[]; letters: number[] };

/** Words that can be found by a near spelling. */
export class Spellings {
  private readonly shelves = new Map<number, Shelf>();

  constructor(words: Iterable<string> = []) {
    for (const word of words) this.add(word);
  }

  /** A word that was added twice stays until it has been deleted twice. */
  add(word: string): void {
    for (const key of shelfKeys(word)) {
      const shelf = this.shelves.get(key) ?? { words: [], letters: [] };
      shelf.words.push(word);
      shelf.letters.push(lettersOf(word));
      this.shelves.set(key, shelf);
    }
  }

  delete(word: string): void {
    for (const key of shelfKeys(word)) {
      const shelf = this.shelves.get(key);
      const at = shelf?.words.indexOf(word) ?? -1;
      if (!shelf || at < 0) continue;
      shelf.words.splice(at, 1);
      shelf.letters.splice(at, 1);
    }
  }

  /** For a word of four letters or more, those within so many slips that start or end as it does. */
  near(word: string, slips: number): string[] {
    const typed = lettersOf(word);
    const found: string[] = [];
    // The one slip that changes both ends is a swap in the middle of four letters.
    const keys = word.length === 4 ? shelfKeys(word.charAt(0) + word.charAt(2), 4) : [];
    for (let length = word.length - slips; length <= word.length + slips; length += 1) {
      keys.push(...shelfKeys(word, length));
    }
    for (const key of keys) {
      const shelf = this.shelves.get(key);
      for (let at = 0; shelf && at < shelf.letters.length; at += 1) {
        const letters = shelf.letters[at] ?? 0;
        if (!hasAtMost(slips, letters & ~typed) || !hasAtMost(slips, typed & ~letters)) continue;
        const other = shelf.words[at] ?? '';
        if (isWithin(slips, word, other) && !found.includes(other)) found.push(other);
      }
    }
    return found;
  }
}
