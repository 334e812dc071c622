import { IN_ANY, type LanguageSet } from './language-set';
import type { WordForm } from './word-forms';

/** Phrases by their words, so that the longest one at a place is found in one walk. */
export type PhraseTree<Entry> = { entries?: Entry[]; next?: Map<string, PhraseTree<Entry>> };

export type PhraseMatch<Entry> = {
  /** The index of the phrase's last word. */
  last: number;
  /** Phrases that match as typed come before those that match as plurals. */
  entries: Entry[];
};

type Step = { word: { forms: WordForm[] }; joined: boolean };

export function addPhrase<Entry>(tree: PhraseTree<Entry>, keys: string[], entry: Entry): void {
  let node = tree;
  for (const key of keys) {
    node.next ??= new Map();
    let child = node.next.get(key);
    if (!child) node.next.set(key, (child = { entries: undefined, next: undefined }));
    node = child;
  }
  (node.entries ??= []).push(entry);
}

/** The longest phrase that starts at a word and crosses no punctuation. */
export function longestPhrase<Entry extends { language: LanguageSet }>(
  tree: PhraseTree<Entry>,
  steps: readonly Step[],
  index: number,
  allowed: LanguageSet = IN_ANY,
): PhraseMatch<Entry> | null {
  let best: PhraseMatch<Entry> | null = null;
  for (const form of steps[index]?.word.forms ?? []) {
    const node = tree.next?.get(form.key);
    if (!node) continue;
    const languages = allowed & form.languages;
    let match =
      node.next && steps[index + 1]?.joined
        ? longestPhrase(node, steps, index + 1, languages)
        : null;
    if (!match && node.entries) {
      const entries =
        languages === IN_ANY
          ? node.entries
          : node.entries.filter((entry) => entry.language & languages);
      if (entries.length > 0) match = { last: index, entries };
    }
    if (!match) continue;
    if (!best || match.last > best.last) best = match;
    else if (match.last === best.last) best.entries = [...best.entries, ...match.entries];
  }
  return best;
}
