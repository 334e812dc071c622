import type { SearchDocument } from './document';
import { PLACE, SIGN, unpackTerms, unsigned } from './terms';
import { hashtagKey } from './words';

/** Folded, as the index keeps them. */
export function hashtagsOf(document: SearchDocument): string[] {
  return unsigned(SIGN.hashtag, unpackTerms(document.terms)[PLACE.facts] ?? []);
}

export function hashtagAsWritten(key: string, written: readonly string[]): string {
  return written.find((hashtag) => hashtagKey(hashtag) === key) ?? key;
}
