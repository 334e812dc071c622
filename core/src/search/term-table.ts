import { PostingList } from './posting-list';

const SPACE = ' '.charCodeAt(0);
const BAR = '|'.charCodeAt(0);
const RECENT_BITS = 17;

/** Each term's postings. */
export class TermTable {
  private readonly lists = new Map<string, PostingList>();
  /**
   * The list last met under each hash. A large index is built from ten million terms, nearly all
   * repeats, and cutting each out of its text to look it up would take most of a cold start.
   */
  private readonly recent = new Array<PostingList | null>(1 << RECENT_BITS).fill(null);

  get(term: string): PostingList | undefined {
    return this.lists.get(term);
  }

  /** Only for a list that has become empty. */
  delete(term: string): void {
    this.lists.delete(term);
  }

  /** Visits the list of each term that `packTerms` packed. A new term gets an empty one. */
  forEachIn(packed: string, visit: (list: PostingList, place: number) => void): void {
    let place = 0;
    for (let start = 0; start < packed.length;) {
      let end = start;
      let hash = 0;
      let code = 0;
      for (; end < packed.length; end += 1) {
        code = packed.charCodeAt(end);
        if (code === SPACE || code === BAR) break;
        hash = Math.imul(hash ^ code, 0x9e3779b1);
      }
      if (end > start) visit(this.listAt(packed, start, end, hash >>> (32 - RECENT_BITS)), place);
      if (code === BAR) place += 1;
      start = end + 1;
    }
  }

  private listAt(packed: string, start: number, end: number, hash: number): PostingList {
    const last = this.recent[hash];
    if (last?.length && last.term.length === end - start && packed.startsWith(last.term, start)) {
      return last;
    }
    const term = packed.slice(start, end);
    const list = this.lists.get(term) ?? new PostingList(term);
    if (list.length === 0) this.lists.set(term, list);
    this.recent[hash] = list;
    return list;
  }
}
