import type { SearchDocument } from './document';

export const IN_GROUP = { recipes: 1, videos: 2 } as const;
export const NO_INGREDIENTS = -1;
const NO_TIME = 2 ** 30;

/** Shared among a title's words, so that of two titles with a word the shorter comes first. */
const TITLE_SHARE = 600;
const FIRST_ROOM = 64;

function doubled(column: Int32Array): Int32Array {
  const larger = new Int32Array(2 * column.length);
  larger.set(column);
  return larger;
}

/**
 * The numbers that ranking reads, by slot. Following a pointer to each candidate's document costs
 * more than all the rest of a large search.
 */
export class Columns {
  /** The sum of its `IN_GROUP` bits: 0 for a creator or an empty slot. */
  groups: Int32Array = new Int32Array(FIRST_ROOM);
  titleShare: Int32Array = new Int32Array(FIRST_ROOM);
  needs: Int32Array = new Int32Array(FIRST_ROOM);
  minutes: Int32Array = new Int32Array(FIRST_ROOM);
  popularity: Int32Array = new Int32Array(FIRST_ROOM);
  /** In steps of a doubling, so that a save between two pages seldom moves a result. */
  roughPopularity: Int32Array = new Int32Array(FIRST_ROOM);
  readonly createdAt: number[] = [];

  set(slot: number, document: SearchDocument): void {
    if (slot === this.groups.length) this.grow();
    const { kind, filmed } = document;
    this.groups[slot] =
      (kind === 'recipe' ? IN_GROUP.recipes : 0) +
      (kind === 'video' || filmed ? IN_GROUP.videos : 0);
    this.titleShare[slot] = Math.round(TITLE_SHARE / (document.titleWords || 1));
    this.needs[slot] = document.needs ?? NO_INGREDIENTS;
    this.minutes[slot] = document.minutes ?? NO_TIME;
    this.popularity[slot] = document.popularity;
    this.roughPopularity[slot] = 32 - Math.clz32(document.popularity);
    this.createdAt[slot] = document.createdAt;
  }

  clear(slot: number): void {
    this.groups[slot] = 0;
  }

  private grow(): void {
    this.groups = doubled(this.groups);
    this.titleShare = doubled(this.titleShare);
    this.needs = doubled(this.needs);
    this.minutes = doubled(this.minutes);
    this.popularity = doubled(this.popularity);
    this.roughPopularity = doubled(this.roughPopularity);
  }
}
