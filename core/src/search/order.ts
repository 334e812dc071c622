import { Refusal } from '../contract';
import type { SearchDocument } from './document';
import type { SearchIndex } from './search-index';

/**
 * A number for each candidate, or, from a column, for each slot. Lower comes first, once it is
 * multiplied by `sign`.
 */
export type SortKey = { sign: 1 | -1 } & (
  { isColumn: false; values: Int32Array } | { isColumn: true; values: ArrayLike<number> }
);

/** The last at or before `from` that is no worse than the bound. Most of a ranking is spent here. */
function lastWithin(values: Int32Array, sign: number, bound: number, from: number): number {
  let at = from;
  while (at >= 0 && Math.imul(sign, (values[at] ?? 0) - bound) > 0) at -= 1;
  return at;
}

/** A place in an order. The id settles ties, so no two documents share one. */
type Position = { keys: number[]; id: string };

/** Candidates in the order of some keys. A candidate is known by where it stands in `slots`. */
export class Order<Document extends SearchDocument> {
  constructor(
    private readonly index: SearchIndex<Document>,
    private readonly slots: Int32Array,
    private readonly keys: SortKey[],
    private readonly accepts: (at: number) => boolean = () => true,
  ) {}

  /** The first `count` that come after the cursor, without sorting them all. */
  first(count: number, cursor: string | null = null): { document: Document; keys: number[] }[] {
    const after = cursor === null ? null : this.positionOf(cursor);
    const kept = this.best(count, after);
    return this.documentsAt(kept).map((document, rank) => ({
      document,
      keys: this.keys.map((key) => this.keyOf(key, kept[rank] ?? 0)),
    }));
  }

  all(): Document[] {
    const accepted = [...this.slots.keys()].filter((at) => this.accepts(at));
    return this.documentsAt(accepted.sort((first, second) => this.compare(first, second)));
  }

  private best(count: number, after: Position | null): number[] {
    const [leading] = this.keys;
    const kept: number[] = [];
    // Backwards: later slots are mostly newer, so those that follow seldom displace them.
    for (let at = this.slots.length - 1; at >= 0; at -= 1) {
      if (kept.length === count) {
        const worst = kept[count - 1] ?? 0;
        if (leading?.isColumn === false) {
          at = lastWithin(leading.values, leading.sign, leading.values[worst] ?? 0, at);
        }
        if (at < 0 || this.compare(at, worst) > 0) continue;
      }
      if ((after && !this.isAfter(at, after)) || !this.accepts(at)) continue;
      kept.splice(this.rankAmong(kept, at), 0, at);
      if (kept.length > count) kept.pop();
    }
    return kept;
  }

  private rankAmong(ranked: number[], at: number): number {
    let low = 0;
    let high = ranked.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.compare(ranked[middle] ?? 0, at) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private documentsAt(candidates: number[]): Document[] {
    return candidates.map((at) => this.documentAt(at)).filter((one) => one !== undefined);
  }

  private documentAt(at: number): Document | undefined {
    return this.index.slots[this.slots[at] ?? 0];
  }

  private keyOf({ values, isColumn }: SortKey, at: number): number {
    return values[isColumn ? (this.slots[at] ?? 0) : at] ?? 0;
  }

  private compare(first: number, second: number): number {
    const { keys, slots } = this;
    const firstSlot = slots[first] ?? 0;
    const secondSlot = slots[second] ?? 0;
    for (let rank = 0; rank < keys.length; rank += 1) {
      const { values, isColumn, sign } = keys[rank] as SortKey;
      const difference =
        (values[isColumn ? firstSlot : first] ?? 0) - (values[isColumn ? secondSlot : second] ?? 0);
      if (difference !== 0) return difference > 0 ? sign : -sign;
    }
    return (this.documentAt(first)?.id ?? '') < (this.documentAt(second)?.id ?? '') ? -1 : 1;
  }

  private isAfter(at: number, position: Position): boolean {
    let rank = 0;
    for (const key of this.keys) {
      const difference = this.keyOf(key, at) - (position.keys[rank++] ?? 0);
      if (difference !== 0) return key.sign * difference > 0;
    }
    return (this.documentAt(at)?.id ?? '') > position.id;
  }

  private positionOf(cursor: string): Position {
    const [, numbers, id = ''] = /^([^/]+)\/(.+)$/.exec(cursor) ?? [];
    const keys = numbers?.split(',').map(Number) ?? [];
    if (keys.length === this.keys.length && keys.every(Number.isFinite)) return { keys, id };
    throw new Refusal('invalid-input');
  }
}

export function cursorAt({ keys, id }: Position): string {
  return `${keys.join(',')}/${id}`;
}
