/** Runs never overlap. A call during one is answered by the next, which all such calls share. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  const start = (): Promise<void> => {
    next = null;
    return work();
  };
  return () => {
    next ??= running.then(start, start);
    running = next;
    return next;
  };
}
