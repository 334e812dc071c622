import type { Callable } from '@cooking/core/contract';
import type { FollowUp, SearchGroup, SearchQuery } from '@cooking/core/search';
import type { z } from 'zod';
import { searchListKeys } from '@/entities/search-lists';
import { call } from '@/modules/firebase';
import { queryClient } from '@/shared/query';

const ANSWERS = [...searchListKeys.filtered, 'answers'];

// Each answer is kept under its own query, so a slow one never replaces a newer one.
export const searchKeys = {
  results: (query: SearchQuery, group: SearchGroup | null): unknown[] => [
    ...ANSWERS,
    'results',
    group,
    query,
  ],
  setAside: (request: FollowUp | null): unknown[] => [...ANSWERS, 'set-aside', request],
  doubtful: (request: FollowUp): unknown[] => [...ANSWERS, 'doubtful', request],
  suggestions: (query: SearchQuery): unknown[] => [
    ...searchListKeys.filtered,
    'suggestions',
    query,
  ],
  trends: (query: SearchQuery): unknown[] => [...ANSWERS, 'trends', query],
};

/** Someone is waiting, so a search gives up far sooner than other requests. */
const PATIENCE_MS = 8000;

/** Answers that came after their search had failed, for as long as it takes to ask again. */
const lateAnswers = new Map<string, unknown>();

/** A server that had to start first still gets its answer shown, in place of the error. */
async function showLate(key: string, answer: unknown): Promise<void> {
  lateAnswers.set(key, answer);
  await queryClient.refetchQueries({
    queryKey: ANSWERS,
    type: 'active',
    predicate: ({ state }) => state.error instanceof TookTooLong && state.error.key === key,
  });
  lateAnswers.delete(key);
}

class TookTooLong extends Error {
  constructor(readonly key: string) {
    super('The search took too long.');
  }
}

export function ask<Input extends z.ZodType, Output extends z.ZodType<object>>(
  contract: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const key = JSON.stringify([contract.name, input]);
  if (lateAnswers.has(key)) return Promise.resolve(lateAnswers.get(key) as z.output<Output>);
  return new Promise((resolve, reject) => {
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      reject(new TookTooLong(key));
    }, PATIENCE_MS);
    call(contract, input)
      .then((answer) => (isLate ? showLate(key, answer) : resolve(answer)), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** A result that is opened may prove to be gone, so the list is asked for again on return. */
export function outdateResults(): void {
  void queryClient.invalidateQueries({ queryKey: ANSWERS, refetchType: 'none' });
}
