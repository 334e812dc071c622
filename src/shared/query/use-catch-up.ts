import { isRefusal } from '@cooking/core/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

const REST_MS = 1000;
const REST_AFTER_FAULT_MS = 5000;

/** Asks again while a listener says that the answer is behind, resting between requests. */
export function useCatchUp(query: UseQueryResult, isBehind: boolean): void {
  const { refetch, fetchStatus, error, dataUpdatedAt, errorUpdatedAt } = query;
  const isDue = isBehind && fetchStatus === 'idle' && !isRefusal(error);
  const dueAt = Math.max(dataUpdatedAt + REST_MS, errorUpdatedAt + REST_AFTER_FAULT_MS);
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), dueAt - Date.now());
    return () => clearTimeout(timer);
  }, [isDue, dueAt, refetch]);
}
