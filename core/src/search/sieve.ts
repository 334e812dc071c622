import type { Clause } from './clauses';
import { postingsOf, type Pattern } from './pattern';
import { scratch } from './scratch';
import type { SearchIndex } from './search-index';
import { LAST_PLACE, PLACE, PLACE_BITS } from './terms';
import type { Option } from './word-options';

/** A pattern, and the places in which it counts: all of them unless `where` is given. */
export type Condition = { pattern: Pattern; where?: (place: number, slot: number) => boolean };

const PLACE_WEIGHTS = new Uint16Array(LAST_PLACE + 1).fill(300, PLACE.ingredient);
PLACE_WEIGHTS[PLACE.title] = 1000;
PLACE_WEIGHTS[PLACE.tags] = 450;
PLACE_WEIGHTS[PLACE.creator] = 400;
PLACE_WEIGHTS[PLACE.notes] = 250;
PLACE_WEIGHTS[PLACE.description] = 200;

const LAYOUT = { placeBits: PLACE_BITS, placeMask: LAST_PLACE, title: PLACE.title };

const freshScores = scratch(Int32Array);
const freshSurvivors = scratch(Int32Array);
const freshMet = scratch(Int16Array);
const freshClauseScores = scratch(Int16Array);

let counting = new Int32Array();

/** 0, 1, 2 and so on, shared by every search that rules no slot out. */
function allSlots(size: number): Int32Array {
  if (counting.length < size) counting = new Int32Array(2 * size).map((_, slot) => slot);
  return counting.subarray(0, size);
}

/** `scores` is in step with `slots`, or null if there were no words to score. */
export type Sifted = { slots: Int32Array; scores: Int32Array | null };

type Step = { required: boolean; lists: { postings: Int32Array; option: Option }[]; size: number };

function stepFor(index: SearchIndex, { options, required }: Clause): Step {
  const step: Step = { required, lists: [], size: 0 };
  for (const option of options) {
    for (const postings of postingsOf(index, option.pattern)) {
      step.lists.push({ postings, option });
      step.size += postings.length;
    }
  }
  return step;
}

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
    if (requirements + admitted.length === 0 && !bySlot) {
      return { slots: allSlots(this.index.slots.length), scores: null };
    }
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

  /** The rarest word goes first: it leaves the fewest slots for the others to score. */
  score(clauses: readonly Clause[]): void {
    if (clauses.some(({ required, options }) => required && options.length === 0)) {
      return this.requireAny([]);
    }
    const steps = clauses.map((clause) => stepFor(this.index, clause));
    steps.sort((a, b) => Number(b.required) - Number(a.required) || a.size - b.size);
    for (const { required, lists, size } of steps) {
      if (size === 0) {
        if (required) return this.requireAny([]);
        continue;
      }
      const clauseScores = freshClauseScores(this.index.slots.length);
      const level = this.requirements + (required ? 1 : 0);
      if (required) this.survivorCount = 0;
      for (const { postings, option } of lists)
        this.scoreEach(postings, option, level, clauseScores);
      this.requirements = level;
      if (level > 0 && this.survivorCount === 0) return;
    }
  }

  /** A phone interprets this loop, so it makes no call and reads no import. */
  private scoreEach(
    postings: Int32Array,
    { quality, lastPlace }: Option,
    level: number,
    clauseScores: Int16Array,
  ): void {
    const { met, requirements, survivors } = this;
    const scores = (this.scores ??= freshScores(this.index.slots.length));
    const { titleShare } = this.index.columns;
    const { placeBits, placeMask, title } = LAYOUT;
    for (let at = 0, end = postings.length; at < end; at += 1) {
      const posting = postings[at] ?? 0;
      const slot = posting >> placeBits;
      const reached = met[slot] ?? -1;
      if (reached < requirements) continue;
      const place = posting & placeMask;
      if (place > lastPlace) continue;
      const share = place === title ? (titleShare[slot] ?? 0) : 0;
      const weight = (quality * ((PLACE_WEIGHTS[place] ?? 0) + share)) | 0;
      const gain = weight - (clauseScores[slot] ?? 0);
      if (gain <= 0) continue;
      clauseScores[slot] = weight;
      scores[slot] = (scores[slot] ?? 0) + gain;
      if (level > reached) survivors[this.survivorCount++] = slot;
      met[slot] = level;
    }
  }

  private mark({ pattern, where }: Condition, level: number): void {
    const { met, requirements, survivors } = this;
    const { placeBits, placeMask } = LAYOUT;
    for (const postings of postingsOf(this.index, pattern)) {
      for (let at = 0, end = postings.length; at < end; at += 1) {
        const posting = postings[at] ?? 0;
        const slot = posting >> placeBits;
        const reached = met[slot] ?? -1;
        if (reached < requirements || (where && !where(posting & placeMask, slot))) continue;
        if (level > reached) survivors[this.survivorCount++] = slot;
        met[slot] = level;
      }
    }
  }
}
