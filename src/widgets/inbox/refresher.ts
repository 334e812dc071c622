import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/shared/query';

const REST_MS = 1000;

async function askAgain(queryKey: QueryKey): Promise<void> {
  // A first request that is still under way may have been answered before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Asks again after each call, but one round at a time and resting between, however busy it gets. */
export function refresherOf(...queryKeys: QueryKey[]): () => void {
  let rounds = Promise.resolve();
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    rounds = rounds.then(async () => {
      isWaiting = false;
      await Promise.all(queryKeys.map(askAgain));
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    });
  };
}
