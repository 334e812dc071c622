import type { SearchDocument } from './document';
import type { SearchIndex } from './search-index';
import { firstAtLeast } from './sorted';
import { PLACE_BITS } from './terms';

/** Fits a place that holds at least one term of every list. */
export type Pattern = readonly (readonly string[])[];

export type Allowed<Document> = (document: Document) => boolean;

/** An index as one viewer may see it. */
export type Scope<Document extends SearchDocument> = {
  index: SearchIndex<Document>;
  allowed: Allowed<Document>;
};

export function fits(pattern: Pattern, terms: readonly string[]): boolean {
  return pattern.length > 0 && pattern.every((any) => any.some((term) => terms.includes(term)));
}

function sizeOf(lists: readonly Int32Array[]): number {
  let size = 0;
  for (const list of lists) size += list.length;
  return size;
}

/** The places that the pattern fits, as lists that may overlap. */
export function postingsOf(index: SearchIndex, pattern: Pattern): Int32Array[] {
  const parts: Int32Array[][] = [];
  for (const any of pattern) {
    const lists: Int32Array[] = [];
    for (const term of any) {
      const list = index.postings(term);
      if (list.length > 0) lists.push(list);
    }
    if (lists.length === 0 || pattern.length === 1) return lists;
    parts.push(lists);
  }
  const [rarest = [], ...others] = parts.sort((first, second) => sizeOf(first) - sizeOf(second));
  const isInOthers = (posting: number): boolean =>
    others.every((lists) => lists.some((list) => list[firstAtLeast(list, posting)] === posting));
  return rarest.map((list) => list.filter(isInOthers));
}

/** Up to `most` allowed documents that the pattern fits. */
export function witnessesOf<Document extends SearchDocument>(
  { index, allowed }: Scope<Document>,
  pattern: Pattern,
  most = 1,
): Document[] {
  const found = new Set<Document>();
  for (const postings of postingsOf(index, pattern)) {
    for (const posting of postings) {
      const document = index.slots[posting >> PLACE_BITS];
      if (document && allowed(document) && found.add(document).size >= most) return [...found];
    }
  }
  return [...found];
}
