import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Draft } from './draft';
import { oneLine } from './plain-text';

// Fingerprints are stored: a change to what goes into them makes old imports look new.
const PREFIX = 'import1-';

function digest(parts: readonly string[]): string {
  const text = parts.map(oneLine).filter(Boolean).join('\n').normalize('NFC').toLowerCase();
  return PREFIX + bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 16));
}

/** The same for the same title, ingredients and steps, whatever their spacing, rating or photo. */
export function fingerprintOfDraft(draft: Draft): string {
  const lines = [...draft.ingredients, ...draft.steps].map(({ text }) => text);
  // A bookmark or a photographed card has no ingredients to tell it from another of its title.
  const others =
    draft.ingredients.length > 0 ? [] : [draft.identifier, draft.url, draft.description];
  return digest([draft.title, ...lines, ...others, draft.twinKey ?? '']);
}

export function fingerprintOfId(recipeId: string): string {
  return digest([bytesToHex(utf8ToBytes(recipeId))]);
}
