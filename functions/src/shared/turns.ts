const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs the work of one lane one at a time in this process, so that transactions on one document
 * wait instead of aborting each other. It is for speed only: other servers do not share the line.
 */
export function inTurn<Result>(lane: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(lane) ?? Promise.resolve()).then(work, work);
  lastInLine.set(lane, turn);
  return turn.finally(() => {
    if (lastInLine.get(lane) === turn) lastInLine.delete(lane);
  });
}
