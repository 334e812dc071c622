import { firstAtLeast } from './sorted';

const FIRST_ROOM = 2;
const GROWTH = 1.5;

/** Ascending integers, at four bytes each and out of the garbage collector's way. */
export class PostingList {
  length = 0;
  /** No value is above it. Kept here, since reading the last value is a cache miss. */
  private ceiling = -1;
  private room = new Int32Array(FIRST_ROOM);
  private view: Int32Array | null = null;

  constructor(readonly term: string) {}

  /** A view, which is void once the list changes. */
  get values(): Int32Array {
    return (this.view ??= this.room.subarray(0, this.length));
  }

  add(posting: number): void {
    if (this.length === this.room.length) {
      const larger = new Int32Array(Math.ceil(this.length * GROWTH) + FIRST_ROOM);
      larger.set(this.room);
      this.room = larger;
    }
    const at = posting > this.ceiling ? this.length : firstAtLeast(this.room, posting, this.length);
    if (at < this.length) this.room.copyWithin(at + 1, at, this.length);
    this.ceiling = Math.max(this.ceiling, posting);
    this.room[at] = posting;
    this.length += 1;
    this.view = null;
  }

  remove(posting: number): void {
    const at = firstAtLeast(this.room, posting, this.length);
    this.room.copyWithin(at, at + 1, this.length);
    this.length -= 1;
    this.view = null;
  }
}
