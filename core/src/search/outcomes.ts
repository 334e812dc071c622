import type { Exclusion } from '../diet-check';
import { exclusionConditions } from './exclusion-terms';
import type { Exclusions } from './exclusions';
import { postingsOf } from './pattern';
import type { SearchIndex } from './search-index';
import type { Condition } from './sieve';
import { LAST_PLACE, PLACE_BITS } from './terms';

/** What a match is to a query that refuses something. Only the first two are ever listed. */
export type Outcome = 'sure' | 'doubtful' | 'held-back';

const MARK = { askedDoubt: 1, avoidedDoubt: 2, askedFood: 4, avoidedFood: 8 };
const DOUBT = MARK.askedDoubt | MARK.avoidedDoubt;
const NO_MARKS = new Uint8Array();

/** The outcome of every slot of an index. It is void once the index changes. */
export class Outcomes {
  readonly refusesAnything: boolean;
  private readonly marks: Uint8Array;

  constructor(
    private readonly index: SearchIndex,
    readonly exclusions: Exclusions,
  ) {
    const { asked, avoided } = exclusions;
    this.refusesAnything = asked.length + avoided.length > 0;
    this.marks = this.refusesAnything ? new Uint8Array(index.slots.length) : NO_MARKS;
    for (const one of asked) this.note(one, MARK.askedFood, MARK.askedDoubt);
    for (const one of avoided) this.note(one, MARK.avoidedFood, MARK.avoidedDoubt);
  }

  of(slot: number): Outcome {
    const marks = this.refusesAnything ? (this.marks[slot] ?? 0) : 0;
    if (marks === 0) return 'sure';
    return marks > DOUBT ? 'held-back' : 'doubtful';
  }

  /** Whether the slot would be listed, or would be sure, but for the avoid list. */
  isDueToAvoidList(slot: number): boolean {
    const marks = this.marks[slot] ?? 0;
    return marks > DOUBT ? (marks & MARK.askedFood) === 0 : (marks & MARK.avoidedDoubt) !== 0;
  }

  private note(exclusion: Exclusion, foodMark: number, doubtMark: number): void {
    const { contains, doubtful } = exclusionConditions(this.index, exclusion);
    for (const condition of contains) this.mark(condition, foodMark);
    for (const condition of doubtful) this.mark(condition, doubtMark);
  }

  /** A phone interprets this loop, so it reads no import. */
  private mark({ pattern, where }: Condition, mark: number): void {
    const { marks } = this;
    const [placeBits, placeMask] = [PLACE_BITS, LAST_PLACE];
    for (const postings of postingsOf(this.index, pattern)) {
      for (let at = 0, end = postings.length; at < end; at += 1) {
        const posting = postings[at] ?? 0;
        const slot = posting >> placeBits;
        if (!where || where(posting & placeMask, slot)) marks[slot] = (marks[slot] ?? 0) | mark;
      }
    }
  }
}
