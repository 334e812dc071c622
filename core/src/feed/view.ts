export type Stay = { watchedSec: number; completed: boolean };

/** How long a post without a video takes to look at. */
const STILL_LENGTH_SEC = 3;
/** Less than all of it, since a player's clock starts late and stops early. */
const SHARE_TO_COMPLETE = 0.5;
/** A phone left looping on a table is not watching. */
const MAX_PLAYS_A_STAY = 20;

/** What is believed of a reported stay: scrubbing to the end does not complete a video. */
export function creditedStay(stay: Stay, durationSec: number | null): Stay {
  const lengthSec = durationSec ?? STILL_LENGTH_SEC;
  return {
    watchedSec: Math.min(stay.watchedSec, lengthSec * MAX_PLAYS_A_STAY),
    completed: stay.completed && stay.watchedSec >= lengthSec * SHARE_TO_COMPLETE,
  };
}

export const NEW_STAY: Stay = { watchedSec: 0, completed: false };

/** A clock that moves further than this between two readings was moved, not played. */
const LONGEST_ADVANCE_SEC = 2;
/** Anything shorter is a post that slid past in a scroll. */
const SHORTEST_STAY_SEC = 0.3;

/** Adds what was played between two readings of a looping video's clock. */
export function advanceStay(stay: Stay, fromSec: number, toSec: number, lengthSec: number): Stay {
  const looped = fromSec - toSec > lengthSec / 2;
  const playedSec = looped ? Math.max(0, lengthSec - fromSec) + toSec : toSec - fromSec;
  if (playedSec < 0 || playedSec > LONGEST_ADVANCE_SEC) return stay;
  return { watchedSec: stay.watchedSec + playedSec, completed: stay.completed || looped };
}

/** A stay on photos or a text card. */
export function stillStay(watchedSec: number): Stay {
  return creditedStay({ watchedSec, completed: watchedSec >= STILL_LENGTH_SEC }, null);
}

export function isWorthRecording({ watchedSec }: Stay): boolean {
  return watchedSec >= SHORTEST_STAY_SEC;
}
