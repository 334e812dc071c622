/** Reading that may take long. It yields between small steps, and returns its result. */
export type Steps<Result> = Generator<undefined, Result, undefined>;

const STEPS_BETWEEN_PAUSES = 50;

export function inOneGo<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Awaits `pause` now and then, which lets the screen draw or throws to cancel. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  pause: () => Promise<void>,
): Promise<Result> {
  for (let count = 1; ; count++) {
    const step = steps.next();
    if (step.done) return step.value;
    if (count % STEPS_BETWEEN_PAUSES === 0) await pause();
  }
}

export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  resultOf: (item: Item, at: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(resultOf(item, results.length));
    yield;
  }
  return results;
}
