import type { Clause, Option } from './clauses';
import { postingsOf, sizeOf, type Pattern } from './pattern';
import { scratch } from './scratch';
import type { SearchIndex } from './search-index';
import { LAST_PLACE, PLACE, PLACE_BITS } from './terms';

/** A pattern, and the places in which it counts: all of them unless `where` is given. */
export type Condition = { pattern: Pattern; where?: (place: number, slot: number) => boolean };

const PLACE_WEIGHTS = new Uint16Array(LAST_PLACE + 1).fill(300, PLACE.ingredient);
PLACE_WEIGHTS[PLACE.title] = 1000;
PLACE_WEIGHTS[PLACE.tags] = 450;
PLACE_WEIGHTS[PLACE.creator] = 400;
PLACE_WEIGHTS[PLACE.notes] = 250;
PLACE_WEIGHTS[PLACE.description] = 200;

const freshScores = scratch(Int32Array);
const freshSurvivors = scratch(Int32Array);
const freshMet = scratch(Int16Array);
const freshClauseScores = scratch(Int16Array);

/** `scores` is in step with `slots`, or null if there were no words to score. */
export type Sifted = { slots: Int32Array; scores: Int32Array | null };

/**
 * Narrows an index's slots, one requirement after another. A score depends on its own document
 * alone: with collection statistics, hidden documents would sway the order and every write would
 * move the cursors. Sieves share their memory, so making one voids the last.
 */
export class Sieve {
  private scores: Int32Array | null = null;
  /** How many requirements each slot has met; those that met all so far are still in. */
  private readonly met: Int16Array;
  private requirements = 0;
  /** Its first `survivorCount` are the slots that met the latest requirement. */
  private readonly survivors: Int32Array;
  private survivorCount = 0;

  constructor(private readonly index: SearchIndex) {
    this.survivors = freshSurvivors(index.slots.length);
    this.met = freshMet(index.slots.length);
  }

  has(slot: number): boolean {
    return (this.met[slot] ?? -1) >= this.requirements;
  }

  /** Ends the sifting. The `admitted` are in whatever has been required of them. */
  remaining(admitted: readonly number[], theirScore: number): Sifted {
    const { met, requirements, scores: bySlot, survivors } = this;
    for (const slot of admitted) met[slot] = -1;
    const size = requirements > 0 ? this.survivorCount : this.index.slots.length;
    let count = 0;
    for (let at = 0; at < size; at += 1) {
      const slot = requirements > 0 ? (survivors[at] ?? 0) : at;
      if ((met[slot] ?? -1) >= requirements) survivors[count++] = slot;
    }
    survivors.set(admitted, count);
    const slots = survivors.slice(0, count + admitted.length);
    if (!bySlot && admitted.length === 0) return { slots, scores: null };
    const scores = new Int32Array(slots.length).fill(theirScore, count);
    for (let at = 0; bySlot && at < count; at += 1) scores[at] = bySlot[slots[at] ?? 0] ?? 0;
    return { slots, scores };
  }

  requireAny(conditions: readonly Condition[]): void {
    this.survivorCount = 0;
    for (const condition of conditions) this.mark(condition, this.requirements + 1);
    this.requirements += 1;
  }

  forbid(condition: Condition): void {
    this.mark(condition, -1);
  }

  /** The rarest word goes first: it leaves the fewest slots for the others to score. */
  score(clauses: readonly Clause[]): void {
    const steps = clauses.map(({ options, required }) => {
      const lists = options.map(({ pattern }) => postingsOf(this.index, pattern));
      const size = lists.reduce((sum, ofOption) => sum + sizeOf(ofOption), 0);
      return { required, options, lists, size };
    });
    steps.sort((a, b) => Number(b.required) - Number(a.required) || a.size - b.size);
    for (const { required, options, lists, size } of steps) {
      if (required && size === 0) return this.requireAny([]);
      const clauseScores = freshClauseScores(this.index.slots.length);
      const level = this.requirements + (required ? 1 : 0);
      if (required) this.survivorCount = 0;
      options.forEach((option, at) => {
        for (const postings of lists[at] ?? [])
          this.scoreEach(postings, option, level, clauseScores);
      });
      this.requirements = level;
      if (level > 0 && this.survivorCount === 0) return;
    }
  }

  private scoreEach(
    postings: Int32Array,
    { quality, lastPlace }: Option,
    level: number,
    clauseScores: Int16Array,
  ): void {
    const { met, requirements } = this;
    const scores = (this.scores ??= freshScores(this.index.slots.length));
    const { titleShare } = this.index.columns;
    for (let at = 0; at < postings.length; at += 1) {
      const posting = postings[at] ?? 0;
      const slot = posting >> PLACE_BITS;
      if ((met[slot] ?? -1) < requirements) continue;
      const place = posting & LAST_PLACE;
      if (place > lastPlace) continue;
      const share = place === PLACE.title ? (titleShare[slot] ?? 0) : 0;
      const weight = Math.trunc(quality * ((PLACE_WEIGHTS[place] ?? 0) + share));
      const gain = weight - (clauseScores[slot] ?? 0);
      if (gain <= 0) continue;
      clauseScores[slot] = weight;
      scores[slot] = (scores[slot] ?? 0) + gain;
      this.move(slot, level);
    }
  }

  private mark({ pattern, where }: Condition, level: number): void {
    const { met, requirements } = this;
    for (const postings of postingsOf(this.index, pattern)) {
      for (let at = 0; at < postings.length; at += 1) {
        const posting = postings[at] ?? 0;
        const slot = posting >> PLACE_BITS;
        if ((met[slot] ?? -1) < requirements) continue;
        if (!where || where(posting & LAST_PLACE, slot)) this.move(slot, level);
      }
    }
  }

  private move(slot: number, level: number): void {
    if (level > (this.met[slot] ?? 0)) this.survivors[this.survivorCount++] = slot;
    this.met[slot] = level;
  }
}
