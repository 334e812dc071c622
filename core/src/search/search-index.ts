import { Columns } from './columns';
import { isCurrentDocument, type DocumentKind, type SearchDocument } from './document';
import { SortedTerms } from './sorted';
import { Spellings } from '../text/spellings';
import { TermTable } from './term-table';
import { PLACE_BITS, SIGN, wordOf } from './terms';

const NO_POSTINGS = new Int32Array();

/**
 * Lists, for each term, where it stands: a posting is a document's slot and a place in one integer.
 * A caller may extend the documents with whatever its `allowed` predicate needs.
 */
export class SearchIndex<Document extends SearchDocument = SearchDocument> {
  readonly columns = new Columns();
  /** How often it has gained or lost a term. */
  termChanges = 0;
  private readonly documents: (Document | undefined)[] = [];
  private readonly freeSlots: number[] = [];
  private readonly slotsById: Record<DocumentKind, Map<string, number>> = {
    video: new Map(),
    recipe: new Map(),
    creator: new Map(),
  };
  private readonly terms = new TermTable();
  private readonly sortedTerms = new SortedTerms();
  private readonly spellings = new Spellings();

  constructor(documents: Iterable<Document> = []) {
    for (const document of documents) this.put(document);
  }

  get size(): number {
    return this.documents.length - this.freeSlots.length;
  }

  /** The documents by slot, with gaps where some were removed. */
  get slots(): readonly (Document | undefined)[] {
    return this.documents;
  }

  get(kind: DocumentKind, id: string): Document | undefined {
    const slot = this.slotOf(kind, id);
    return slot === undefined ? undefined : this.documents[slot];
  }

  slotOf(kind: DocumentKind, id: string): number | undefined {
    return this.slotsById[kind].get(id);
  }

  /** Adds the document, or replaces the one of its kind and id. */
  put(document: Document): void {
    if (!isCurrentDocument(document)) {
      throw new Error(`Search document ${document.id} has version ${document.v}: make it again.`);
    }
    const known = this.slotOf(document.kind, document.id);
    if (known !== undefined && this.documents[known]?.terms === document.terms) {
      this.documents[known] = document;
      this.columns.set(known, document);
      return;
    }
    this.remove(document.kind, document.id);
    const slot = this.freeSlots.pop() ?? this.documents.length;
    this.documents[slot] = document;
    this.columns.set(slot, document);
    this.slotsById[document.kind].set(document.id, slot);
    this.terms.forEachIn(document.terms, (list, place) => {
      if (list.length === 0) this.noteTerm('add', list.term);
      list.add((slot << PLACE_BITS) | place);
    });
  }

  remove(kind: DocumentKind, id: string): void {
    const slot = this.slotOf(kind, id);
    const document = this.get(kind, id);
    if (slot === undefined || !document) return;
    this.terms.forEachIn(document.terms, (list, place) => {
      list.remove((slot << PLACE_BITS) | place);
      if (list.length > 0) return;
      this.terms.delete(list.term);
      this.noteTerm('delete', list.term);
    });
    this.documents[slot] = undefined;
    this.columns.clear(slot);
    this.slotsById[kind].delete(id);
    this.freeSlots.push(slot);
  }

  /** In ascending order. */
  postings(term: string): Int32Array {
    return this.terms.get(term)?.values ?? NO_POSTINGS;
  }

  has(term: string): boolean {
    return this.terms.get(term) !== undefined;
  }

  /** Those of the terms that it has, as its own strings, which it looks up fastest. */
  held(terms: readonly string[]): string[] {
    const held: string[] = [];
    for (const term of terms) {
      const list = this.terms.get(term);
      if (list) held.push(list.term);
    }
    return held;
  }

  termsStarting(prefix: string): string[] {
    return this.sortedTerms.starting(prefix);
  }

  /** Words of posts and of profiles alike. */
  wordsNear(word: string, slips: number): string[] {
    return this.spellings.near(word, slips);
  }

  private noteTerm(change: 'add' | 'delete', term: string): void {
    if (term.startsWith(SIGN.fullTitle)) return;
    this.termChanges += 1;
    this.sortedTerms[change](term);
    const word = wordOf(term);
    if (word) this.spellings[change](word);
  }
}
